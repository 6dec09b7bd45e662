import {useState} from 'react';
import {useSelector, useStore} from 'react-redux';
import {selectNetworkSuccessCount} from '../store/deviceSlice';

/**
 * Remembers that `url` failed to load, until the phone reconnects or a request
 * succeeds. An image that is unmounted while `hasFailed` then loads again.
 */
export const useMediaFailure = url => {
  const store = useStore();
  const [failedAttemptKey, setFailedAttemptKey] = useState(null);
  // The URL is part of the key because lists recycle their rows.
  const selectAttemptKey = state =>
    `${selectNetworkSuccessCount(state)} ${url}`;

  return {
    hasFailed: useSelector(
      state => selectAttemptKey(state) === failedAttemptKey,
    ),
    recordFailure: () =>
      setFailedAttemptKey(selectAttemptKey(store.getState())),
    clearFailure: () => setFailedAttemptKey(null),
  };
};
