import {contentApi} from './contentApi';
import {createItemQueryFn} from './createItemQueryFn';
import {removeIfWithdrawn} from './removeIfWithdrawn';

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
      onQueryStarted: ({id}, api) =>
        removeIfWithdrawn({resource: 'events', id}, api),
    }),
  }),
});

export const {useGetEventQuery} = eventApi;
