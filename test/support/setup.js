import {format} from 'node:util';
import {NativeModules, ReactNativeVersion} from 'react-native';
import {INITIAL_TIME} from './time';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset reports version 1000.0.0, for which React Navigation uses a deprecated API.
NativeModules.PlatformConstants.getConstants = () => ({
  reactNativeVersion: ReactNativeVersion,
});

// A response can arrive between two act() scopes. Releasing it through a fake
// timer delivers it inside the scope of advanceTime.
const nodeFetch = global.fetch;
global.fetch = async (...args) => {
  try {
    const response = await nodeFetch(...args);
    await response.clone().arrayBuffer();
    return response;
  } finally {
    await new Promise(resolve => setTimeout(resolve));
  }
};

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
  if (loggedErrors.length > 0) {
    throw new Error(`The test called console.error:\n${loggedErrors[0]}`);
  }
});
