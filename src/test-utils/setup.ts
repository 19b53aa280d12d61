import { format } from 'node:util';
import { DEFAULT_TIME_ZONE, setTimeZone } from './timeZone';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setTimeZone(DEFAULT_TIME_ZONE);

let consoleMessages: string[] = [];

// A console warning or error fails the test. A test that expects one replaces this implementation.
beforeEach(() => {
  consoleMessages = [];
  for (const method of ['warn', 'error'] as const) {
    jest.spyOn(console, method).mockImplementation((...parts) => {
      consoleMessages.push(format(...parts));
    });
  }
});

afterEach(() => {
  setTimeZone(DEFAULT_TIME_ZONE);
  if (consoleMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${consoleMessages.join('\n')}`);
  }
});
