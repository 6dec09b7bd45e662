import {useSelector} from 'react-redux';
import {selectIsConnected} from '../store/deviceSlice';

/**
 * Tells why the server's data is unavailable, or null when nothing is wrong:
 * the phone has no connection, the server is unreachable, or it responded with
 * an error.
 *
 * @param {import('../services/api/createHttpClient').ApiFailure} [failure]
 * @returns {'disconnected' | 'unreachable' | 'rejected' | null}
 */
export const useFailureCause = failure => {
  const isConnected = useSelector(selectIsConnected);
  return isConnected ? (failure?.kind ?? null) : 'disconnected';
};

/** Both of these causes show the Offline banner. */
export const isOfflineCause = cause =>
  cause === 'disconnected' || cause === 'unreachable';
