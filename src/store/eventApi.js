import {contentApi} from './api/contentApi';

const eventApi = contentApi.injectEndpoints({
  endpoints: builder => ({
    /**
     * Returns an {@link import('../services/api/types').Event}, or null for a
     * withdrawn one. As data, null replaces a cached event; an error would not.
     */
    getEvent: builder.query({
      queryFn: async ({id, lang}, api, extraOptions, baseQuery) => {
        const result = await baseQuery({
          route: '/events/{id}',
          pathParams: {id},
          queryParams: {lang},
          isSilent: true,
        });
        return result.error?.code === 'event_not_found' ? {data: null} : result;
      },
    }),
  }),
});

export const {useGetEventQuery} = eventApi;
