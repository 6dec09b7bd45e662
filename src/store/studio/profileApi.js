import {contentApi} from '../api/contentApi';
import {createItemQueryFn} from '../api/createItemQueryFn';

export const profileApi = contentApi.injectEndpoints({
  endpoints: builder => ({
    /** Returns a {@link import('../../services/api/types').PublicProfile}, or null for an unknown ID. */
    getProfile: builder.query({
      queryFn: createItemQueryFn('profile_not_found', memberId => ({
        route: '/profiles/{memberId}',
        pathParams: {memberId},
        isSilent: true,
      })),
    }),
  }),
});

export const {useGetProfileQuery} = profileApi;
