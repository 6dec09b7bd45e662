/**
 * The storage engine for redux-persist, which would overwrite a key with the
 * initial state after a failed read. Such a key stays unwritten until the next
 * launch reads it again.
 */
export const createSliceStorage = (keyValueStorage, {onWriteError}) => {
  const unreadKeys = new Set();

  return {
    hasReadFailed: key => unreadKeys.has(key),

    getItem: async key => {
      try {
        return await keyValueStorage.getItem(key);
      } catch (error) {
        unreadKeys.add(key);
        throw error;
      }
    },

    setItem: async (key, value) => {
      if (unreadKeys.has(key)) {
        onWriteError(
          new Error(
            `Storage key "${key}" was not written because its read failed.`,
          ),
        );
        return;
      }
      await keyValueStorage.setItem(key, value).catch(onWriteError);
    },
  };
};
