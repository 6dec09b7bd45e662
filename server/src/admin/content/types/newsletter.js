import {z} from 'zod';
import {findMediaByPaths} from '../../../resources/media/repository.js';
import {
  findNewsletterItem,
  listNewsletterItems,
  listRecentTopics,
  saveNewsletter,
} from '../../../resources/newsletters/editingRepository.js';
import {renderMarkdown} from '../../../text/markdown.js';
import {checkImagePaths, createTextSchema} from '../../forms/schemas.js';
import {SECTIONS} from '../../sections.js';
import {publicationSchema} from '../publication.js';
import {
  articleBodySchema,
  checkBodyTargets,
  isWithinBodyLimit,
  listBodyTargets,
} from './articleBody.js';

const versionSchema = z.object({
  title: createTextSchema(200).min(1, 'Enter a title.'),
  excerpt: createTextSchema(500),
  topic: createTextSchema(40),
  bodyMarkdown: articleBodySchema,
});

/** @type {import('../contentTypes.js').ContentType} */
export const newsletterType = {
  name: 'newsletter',
  section: SECTIONS.newsletter,
  description: 'Write once, then add a version for each language.',
  canNotify: true,

  schema: publicationSchema.extend({coverPath: z.string()}),
  versionSchema,
  publishedVersionSchema: versionSchema.extend({
    bodyMarkdown: articleBodySchema.min(1, 'Write the text before publishing.'),
  }),

  findItem: findNewsletterItem,
  listItems: listNewsletterItems,
  saveItem: saveNewsletter,

  buildValues: item => ({coverPath: item?.coverPath ?? ''}),
  buildItemFields: ({coverPath}) => ({coverPath: coverPath || null}),

  loadReferences: async (pool, {coverPath, versions}) => {
    const bodies = versions.map(({lang, bodyMarkdown}) => ({
      lang,
      ...listBodyTargets(bodyMarkdown),
    }));
    const mediaPaths = [coverPath, ...bodies.flatMap(body => body.mediaPaths)];
    return {
      bodies,
      mediaByPath: await findMediaByPaths(pool, mediaPaths),
      recentTopics: await listRecentTopics(pool),
    };
  },

  checkReferences: ({coverPath}, {bodies, mediaByPath}) => ({
    coverPath: coverPath && checkImagePaths(mediaByPath, [coverPath]),
    ...Object.fromEntries(
      bodies.map(body => [
        `${body.lang}.bodyMarkdown`,
        checkBodyTargets(body, mediaByPath),
      ]),
    ),
  }),

  buildPreview: ({coverPath, versions}, {mediaByPath}) => {
    const [{title, bodyMarkdown}] = versions;
    return {
      title: title || 'Your title',
      coverUrl: mediaByPath.get(coverPath)?.path,
      bodyHtml: renderMarkdown(
        isWithinBodyLimit(bodyMarkdown)
          ? bodyMarkdown
          : 'The text is too long.',
      ),
    };
  },
};
