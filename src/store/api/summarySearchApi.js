import chunk from 'lodash-es/chunk';
import {MAX_SUMMARY_COUNT} from '../../constants/api';
import {contentApi} from './contentApi';

export const {useSearchSummariesQuery} = contentApi.injectEndpoints({
  endpoints: builder => ({
    /** Returns those of the newsletter `ids` whose title or body matches `q`. */
    searchSummaries: builder.query({
      queryFn: async ({ids, q}, api, extraOptions, baseQuery) => {
        const results = await Promise.all(
          chunk(ids, MAX_SUMMARY_COUNT).map(batchIds =>
            baseQuery({
              route: '/newsletter-summaries',
              queryParams: {ids: batchIds.join(','), q},
            }),
          ),
        );
        return (
          results.find(({error}) => error) ?? {
            data: results.flatMap(({data}) => data.items.map(({id}) => id)),
          }
        );
      },
    }),
  }),
});
