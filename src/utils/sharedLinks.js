// The public pages of our server, which members share and which open the app.
import {joinUrl} from './urls';

const PAGE_PATH_PATTERN =
  /^\/(articles|invitations)\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\/?(?:[?#]|$)/;

const TOPICS_BY_PAGE = {articles: 'news', invitations: 'events'};

const buildUrl = (apiUrl, path, queryParams) => {
  const query = Object.entries(queryParams)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return joinUrl(apiUrl, query ? `${path}?${query}` : path);
};

/** With a `memberId`, the page shows that member and links to their shop. */
export const buildArticleLink = ({apiUrl, newsletterId, memberId}) =>
  buildUrl(apiUrl, `/articles/${newsletterId}`, {member: memberId});

/** With a `memberId`, the page shows that member and links to their shop. */
export const buildEventLink = ({apiUrl, eventId, memberId, lang}) =>
  buildUrl(apiUrl, `/invitations/${eventId}`, {member: memberId, lang});

export const buildCalendarFileUrl = ({apiUrl, eventId, lang}) =>
  buildUrl(apiUrl, `/events/${eventId}/calendar.ics`, {lang});

/**
 * @returns {{topic: 'news' | 'events', contentId: string} | null}
 *   The article or event of a shared link, or null for any other URL.
 */
export const parseSharedLink = (apiUrl, url) => {
  const baseUrl = joinUrl(apiUrl, '').toLowerCase();
  const lowerCaseUrl = url.toLowerCase();
  const match =
    lowerCaseUrl.startsWith(baseUrl) &&
    PAGE_PATH_PATTERN.exec(lowerCaseUrl.slice(baseUrl.length));
  return match ? {topic: TOPICS_BY_PAGE[match[1]], contentId: match[2]} : null;
};
