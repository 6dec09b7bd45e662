import {createApi} from '@reduxjs/toolkit/query/react';
import {sendRequest} from './sendRequest';

/**
 * @typedef {object} ListQuery
 * @property {'newsletters' | 'testimonials' | 'advice' | 'products' | 'events' | 'topics' | 'claim-terms'} resource
 * @property {import('../../services/api/types').LanguageCode} [lang] Absent for products.
 * @property {string} [q]
 * @property {string} [productIds] Comma-separated.
 */

export const buildNewsletterRequest = id => ({
  route: '/newsletters/{id}',
  pathParams: {id},
});

/** A 404 with another code can come from a proxy, and says nothing about the article. */
export const isWithdrawn = failure => failure?.code === 'newsletter_not_found';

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

    getNewsletter: builder.query({
      query: buildNewsletterRequest,
      // Only a download keeps a body after the reader closes.
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {useGetListInfiniteQuery, useGetNewsletterQuery} = contentApi;
