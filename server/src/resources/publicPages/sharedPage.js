import {Router} from 'express';
import {contentSecurityPolicy} from 'helmet';
import pickBy from 'lodash-es/pickBy.js';
import {MEMBER_ID_PATTERN} from '../../apiSpec.js';
import {rejectUnknownPath} from '../../middleware/errorHandler.js';
import {gzipResponse} from '../../middleware/gzipResponse.js';
import {findProfile} from '../profiles/repository.js';
import {findItemOverview} from './repository.js';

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

/** Query parameters are not validated, because messengers add their own. */
export const createSharedPageRouter = handleRequest =>
  Router()
    .get('/:id', setContentSecurityPolicy, gzipResponse, handleRequest)
    .use(rejectUnknownPath);

export const buildPagePath = (path, parameters) => {
  const query = new URLSearchParams(pickBy(parameters));
  return query.size > 0 ? `${path}?${query}` : path;
};

/** An unknown, malformed or rate-limited `member` parameter gives undefined. */
const findSharingMember = async ({pool, limitProfileLookups}, request) => {
  const memberId = String(request.query.member ?? '');
  if (!MEMBER_ID_PATTERN.test(memberId)) {
    return undefined;
  }
  const limitError = await new Promise(next =>
    limitProfileLookups(request, request.res, next),
  );
  return limitError ? undefined : findProfile(pool, memberId);
};

/**
 * Returns `content` with the member and the links that every shared page has.
 * Throws a 404 error when `content` is undefined.
 *
 * @param {object} page
 * @param {{id: string, lang: string} | undefined} page.content
 * @param {(version: {id: string, lang: string}, memberId?: string) => string} page.buildPath
 */
export const loadSharedPage = async (
  dependencies,
  request,
  {content, buildPath},
) => {
  const item =
    content && (await findItemOverview(dependencies.pool, content.id));
  if (!item) {
    rejectUnknownPath();
  }
  const member = await findSharingMember(dependencies, request);
  return {
    ...content,
    timeZone: item.timeZone,
    member,
    canonicalPath: buildPath(content),
    pagePath: buildPath(content, member?.memberId),
    translations: item.versions
      .filter(version => version.lang !== content.lang)
      .map(version => ({
        lang: version.lang,
        path: buildPath(version, member?.memberId),
      })),
  };
};
