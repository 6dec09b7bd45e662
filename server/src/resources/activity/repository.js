import {buildSearchText} from '../../text/search.js';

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
