import {AppState, Platform} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import {createBackgroundFetch} from '../backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  NETWORK_TYPE_ANY: 1,
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
  stop: jest.fn(),
}));

let backgroundFetch;
let task;

const startAndGetCallbacks = async () => {
  await backgroundFetch.start();
  const [, onEvent, onTimeout] = BackgroundFetch.configure.mock.lastCall;
  return {onEvent, onTimeout};
};

const emitHeadlessEvent = event =>
  BackgroundFetch.registerHeadlessTask.mock.lastCall[0](event);

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  task = jest.fn().mockResolvedValue();
  backgroundFetch = createBackgroundFetch();
  backgroundFetch.setTask(task);
});

it('schedules a task that survives termination and a reboot', async () => {
  await backgroundFetch.start();

  expect(BackgroundFetch.configure.mock.lastCall[0]).toMatchObject({
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false,
  });
});

it('keeps the schedule when it is started twice', async () => {
  await backgroundFetch.start();
  await backgroundFetch.start();

  expect(BackgroundFetch.configure).toHaveBeenCalledTimes(1);
});

it('schedules again after a stop', async () => {
  await backgroundFetch.start();
  await backgroundFetch.stop();

  await backgroundFetch.start();

  expect(BackgroundFetch.configure).toHaveBeenCalledTimes(2);
});

it('schedules again after a stop that overlapped the start', async () => {
  await Promise.all([backgroundFetch.start(), backgroundFetch.stop()]);

  await backgroundFetch.start();

  expect(BackgroundFetch.configure).toHaveBeenCalledTimes(2);
});

it('tries again after Background App Refresh was off', async () => {
  BackgroundFetch.configure.mockRejectedValueOnce(new Error('1'));
  await backgroundFetch.start();

  await backgroundFetch.start();

  expect(BackgroundFetch.configure).toHaveBeenCalledTimes(2);
});

it('configures in a background launch on iOS only', async () => {
  AppState.currentState = 'background';

  await backgroundFetch.start();

  expect(BackgroundFetch.configure).toHaveBeenCalledTimes(
    Platform.select({ios: 1, android: 0}),
  );
});

it('finishes a headless event only after the task', async () => {
  const completion = emitHeadlessEvent({taskId: 'fetch', timeout: false});
  expect(BackgroundFetch.finish).not.toHaveBeenCalled();

  await completion;

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

it('finishes an event whose task fails', async () => {
  task.mockRejectedValue(new Error('Task failed.'));
  const {onEvent} = await startAndGetCallbacks();

  await expect(onEvent('fetch')).rejects.toThrow('Task failed.');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

it('finishes an event that timed out', async () => {
  const {onTimeout} = await startAndGetCallbacks();

  onTimeout('fetch');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

it('finishes a headless timeout without running the task', async () => {
  await emitHeadlessEvent({taskId: 'fetch', timeout: true});

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
  expect(task).not.toHaveBeenCalled();
});
