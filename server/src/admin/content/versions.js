// The form holds every language at once. A version's fields are named with its
// language in front: "de.title".
import mapKeys from 'lodash-es/mapKeys.js';
import mapValues from 'lodash-es/mapValues.js';
import {LANGUAGE_CODES} from '../../apiSpec.js';
import {parseForm} from '../forms/formValues.js';
import {PRIMARY_LANGUAGE} from '../languages.js';

const VISIBLE_TAB_COUNT = 6;

const TAB_ORDER = [...new Set([PRIMARY_LANGUAGE, ...LANGUAGE_CODES])];

const parseVersion = (versionSchema, lang, body) => {
  const getFieldName = name => `${lang}.${name}`;
  const {values, errors} = parseForm(
    versionSchema,
    mapValues(
      versionSchema.shape,
      (fieldSchema, name) => body[getFieldName(name)],
    ),
  );
  return {
    version: {lang, ...values},
    hasText: Object.values(values).some(Boolean),
    errors: mapKeys(errors, (message, name) => getFieldName(name)),
  };
};

/**
 * Reads the languages that have any text, and their errors by field name. When
 * none has, it reads `activeLang`, which then reports its required fields.
 */
export const parseVersions = (versionSchema, {body = {}, activeLang}) => {
  const resultsWithText = LANGUAGE_CODES.map(lang =>
    parseVersion(versionSchema, lang, body),
  ).filter(({hasText}) => hasText);
  const results =
    resultsWithText.length > 0
      ? resultsWithText
      : [parseVersion(versionSchema, activeLang, body)];
  return {
    versions: results.map(({version}) => version),
    errors: Object.assign({}, ...results.map(({errors}) => errors)),
  };
};

/** The values of `versions` by field name. */
export const flattenVersions = versions =>
  Object.fromEntries(
    versions.flatMap(({lang, ...fields}) =>
      Object.entries(fields).map(([name, value]) => [`${lang}.${name}`, value]),
    ),
  );

/** Returns `activeLang` if it is a language, and otherwise the first one with text. */
export const resolveActiveLanguage = (activeLang, versions = []) =>
  LANGUAGE_CODES.includes(activeLang)
    ? activeLang
    : (TAB_ORDER.find(lang =>
        versions.some(version => version.lang === lang),
      ) ?? PRIMARY_LANGUAGE);

/** Lists the tabs, those with text first. A language with an error becomes the active one. */
export const buildLanguageTabs = ({values, errors}) => {
  const tabs = TAB_ORDER.map(lang => ({
    lang,
    hasText: values.versions.some(version => version.lang === lang),
    hasError: Object.entries(errors).some(
      ([name, message]) => message && name.startsWith(`${lang}.`),
    ),
  })).sort((a, b) => b.hasText - a.hasText);

  const requestedTab = tabs.find(({lang}) => lang === values.activeLang);
  const activeTab =
    [requestedTab, ...tabs].find(tab => tab.hasError) ?? requestedTab;
  return {
    activeLang: activeTab.lang,
    tabs: tabs.map((tab, index) => ({
      ...tab,
      isOverflow: index >= VISIBLE_TAB_COUNT,
    })),
  };
};
