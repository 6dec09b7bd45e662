import {contentApi} from './contentApi';
import {itemsWithdrawn} from './listCacheSlice';

/** A 404 with another code can come from a proxy, and says nothing about the entry. */
export const isAdviceWithdrawn = failure =>
  failure?.code === 'advice_not_found';

export const {useGetAdviceEntryQuery} = contentApi.injectEndpoints({
  endpoints: builder => ({
    /** Returns an {@link import('../../services/api/types').AdviceEntry}. */
    getAdviceEntry: builder.query({
      query: id => ({route: '/advice/{id}', pathParams: {id}}),
      onQueryStarted: (id, {dispatch, queryFulfilled}) =>
        queryFulfilled.catch(({error}) => {
          if (isAdviceWithdrawn(error)) {
            dispatch(itemsWithdrawn({resource: 'advice', ids: [id]}));
          }
        }),
    }),
  }),
});
