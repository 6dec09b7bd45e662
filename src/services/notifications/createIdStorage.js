export const MAX_STORED_ID_COUNT = 200;

/**
 * Stores the latest notification IDs under `key`. It bypasses redux-persist,
 * which writes on a timer: timers are suspended in the background.
 */
export const createIdStorage = (keyValueStorage, key) => ({
  readIds: async () => {
    const text = await keyValueStorage.getItem(key);
    return text ? text.split(',') : [];
  },

  writeIds: ids =>
    keyValueStorage.setItem(key, ids.slice(-MAX_STORED_ID_COUNT).join(',')),
});
