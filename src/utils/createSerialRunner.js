/**
 * Returns a function that runs one task at a time. Calls made during a run share
 * one later run, of the last task given, so a task must read current state.
 */
export const createSerialRunner = () => {
  let previousRun = Promise.resolve();
  let nextRun = null;
  let nextTask;

  return task => {
    nextTask = task;
    nextRun ??= previousRun.then(() => {
      nextRun = null;
      return nextTask();
    });
    previousRun = nextRun.catch(() => {});
    return nextRun;
  };
};
