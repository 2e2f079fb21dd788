const {format} = require('node:util');

/** Reanimated logs this in development whenever reduced motion is on. */
const REDUCED_MOTION_NOTICE = '[Reanimated] Reduced motion setting is enabled';

// test/device.ts controls these three modules.
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));

// Tests pass an HTTP client with a stand-in adapter; any other request is a bug.
global.fetch = url =>
  Promise.reject(new Error(`unexpected network request to ${url}`));

// A warning, such as React's about a missing act(), fails the test that caused it.
const consoleMessages = [];
console.error = console.warn = (...args) => {
  const message = format(...args);
  if (!message.startsWith(REDUCED_MOTION_NOTICE)) {
    consoleMessages.push(message);
  }
};

require('react-native-reanimated').setUpTests();

afterEach(() => {
  jest.clearAllMocks();
  const [firstMessage] = consoleMessages.splice(0);
  if (firstMessage !== undefined) {
    throw new Error(`unexpected console output: ${firstMessage}`);
  }
});
