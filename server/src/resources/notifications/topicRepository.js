import {EVENT_NOTIFICATION_SQL} from '../events/repository.js';

const OWN_LANGUAGE_SQL = `
  SELECT id, title, summary, 'infinity'::timestamptz FROM content_versions
  WHERE item_id = item.id AND lang = reader.lang AND is_ready`;

/**
 * The content types that notify. `contentSql` selects the content ID, title, body and
 * expiry that `reader.lang` gets for `item`, or no row if that language gets nothing.
 */
const TOPICS_BY_TYPE = {
  newsletter: {topic: 'news', contentSql: OWN_LANGUAGE_SQL},
  event: {topic: 'events', contentSql: EVENT_NOTIFICATION_SQL},
  advice: {topic: 'advice', contentSql: OWN_LANGUAGE_SQL},
};

export const getTopic = type => TOPICS_BY_TYPE[type]?.topic;

const selectTopicContent = ([type, {topic, contentSql}]) =>
  `SELECT '${topic}', * FROM (${contentSql}) topic_content WHERE item.type = '${type}'`;

/** Follows the rows `item` and `reader` in a FROM list. */
export const NOTIFICATION_CONTENT = `
  LATERAL (${Object.entries(TOPICS_BY_TYPE).map(selectTopicContent).join(' UNION ALL ')})
    content (topic, id, title, body, expires_at)`;
