import {
  requestFailed,
  requestSucceeded,
  selectIsConnected,
  updateConnectivity,
} from '../deviceSlice';

/**
 * Sends a request and reports its failure to `requestFailureListener`.
 * `isSilent` omits the toast, for background work and for screens that show the
 * failure themselves.
 *
 * @param {import('../../services/api/createHttpClient').ApiRequest & {isSilent?: boolean}} request
 */
export const sendRequest =
  ({isSilent = false, ...request}) =>
  async (dispatch, getState, {httpClient}) => {
    const wasConnected = selectIsConnected(getState());
    const result = await httpClient.sendRequest(request);
    const {error} = result;
    // The system's offline report can be wrong, and any response to a later
    // request disproves it. An earlier request may have completed just before it.
    if (!wasConnected && (!error || error.status)) {
      dispatch(updateConnectivity(true));
    }
    dispatch(error ? requestFailed({...error, isSilent}) : requestSucceeded());
    return result;
  };
