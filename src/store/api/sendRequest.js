import {createAction} from '@reduxjs/toolkit';

export const requestFailed = createAction('requests/requestFailed');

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
    const result = await httpClient.sendRequest(request);
    if (result.error) {
      dispatch(requestFailed({...result.error, isSilent}));
    }
    return result;
  };
