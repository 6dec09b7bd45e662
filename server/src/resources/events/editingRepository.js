import {buildSearchText} from '../../text/search.js';
import {
  findContentItem,
  listContentItems,
} from '../contentItems/readingRepository.js';
import {saveContentItem} from '../contentItems/repository.js';

/**
 * @typedef {import('../contentItems/repository.js').ContentItem & {
 *   title: string,
 *   description: string,
 *   startsAt: Date,
 *   endsAt: Date | null,
 *   location: string | null,
 *   registrationLinks: {label: string, url: string}[],
 * }} EventItem
 */

/** @param {EventItem} item */
export const saveEvent = (pool, item, now) =>
  saveContentItem(pool, {type: 'event', item, now}, (client, itemId) =>
    client.query(
      `INSERT INTO events
         (item_id, title, description, starts_at, ends_at, location,
          registration_links, search_text)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
       ON CONFLICT (item_id) DO UPDATE SET
         title = $2, description = $3, starts_at = $4, ends_at = $5,
         location = $6, registration_links = $7, search_text = $8`,
      [
        itemId,
        item.title,
        item.description,
        item.startsAt,
        item.endsAt,
        item.location,
        // pg would send a JavaScript array as a PostgreSQL array.
        JSON.stringify(item.registrationLinks),
        buildSearchText(item.title, item.description, item.location),
      ],
    ),
  );

export const findEventItem = (pool, {id, now}) =>
  findContentItem(pool, {
    type: 'event',
    id,
    now,
    detailSql: `
      SELECT description, starts_at AS "startsAt", ends_at AS "endsAt", location,
        registration_links AS "registrationLinks"
      FROM events WHERE item_id = item.id`,
  });

export const listEventItems = (pool, filter) =>
  listContentItems(pool, {
    type: 'event',
    filter,
    searchSql: 'SELECT item_id, NULL AS lang, search_text FROM events',
    detailSql: `
      SELECT starts_at AS "startsAt", ends_at AS "endsAt",
        coalesce(location, 'Online') AS subtitle
      FROM events WHERE item_id = item.id`,
  });
