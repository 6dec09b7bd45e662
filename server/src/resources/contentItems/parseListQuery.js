import {parseCursor} from '../../db/pagination.js';
import {parseSearchQuery} from '../../text/search.js';

/** Converts a list request's validated query for listPublishedVersions. */
export const parseListQuery = ({q, cursor, ...filters}, now) => ({
  ...filters,
  searchTerms: parseSearchQuery(q),
  pageKey: parseCursor(cursor, now),
});
