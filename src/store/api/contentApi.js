import {createApi} from '@reduxjs/toolkit/query/react';
import {sendRequest} from './sendRequest';

/**
 * @typedef {object} ListQuery
 * @property {'newsletters' | 'testimonials' | 'advice' | 'products' | 'events' | 'topics' | 'claim-terms'} resource
 * @property {import('../../services/api/types').LanguageCode} [lang] Absent for products.
 * @property {string} [q]
 * @property {string} [productIds] Comma-separated.
 */

export const flattenPages = ({pages}) => pages.flatMap(page => page.items);

export const contentApi = createApi({
  baseQuery: (request, {dispatch}) => dispatch(sendRequest(request)),
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: builder => ({
    /** Takes a {@link ListQuery}. An unpaged list is one page without a nextCursor. */
    getList: builder.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: lastPage => lastPage.nextCursor,
      },
      query: ({queryArg: {resource, ...filters}, pageParam}) => ({
        route: `/${resource}`,
        queryParams: {...filters, cursor: pageParam},
      }),
    }),
  }),
});

export const {useGetListInfiniteQuery} = contentApi;
