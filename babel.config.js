module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
  env: {
    // Jest runs CommonJS modules, which have no `import()`.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
