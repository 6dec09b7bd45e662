import {Router} from 'express';
import {contentSecurityPolicy} from 'helmet';
import pickBy from 'lodash-es/pickBy.js';
import {LANGUAGE_CODES} from '../../apiSpec.js';
import {rejectUnknownPath} from '../../middleware/errorHandler.js';
import {gzipResponse} from '../../middleware/gzipResponse.js';
import {renderMarkdown} from '../../text/markdown.js';
import {findPublishedEvent} from '../events/repository.js';
import {findMediaByPaths} from '../media/repository.js';
import {findPublishedNewsletter} from '../newsletters/repository.js';
import {formatPublicationDate, formatSchedule} from './dates.js';
import {getVisitorLanguage} from './languages.js';
import {createPageSender} from './rendering.js';
import {findItemOverview} from './repository.js';
import {findSharingMember} from './sharingMember.js';

/** The pages that members share. An installed app opens their links instead. */
export const PUBLIC_PAGE_PATHS = ['/articles', '/invitations'];

const setContentSecurityPolicy = contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
    // A member's photo can be on any host that the member import names.
    imgSrc: ['*'],
    mediaSrc: ["'self'"],
    styleSrc: ["'self'"],
  },
});

const buildPath = (path, parameters) => {
  const query = new URLSearchParams(pickBy(parameters));
  return query.size > 0 ? `${path}?${query}` : path;
};

/** Query parameters are not validated, because messengers add their own. */
export const createPublicPageRouter = dependencies => {
  const {config, pool, clock} = dependencies;
  const sendPage = createPageSender(config);
  const router = Router();
  router.use(PUBLIC_PAGE_PATHS, setContentSecurityPolicy, gzipResponse);

  /** Adds what both pages show to `content`. Throws a 404 error without it. */
  const loadPage = async (request, content, buildVersionPath) => {
    const item = content && (await findItemOverview(pool, content.id));
    if (!item) {
      rejectUnknownPath();
    }
    const member = await findSharingMember(dependencies, request);
    return {
      ...content,
      timeZone: item.timeZone,
      member,
      canonicalPath: buildVersionPath(content),
      pagePath: buildVersionPath(content, member?.memberId),
      translations: item.versions
        .filter(version => version.lang !== content.lang)
        .map(version => ({
          lang: version.lang,
          path: buildVersionPath(version, member?.memberId),
        })),
    };
  };

  router.get('/articles/:id', async (request, response) => {
    const article = await findPublishedNewsletter(pool, {
      id: request.params.id,
      now: clock.now(),
    });
    const page = await loadPage(request, article, ({id}, member) =>
      buildPath(`/articles/${id}`, {member}),
    );
    const mediaByPath = await findMediaByPaths(pool, [
      article.coverUrl,
      ...article.media.map(({url}) => url),
    ]);
    const cover = mediaByPath.get(article.coverUrl);
    sendPage(response, 'article', {
      ...page,
      coverUrl: cover?.displayPath,
      previewImagePath: cover?.previewPath,
      formattedDate: formatPublicationDate(page),
      bodyHtml: renderMarkdown(article.bodyMarkdown, mediaByPath),
    });
  });

  router.get('/invitations/:id', async (request, response) => {
    const {params, query} = request;
    const now = clock.now();
    const event = await findPublishedEvent(pool, {
      id: params.id,
      lang: LANGUAGE_CODES.includes(query.lang)
        ? query.lang
        : getVisitorLanguage(request),
      now,
    });
    const page = await loadPage(request, event, ({lang}, member) =>
      buildPath(`/invitations/${event.id}`, {member, lang}),
    );
    sendPage(response, 'event', {
      ...page,
      schedule: formatSchedule(event),
      hasEnded: (event.endsAt ?? event.startsAt) <= now,
    });
  });

  router.use(PUBLIC_PAGE_PATHS, rejectUnknownPath);
  return router;
};
