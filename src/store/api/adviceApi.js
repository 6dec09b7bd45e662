import {contentApi} from './contentApi';
import {createItemQueryFn} from './createItemQueryFn';
import {removeIfWithdrawn} from './removeIfWithdrawn';

export const {useGetAdviceEntryQuery} = contentApi.injectEndpoints({
  endpoints: builder => ({
    /** Returns an {@link import('../../services/api/types').AdviceEntry}, or null for a withdrawn one. */
    getAdviceEntry: builder.query({
      queryFn: createItemQueryFn('advice_not_found', id => ({
        route: '/advice/{id}',
        pathParams: {id},
      })),
      onQueryStarted: (id, api) =>
        removeIfWithdrawn({resource: 'advice', id}, api),
    }),
  }),
});
