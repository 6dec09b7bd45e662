import {ID_PATTERN} from '../apiSpec.js';
import {HttpError} from '../HttpError.js';

/**
 * The sort key of a list row. A page holds the rows that sort below it.
 *
 * @typedef {{publishedAt: Date, id: string}} PageKey
 */

const MAX_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';
const CURSOR_PATTERN = /^(?<milliseconds>-?\d{1,14})_(?<id>.+)$/;

export const encodeCursor = ({publishedAt, id}) =>
  `${new Date(publishedAt).getTime()}_${id}`;

/**
 * Returns the key after which the page at `cursor` starts. The key is never
 * later than `now`, so no cursor reaches a scheduled item or a draft.
 *
 * @returns {PageKey}
 */
export const parseCursor = (cursor, now) => {
  const firstPageKey = {publishedAt: now, id: MAX_ID};
  if (cursor === undefined) {
    return firstPageKey;
  }
  const {milliseconds, id} = CURSOR_PATTERN.exec(cursor)?.groups ?? {};
  if (!ID_PATTERN.test(id)) {
    throw new HttpError(
      400,
      'invalid_request',
      'Query parameter cursor must be the nextCursor of a previous page.',
    );
  }
  const publishedAt = new Date(Number(milliseconds));
  return publishedAt > now ? firstPageKey : {publishedAt, id};
};

/**
 * Selects one row more than the page size in `placeholder`. The subquery hides the
 * size from the planner, which would otherwise plan every execution again.
 */
export const buildPageLimit = placeholder =>
  `LIMIT (SELECT ${placeholder}::integer + 1)`;

/** `rows` comes from a query with `buildPageLimit`: an extra row means a next page. */
export const buildPage = (rows, limit) => ({
  items: rows.slice(0, limit),
  nextCursor: rows.length > limit ? encodeCursor(rows[limit - 1]) : null,
});
