import {contentApi} from '../api/contentApi';

export const profileApi = contentApi.injectEndpoints({
  endpoints: builder => ({
    /**
     * Returns a {@link import('../../services/api/types').PublicProfile}, or null
     * for an unknown ID. As data, null replaces a cached profile; an error would not.
     */
    getProfile: builder.query({
      queryFn: async (memberId, api, extraOptions, baseQuery) => {
        const result = await baseQuery({
          route: '/profiles/{memberId}',
          pathParams: {memberId},
          isSilent: true,
        });
        return result.error?.code === 'profile_not_found'
          ? {data: null}
          : result;
      },
    }),
  }),
});

export const {useGetProfileQuery} = profileApi;
