import {buildLikePatterns, buildSearchText} from '../../text/search.js';

/**
 * @typedef {object} ActivityEntry
 * @property {string | null} actor An email address, or null for a command.
 * @property {string} action A past participle, such as "published" or "invited".
 * @property {string} subject The kind of record, such as "Newsletter" or "Team".
 * @property {string} title
 * @property {string} [detail]
 * @property {string} [itemId] The content item that the entry is about.
 * @property {Date} now
 */

/** @param {ActivityEntry} entry */
export const recordActivity = (
  client,
  {actor, action, subject, title, detail = '', itemId, now},
) =>
  client.query(
    `INSERT INTO activity
       (occurred_at, item_id, actor, action, subject, title, detail, search_text)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [
      now,
      itemId,
      actor,
      action,
      subject,
      title,
      detail,
      buildSearchText(subject, title, detail),
    ],
  );

/** Replaces the title in an item's entries, which keep who did what and when. */
export const anonymizeActivity = (client, {itemId, title}) =>
  client.query(
    'UPDATE activity SET title = $2, search_text = $3 WHERE item_id = $1',
    [itemId, title, buildSearchText(title)],
  );

/** Removes a file's name from its entries, which have its path as their detail. */
export const anonymizeMediaActivity = (client, mediaPath) =>
  client.query(
    `UPDATE activity SET title = 'An erased file', detail = '', search_text = ''
     WHERE subject = 'Media' AND detail = $1`,
    [mediaPath],
  );

/** Steps through the index from one actor to the next; DISTINCT would read every entry. */
export const listActors = async pool => {
  const {rows} = await pool.query(
    `WITH RECURSIVE actors (actor) AS (
       SELECT min(actor) FROM activity
       UNION ALL
       SELECT (SELECT min(actor) FROM activity WHERE actor > actors.actor)
       FROM actors WHERE actor IS NOT NULL
     )
     SELECT actor FROM actors WHERE actor IS NOT NULL`,
  );
  return rows.map(({actor}) => actor);
};

const MAX_LOOKAHEAD_COUNT = 1000;

/**
 * Lists one page of entries, latest first. Counting stops MAX_LOOKAHEAD_COUNT
 * entries after `offset`, and `hasMore` then tells that the count is a minimum.
 */
export const listActivity = async (
  pool,
  {actions, actor, searchTerms, limit, offset},
) => {
  const {rows: matches} = await pool.query(
    `SELECT id FROM activity
     WHERE ($1::text[] IS NULL OR action = ANY ($1))
       AND ($2::text IS NULL OR actor = $2)
       AND search_text LIKE ALL ($3)
     ORDER BY id DESC LIMIT $4 OFFSET $5`,
    [
      actions,
      actor,
      buildLikePatterns(searchTerms),
      MAX_LOOKAHEAD_COUNT,
      offset,
    ],
  );
  const {rows: items} = await pool.query(
    `SELECT occurred_at AS "occurredAt", actor, action, subject, title, detail,
       item_id AS "itemId", item.type AS "itemType", item.deleted_at AS "itemDeletedAt",
       action = 'deleted' AND occurred_at = item.deleted_at AS "isCurrentDeletion"
     FROM activity LEFT JOIN content_items item ON item.id = item_id
     WHERE activity.id = ANY ($1)
     ORDER BY activity.id DESC`,
    [matches.slice(0, limit).map(({id}) => id)],
  );
  return {
    items,
    totalCount: matches.length > 0 ? offset + matches.length : 0,
    hasMore: matches.length === MAX_LOOKAHEAD_COUNT,
  };
};
