import {contentApi} from './contentApi';
import {createItemQueryFn} from './createItemQueryFn';
import {itemsWithdrawn} from './listCacheSlice';

export const {useGetAdviceEntryQuery} = contentApi.injectEndpoints({
  endpoints: builder => ({
    /** Returns an {@link import('../../services/api/types').AdviceEntry}, or null for a withdrawn one. */
    getAdviceEntry: builder.query({
      queryFn: createItemQueryFn('advice_not_found', id => ({
        route: '/advice/{id}',
        pathParams: {id},
      })),
      onQueryStarted: async (id, {dispatch, queryFulfilled}) => {
        const {data} = await queryFulfilled.catch(() => ({}));
        if (data === null) {
          dispatch(itemsWithdrawn({resource: 'advice', ids: [id]}));
        }
      },
    }),
  }),
});
