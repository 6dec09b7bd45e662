import {AppState, Platform} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

const FETCH_OPTIONS = {
  // In minutes. Neither system allows a shorter interval.
  minimumFetchInterval: 15,
  // Android only
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false,
};

const finishTask = taskId => BackgroundFetch.finish(taskId);

// iOS delivers the event of a background launch only after `configure`. Android
// keeps its schedule, and `configure` would end the headless task that is running.
const canConfigure = () =>
  Platform.OS === 'ios' || AppState.currentState === 'active';

/** Runs one task periodically, when the operating system allows it. */
export const createBackgroundFetch = () => {
  let task;
  let isConfigured = false;

  const runTask = taskId => task().finally(() => finishTask(taskId));

  return {
    /** Call it while the bundle is evaluated: Android mounts nothing for a headless task. */
    setTask: newTask => {
      task = newTask;
      BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
        timeout ? finishTask(taskId) : runTask(taskId),
      );
    },

    start: async () => {
      if (isConfigured || !canConfigure()) {
        return;
      }
      // Set before the call, because `stop` can run during it.
      isConfigured = true;
      try {
        await BackgroundFetch.configure(FETCH_OPTIONS, runTask, finishTask);
      } catch {
        // iOS rejects while Background App Refresh is off. The next call retries.
        isConfigured = false;
      }
    },

    stop: async () => {
      isConfigured = false;
      await BackgroundFetch.stop();
    },
  };
};
