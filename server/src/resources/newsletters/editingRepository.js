import {analyzeMarkdown, isVideoPath} from '../../text/markdown.js';
import {buildSearchText} from '../../text/search.js';
import {
  findContentItem,
  listContentItems,
} from '../contentItems/readingRepository.js';
import {saveContentItem} from '../contentItems/repository.js';

/**
 * @typedef {import('../contentItems/repository.js').ContentItem & {
 *   coverPath: string | null,
 *   versions: {lang: string, title: string, excerpt: string, topic: string, bodyMarkdown: string}[],
 * }} NewsletterItem
 */

// The upsert keeps a version's id, which readers' saved items and downloads hold.
const upsertVersion = (client, itemId, version) =>
  client.query(
    `INSERT INTO newsletter_versions
       (item_id, published_at, lang, title, excerpt, topic, body_markdown,
        video_paths, search_text)
     SELECT id, published_at, $2, $3, $4, $5, $6, $7, $8
     FROM content_items WHERE id = $1
     ON CONFLICT (item_id, lang) DO UPDATE SET
       title = $3, excerpt = $4, topic = $5, body_markdown = $6,
       video_paths = $7, search_text = $8`,
    [
      itemId,
      version.lang,
      version.title,
      version.excerpt,
      version.topic,
      version.bodyMarkdown,
      version.body.mediaTargets.filter(isVideoPath),
      buildSearchText(version.title, version.excerpt, version.body.text),
    ],
  );

/** @param {NewsletterItem} item */
export const saveNewsletter = (pool, item, now) => {
  const versions = item.versions.map(version => ({
    ...version,
    body: analyzeMarkdown(version.bodyMarkdown),
  }));
  const mediaPaths = [
    item.coverPath,
    ...versions.flatMap(version => version.body.mediaTargets),
  ];

  return saveContentItem(
    pool,
    {type: 'newsletter', item, mediaPaths, now},
    async (client, itemId) => {
      await client.query(
        `INSERT INTO newsletters (item_id, cover_path) VALUES ($1, $2)
         ON CONFLICT (item_id) DO UPDATE SET cover_path = $2`,
        [itemId, item.coverPath],
      );
      await client.query(
        'DELETE FROM newsletter_versions WHERE item_id = $1 AND lang <> ALL ($2)',
        [itemId, versions.map(version => version.lang)],
      );
      for (const version of versions) {
        await upsertVersion(client, itemId, version);
      }
    },
  );
};

export const findNewsletterItem = (pool, {id, now}) =>
  findContentItem(pool, {
    type: 'newsletter',
    id,
    now,
    detailSql: `
      SELECT cover_path AS "coverPath",
        ARRAY(
          SELECT json_build_object(
            'lang', lang, 'title', title, 'excerpt', excerpt, 'topic', topic,
            'bodyMarkdown', body_markdown)
          FROM newsletter_versions WHERE item_id = item.id
        ) AS versions
      FROM newsletters WHERE item_id = item.id`,
  });

export const listNewsletterItems = (pool, filter) =>
  listContentItems(pool, {
    type: 'newsletter',
    filter,
    searchSql: 'SELECT item_id, lang, search_text FROM newsletter_versions',
    detailSql: `
      SELECT cover.thumbnail_path AS "thumbnailPath",
        ARRAY(SELECT lang FROM newsletter_versions WHERE item_id = item.id) AS langs,
        (SELECT topic FROM newsletter_versions
         WHERE item_id = item.id ORDER BY lang <> 'en', lang LIMIT 1) AS subtitle
      FROM newsletters
      LEFT JOIN media cover ON cover.path = cover_path
      WHERE item_id = item.id`,
  });

/**
 * Lists the topics of the 100 newest newsletters.
 *
 * @returns {Promise<{lang: string, topics: string[]}[]>}
 */
export const listRecentTopics = async pool => {
  const {rows} = await pool.query(
    `SELECT lang, array_agg(DISTINCT topic) AS topics
     FROM newsletter_versions
     WHERE topic <> '' AND item_id = ANY (ARRAY(
       SELECT id FROM content_items WHERE type = 'newsletter'
       ORDER BY published_at DESC LIMIT 100))
     GROUP BY lang`,
  );
  return rows;
};
