const { testEnvironment } = require('@react-native/jest-preset/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

/** Tests get a copy of `process.env`, so only their environment can change the real time zone. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }
};
