import {contentApi} from './contentApi';
import {createItemQueryFn} from './createItemQueryFn';

const eventApi = contentApi.injectEndpoints({
  endpoints: builder => ({
    /** Returns an {@link import('../../services/api/types').Event}, or null for a withdrawn one. */
    getEvent: builder.query({
      queryFn: createItemQueryFn('event_not_found', ({id, lang}) => ({
        route: '/events/{id}',
        pathParams: {id},
        queryParams: {lang},
        isSilent: true,
      })),
    }),
  }),
});

export const {useGetEventQuery} = eventApi;
