import {
  requestSucceeded,
  selectIsRecoveryPending,
  serverRecovered,
} from '../deviceSlice';
import {contentApi} from './contentApi';

// A refetch can succeed on one page and fail on the next, which would repeat
// without end. The interval is longer than a request's timeout.
const MIN_REFETCH_INTERVAL_MS = 20_000;

const selectUnreachableQueries = state =>
  Object.values(state[contentApi.reducerPath].queries).filter(
    ({status, error}) => status === 'rejected' && error?.kind === 'unreachable',
  );

/**
 * When a request succeeds after an outage, dispatches `serverRecovered` and
 * refetches the queries that found the server unreachable.
 */
export const recoveryListener = {
  actionCreator: requestSucceeded,
  effect: async (
    action,
    {dispatch, getState, delay, subscribe, unsubscribe},
  ) => {
    if (!selectIsRecoveryPending(getState())) {
      return;
    }
    unsubscribe();
    const queries = selectUnreachableQueries(getState());
    dispatch(serverRecovered());
    for (const {endpointName, originalArgs} of queries) {
      dispatch(
        contentApi.endpoints[endpointName].initiate(originalArgs, {
          subscribe: false,
          forceRefetch: true,
        }),
      );
    }
    await delay(MIN_REFETCH_INTERVAL_MS);
    subscribe();
  },
};
