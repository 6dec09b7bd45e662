// Runs index.js with its real adapters. Only the native libraries are mocked.
import {render} from '@testing-library/react-native';
import once from 'lodash-es/once';
import {AppRegistry} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import {createFakeAdapters} from '../../dev/fakes/createFakeAdapters';
import {findText} from '../../test/support/user';
import {createRuntime} from '../createRuntime';

jest.mock('../createRuntime', () => ({
  createRuntime: jest.fn(jest.requireActual('../createRuntime').createRuntime),
}));

jest.mock('@dr.pogodin/react-native-fs', () => ({exists: async () => false}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: require('../../dev/fakes/fakeStorage')
    .createFakeKeyValueStorage,
}));
jest.mock('@react-native-camera-roll/camera-roll', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-background-fetch', () => ({
  registerHeadlessTask: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({hide: jest.fn()}));
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-video', () => 'Video');
jest.mock('react-native-view-shot', () => ({}));
jest.mock('react-native-webview', () => ({}));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

// index.js is evaluated once, and mocks are cleared after each test.
const loadEntry = once(() => {
  require('../../index');
  const [, getRoot] = registerComponent.mock.calls.find(
    ([name]) => name === 'Tilia',
  );
  const [{adapters}] = createRuntime.mock.lastCall;
  const headlessTasks = BackgroundFetch.registerHeadlessTask.mock.calls.flat();
  return {getRoot, adapters, headlessTasks};
});

it('registers a root component that shows the disclaimer', async () => {
  const Root = loadEntry().getRoot();

  render(<Root />);

  expect(await findText(/not a medical device/)).toBeOnTheScreen();
});

it('registers the headless task', () => {
  expect(loadEntry().headlessTasks).toEqual([expect.any(Function)]);
});

it('passes a native adapter for each fake one', () => {
  const {adapters} = loadEntry();
  const expectedNames = Object.keys(createFakeAdapters());

  expect(Object.keys(adapters).sort()).toEqual(expectedNames.sort());
});
