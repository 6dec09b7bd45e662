// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.

export const LANGUAGE_CODES = [
  'bg',
  'cs',
  'da',
  'de',
  'el',
  'en',
  'es',
  'et',
  'fi',
  'fr',
  'hr',
  'hu',
  'it',
  'lt',
  'lv',
  'nb',
  'nl',
  'pl',
  'pt',
  'ro',
  'ru',
  'sk',
  'sl',
  'sv',
  'uk',
];
export const NOTIFICATION_TOPICS = ['news', 'events', 'advice'];
export const MEMBER_ID_PATTERN = /^[A-Za-z0-9]{4,20}$/;
export const SUBDOMAIN_PATTERN = /^[a-z0-9-]{3,30}$/;
export const SEARCH_MIN_LENGTH = 2;
export const SEARCH_MAX_LENGTH = 100;
export const MAX_PAGE_SIZE = 50;
export const MAX_SUMMARY_COUNT = 50;
