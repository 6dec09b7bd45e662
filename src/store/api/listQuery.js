import {FALLBACK_LANGUAGE} from '../../constants/languages';

/**
 * @typedef {object} ListQuery
 * @property {'newsletters' | 'testimonials' | 'advice' | 'products' | 'events' | 'topics' | 'claim-terms'} resource
 * @property {import('../../services/api/types').LanguageCode} [lang] Absent for products.
 * @property {string} [q]
 * @property {string} [topic]
 * @property {string} [productIds] Comma-separated.
 */

const PAGED_RESOURCES = ['newsletters', 'testimonials', 'advice'];

/** Of a paged list. Any other list is stored whole. */
export const MAX_STORED_ITEM_COUNT = 200;

export const isPaged = ({resource}) => PAGED_RESOURCES.includes(resource);

export const isFiltered = ({resource, lang, ...filters}) =>
  Object.values(filters).some(Boolean);

/** Whether the items that exist only in English follow the list's last page. */
export const hasEnglishSection = list =>
  isPaged(list) && list.lang !== FALLBACK_LANGUAGE;

/** The key of an unfiltered list is also the name of its file. */
export const getListKey = list =>
  isFiltered(list)
    ? JSON.stringify(list)
    : [list.resource, list.lang].filter(Boolean).join('.');
