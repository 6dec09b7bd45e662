import {LANGUAGE_CODES} from '../../apiSpec.js';
import {SHARED_UNIT} from '../../resources/contentItems/historyRepository.js';

const MAX_TITLE_LENGTH = 300;
const MAX_SUMMARY_LENGTH = 500;

/** Returns the item's shared fields or one of its versions, and null for a missing language. */
export const getUnit = (item, unit) =>
  (unit === SHARED_UNIT ? item.shared : item.versions[unit]) ?? null;

/** Returns exactly the type's fields, with '' for an absent one. */
export const normalizeFields = (contentType, fields = {}) =>
  Object.fromEntries(
    contentType.versionFields.map(({name}) => [name, fields[name] ?? '']),
  );

export const listMissingFields = (contentType, fields = {}) =>
  contentType.versionFields.filter(
    ({name, requiredMessage}) => requiredMessage && !fields[name],
  );

const truncateText = (text, maxLength) =>
  [...text].slice(0, maxLength).join('');

/** Returns what lists and notifications show of a version. */
export const summarizeVersion = (contentType, fields) => {
  const {title, summary = '', topic = ''} = contentType.summarizeFields(fields);
  return {
    title: truncateText(title, MAX_TITLE_LENGTH),
    summary: truncateText(summary, MAX_SUMMARY_LENGTH),
    topic,
  };
};

export const getItemTitle = (contentType, {shared, versions}) =>
  summarizeVersion(contentType, versions[shared.originalLang].fields).title;

/**
 * Returns the errors of an incomplete original by field name. A draft needs
 * only the first field, which names the item.
 */
export const checkOriginal = (contentType, {state, shared, versions}) => {
  const lang = shared.originalLang;
  return Object.fromEntries(
    listMissingFields(contentType, versions[lang]?.fields)
      .filter(
        field => state !== 'draft' || field === contentType.versionFields[0],
      )
      .map(({name, requiredMessage}) => [`${lang}.${name}`, requiredMessage]),
  );
};

export const isOutdated = ({shared, versions}, lang) =>
  lang in versions &&
  versions[lang].sourceRevision !==
    versions[shared.originalLang].sourceRevision;

/** @returns {'ready' | 'outdated' | 'inProgress' | 'missing'} */
export const getLanguageState = (item, lang) => {
  const version = item.versions[lang];
  if (!version) {
    return 'missing';
  }
  if (!version.isReady) {
    return 'inProgress';
  }
  return isOutdated(item, lang) ? 'outdated' : 'ready';
};

/** Groups `langs`, by default the item's audience, by their state. */
export const groupLanguagesByState = (
  item,
  langs = item.shared.audience ?? LANGUAGE_CODES,
) => {
  const langsByState = {ready: [], outdated: [], inProgress: [], missing: []};
  for (const lang of langs) {
    langsByState[getLanguageState(item, lang)].push(lang);
  }
  return langsByState;
};

/** The languages that readers see once the item is published, outdated ones included. */
export const listReadyLanguages = ({versions}) =>
  Object.keys(versions).filter(lang => versions[lang].isReady);
