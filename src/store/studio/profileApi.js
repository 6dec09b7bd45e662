import {contentApi} from '../api/contentApi';

export const {useGetProfileQuery} = contentApi.injectEndpoints({
  endpoints: builder => ({
    /** Returns a {@link import('../../services/api/types').PublicProfile}. */
    getProfile: builder.query({
      query: memberId => ({
        route: '/profiles/{memberId}',
        pathParams: {memberId},
        isSilent: true,
      }),
    }),
  }),
});
