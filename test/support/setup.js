import {format} from 'node:util';
import {NativeModules, ReactNativeVersion} from 'react-native';
import {fetchInFakeTime} from './network';
import {INITIAL_TIME} from './time';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset reports version 1000.0.0, for which React Navigation uses a deprecated API.
NativeModules.PlatformConstants.getConstants = () => ({
  reactNativeVersion: ReactNativeVersion,
});

global.fetch = fetchInFakeTime;

// React's development build captures a stack for every element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 12;

// The preset's mock would record each of React's many calls.
performance.now = Date.now;

let loggedErrors;

beforeEach(() => {
  // HTTP requests to the fake backend need the real nextTick and setImmediate.
  jest.useFakeTimers({
    now: new Date(INITIAL_TIME),
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  loggedErrors = [];
  jest
    .spyOn(console, 'error')
    .mockImplementation((...args) => loggedErrors.push(format(...args)));
});

afterEach(() => {
  jest.clearAllTimers();
  // React Native's mocks record their arguments, which would retain each test's whole app.
  jest.clearAllMocks();
  if (loggedErrors.length > 0) {
    throw new Error(`The test called console.error:\n${loggedErrors[0]}`);
  }
});
