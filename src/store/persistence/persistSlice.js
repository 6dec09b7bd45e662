import {persistReducer} from 'redux-persist';
import {parseStoredData} from './storageFormat';

/** Returns undefined, which stands for the initial state, for a state of the wrong shape. */
const parseStoredState = (format, {_persist, ...data}) => {
  try {
    return parseStoredData(format, {version: _persist?.version, data});
  } catch {
    return undefined;
  }
};

/**
 * Persists `slice` under its own key, so that one unreadable key loses no other.
 *
 * @param {import('./storageFormat').StorageFormat} format
 */
export const persistSlice = (slice, format, storage) => ({
  [slice.name]: persistReducer(
    {
      key: slice.name,
      keyPrefix: '',
      version: format.version,
      migrate: async state => state && parseStoredState(format, state),
      storage,
      // The default gives up after 5 seconds and then stores the initial state.
      timeout: 0,
    },
    slice.reducer,
  ),
});
