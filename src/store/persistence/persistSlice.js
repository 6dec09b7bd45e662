import {persistReducer} from 'redux-persist';

// To change a stored shape, increment this and add a `migrate` option with a test.
const SLICE_FORMAT_VERSION = 1;

/** Persists `slice` under its own key, so that one unreadable key loses no other. */
export const persistSlice = (slice, storage) => ({
  [slice.name]: persistReducer(
    {
      key: slice.name,
      keyPrefix: '',
      version: SLICE_FORMAT_VERSION,
      storage,
      // The default gives up after 5 seconds and then stores the initial state.
      timeout: 0,
    },
    slice.reducer,
  ),
});
