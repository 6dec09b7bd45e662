import {z} from 'zod';
import {findMediaByPaths} from '../../../resources/media/repository.js';
import * as repository from '../../../resources/newsletters/editingRepository.js';
import {analyzeMarkdown, renderMarkdown} from '../../../text/markdown.js';
import {checkImagePaths} from '../../forms/schemas.js';
import {SECTIONS} from '../../sections.js';
import {TITLE_FIELD} from './titleField.js';

const listMediaPaths = ({coverPath}) => (coverPath ? [coverPath] : []);

/** @type {import('../contentTypes.js').ContentType} */
export const newsletterType = {
  name: 'newsletter',
  section: SECTIONS.newsletter,
  description: 'Write once, then add a version for each language.',
  canNotify: true,
  repository,

  versionFields: [
    TITLE_FIELD,
    {
      name: 'topic',
      label: 'Topic',
      format: 'line',
      maxLength: 40,
      isBesidePrevious: true,
      isExcludedFromSearch: true,
    },
    {name: 'excerpt', label: 'Excerpt', format: 'line', maxLength: 500},
    {
      name: 'bodyMarkdown',
      label: 'Text',
      format: 'markdown',
      requiredMessage: 'Write the text before publishing.',
    },
  ],
  summarizeFields: ({title, excerpt, topic}) => ({
    title,
    summary: excerpt,
    topic,
  }),

  sharedFields: [{name: 'coverPath', label: 'Cover', format: 'images'}],
  listMediaPaths,
  checkItem: async (pool, {item}) => {
    const paths = listMediaPaths(item.shared);
    return {
      coverPath: checkImagePaths(await findMediaByPaths(pool, paths), paths),
    };
  },

  schema: z.object({coverPath: z.string()}),
  buildValues: ({coverPath}) => ({coverPath: coverPath ?? ''}),
  buildSharedFields: ({coverPath}) => ({coverPath: coverPath || null}),
  loadReferences: async (pool, values) => ({
    mediaByPath: await findMediaByPaths(pool, listMediaPaths(values)),
    recentTopics: await repository.listRecentTopics(pool),
  }),
  buildPreview: ({coverPath, title, bodyMarkdown}, {mediaByPath}) => ({
    title: title || 'Your title',
    coverUrl: mediaByPath.get(coverPath)?.displayPath,
    bodyHtml: renderMarkdown(
      analyzeMarkdown(bodyMarkdown).error ?? bodyMarkdown,
    ),
  }),
};
