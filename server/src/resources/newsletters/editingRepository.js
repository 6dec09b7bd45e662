import {analyzeMarkdown, isVideoPath} from '../../text/markdown.js';
import {buildSearchText} from '../../text/search.js';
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
