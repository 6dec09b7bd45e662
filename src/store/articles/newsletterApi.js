import {contentApi} from '../api/contentApi';

/** A 404 with another code can come from a proxy, and says nothing about the article. */
export const isWithdrawn = failure => failure?.code === 'newsletter_not_found';

const newsletterApi = contentApi.injectEndpoints({
  endpoints: builder => ({
    /** Returns a {@link import('../../services/api/types').Newsletter}. */
    getNewsletter: builder.query({
      query: ({id, isSilent}) => ({
        route: '/newsletters/{id}',
        pathParams: {id},
        isSilent,
      }),
      serializeQueryArgs: ({queryArgs: {id}}) => ({id}),
      // A body stays in memory only while it has a subscriber.
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {getNewsletter} = newsletterApi.endpoints;
export const {useGetNewsletterQuery} = newsletterApi;

/**
 * Requests a newsletter in the background, unless its `updatedAt` version is in
 * memory. The caller must call `unsubscribe` on the result.
 */
export const subscribeToNewsletter =
  ({id, updatedAt}) =>
  (dispatch, getState) => {
    const {data, error} = getNewsletter.select({id})(getState());
    return dispatch(
      getNewsletter.initiate(
        {id, isSilent: true},
        {forceRefetch: Boolean(error) || data?.updatedAt !== updatedAt},
      ),
    );
  };

/** Resolves to the `{data, error}` of the newsletter that `summary` describes. */
export const loadNewsletter = summary => async dispatch => {
  const subscription = dispatch(subscribeToNewsletter(summary));
  const result = await subscription;
  subscription.unsubscribe();
  return result;
};
