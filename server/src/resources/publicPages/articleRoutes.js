import {renderMarkdown} from '../../text/markdown.js';
import {findMediaByPaths} from '../media/repository.js';
import {findPublishedNewsletter} from '../newsletters/repository.js';
import {formatPublicationDate} from './dates.js';
import {createPageSender} from './rendering.js';
import {
  buildPagePath,
  createSharedPageRouter,
  loadSharedPage,
} from './sharedPage.js';

/** @param {import('../../createApp.js').RouterDependencies} dependencies */
export const createArticlePageRouter = dependencies => {
  const {config, pool, clock} = dependencies;
  const sendPage = createPageSender(config);

  return createSharedPageRouter(async (request, response) => {
    const {id} = request.params;
    const page = await loadSharedPage(dependencies, request, {
      content: await findPublishedNewsletter(pool, {id, now: clock.now()}),
      buildPath: (version, member) =>
        buildPagePath(`/articles/${version.id}`, {member}),
    });
    const mediaByPath = await findMediaByPaths(pool, [
      page.coverUrl,
      ...page.media.map(({url}) => url),
    ]);
    const cover = mediaByPath.get(page.coverUrl);
    sendPage(response, 'article', {
      ...page,
      coverUrl: cover?.displayPath,
      previewImagePath: cover?.previewPath,
      formattedDate: formatPublicationDate(page),
      bodyHtml: renderMarkdown(page.bodyMarkdown, mediaByPath),
    });
  });
};
