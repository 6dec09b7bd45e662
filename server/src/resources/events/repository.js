import {ID_PATTERN} from '../../apiSpec.js';

// An event without an end time ends when it starts.
const END_TIME = 'coalesce(ends_at, starts_at)';

/**
 * Selects the version of `item` for the language in `langSql`, or else English,
 * or else the original. A NULL language selects the original.
 */
const selectVersion = langSql => `
  SELECT content_versions.*
  FROM unnest(ARRAY[coalesce(${langSql}, item.original_lang), 'en', item.original_lang])
    WITH ORDINALITY AS preference (lang, rank)
  JOIN content_versions USING (lang)
  WHERE item_id = item.id AND is_ready
  ORDER BY rank LIMIT 1`;

// It is also true when the audience or the language is NULL.
const buildAudienceCondition = langSql =>
  `(${langSql} = ANY (item.audience)) IS NOT FALSE`;

/** A translation can leave every field but the title empty. */
const selectFieldOrOriginal = nameSql =>
  `coalesce(nullif(version.fields ->> (${nameSql}), ''), original.fields ->> (${nameSql}))`;

const EVENT_COLUMNS = `
  item.id, version.lang, version.title, time_zone AS "timeZone",
  starts_at AS "startsAt", ends_at AS "endsAt",
  CASE WHEN original.fields ->> 'location' <> ''
    THEN ${selectFieldOrOriginal("'location'")} END AS location,
  ${selectFieldOrOriginal("'description'")} AS description,
  to_json(ARRAY(
    SELECT json_build_object(
      'label', ${selectFieldOrOriginal("'linkLabel' || number")}, 'url', url)
    FROM unnest(link_urls) WITH ORDINALITY AS link (url, number)
    WHERE url <> '' ORDER BY number
  )) AS "registrationLinks"`;

/** Reads the reader's language in $1. */
const EVENTS_WITH_VERSION = `
  events
  JOIN content_items item ON item.id = events.item_id
  JOIN content_versions original
    ON original.item_id = item.id AND original.lang = item.original_lang
  CROSS JOIN LATERAL (${selectVersion('$1')}) version`;

/** The `contentSql` of the notification topic. */
export const EVENT_NOTIFICATION_SQL = `
  SELECT item.id, title, summary, ${END_TIME}
  FROM events, (${selectVersion('reader.lang')}) version
  WHERE events.item_id = item.id AND ${buildAudienceCondition('reader.lang')}`;

/** Without `lang`, lists the events of every audience. */
export const listUpcomingEvents = async (pool, {lang, now}) => {
  const {rows} = await pool.query({
    name: 'listUpcomingEvents',
    text: `
      SELECT ${EVENT_COLUMNS}
      FROM ${EVENTS_WITH_VERSION}
      WHERE item.published_at <= $2 AND ${END_TIME} > $2
        AND ${buildAudienceCondition('$1')}
      ORDER BY starts_at, item.id
      LIMIT 50`,
    values: [lang, now],
  });
  return rows;
};

/** Also finds an event that has ended or is for another audience. */
export const findPublishedEvent = async (pool, {id, lang, now}) => {
  if (!ID_PATTERN.test(id)) {
    return undefined;
  }
  const {rows} = await pool.query({
    name: 'findPublishedEvent',
    text: `
      SELECT ${EVENT_COLUMNS}, revision, item.updated_at AS "updatedAt"
      FROM ${EVENTS_WITH_VERSION}
      WHERE item.published_at <= $2 AND item.id = $3`,
    values: [lang, now, id],
  });
  return rows[0];
};
