import {useSelector} from 'react-redux';
import {selectIsConnected} from '../store/deviceSlice';

/**
 * A timeout or an unreachable server counts as offline, like a missing connection.
 *
 * @param {import('../services/api/createHttpClient').ApiFailure} [failure]
 */
export const useIsOffline = failure => {
  const isConnected = useSelector(selectIsConnected);
  return !isConnected || failure?.kind === 'unreachable';
};
