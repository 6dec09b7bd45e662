import {createApi} from '@reduxjs/toolkit/query/react';
import {sendRequest} from './sendRequest';

/** Each area adds its own endpoints with `injectEndpoints`. */
export const contentApi = createApi({
  baseQuery: (request, {dispatch}) => dispatch(sendRequest(request)),
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
