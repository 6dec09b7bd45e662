import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import moment from 'moment';
import {LANGUAGE_CODES} from '../../constants/api';
import {LANGUAGE_DETAILS} from '../../constants/languages';
import {loadLocale} from '../loadLocale';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

const flattenStrings = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenStrings(value, `${prefix}${key}.`),
  );

const listPlaceholders = text =>
  (text.match(/{{\w+}}|<\/?\w+>/g) ?? []).sort().join();

const englishStrings = new Map(flattenStrings(loadLocale('en')));
const englishKeys = [...englishStrings.keys()];

describe.each(LANGUAGE_CODES)('the locale %s', language => {
  const entries = flattenStrings(loadLocale(language));

  it('has the keys of English, with its own plural forms', () => {
    const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = englishKeys.flatMap(key =>
      pluralCategories.map(category =>
        key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`),
      ),
    );

    const translatedKeys = entries
      .filter(([, text]) => text !== '')
      .map(([key]) => key);

    expect(translatedKeys.sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('has the placeholders and tags of English', () => {
    const mismatchedEntries = entries.filter(
      ([key, text]) =>
        listPlaceholders(text) !==
        listPlaceholders(
          englishStrings.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other')),
        ),
    );

    expect(mismatchedEntries).toEqual([]);
  });

  it('has a moment locale', () => {
    expect(moment.locales()).toContain(language);
  });
});

it("has details for exactly the API's languages", () => {
  expect(Object.keys(LANGUAGE_DETAILS)).toEqual(LANGUAGE_CODES);
});

describe('the source code', () => {
  const sourceCode = readdirSync('src', {recursive: true})
    .filter(
      filePath => filePath.endsWith('.js') && !filePath.includes('__tests__'),
    )
    .map(filePath => readFileSync(path.join('src', filePath), 'utf8'))
    .join('\n');
  const baseKeys = englishKeys.map(key =>
    key.replace(PLURAL_SUFFIX_PATTERN, ''),
  );

  // Matches 'news.saved' and `fontSize.${size}`; an interpolation stands for one segment.
  const namespaces = Object.keys(loadLocale('en')).join('|');
  const keyPatterns = [
    ...sourceCode.matchAll(
      new RegExp(`['"\`]((?:${namespaces})\\.[^'"\`\\s]+)['"\`]`, 'g'),
    ),
  ].map(
    ([, literal]) => new RegExp(`^${literal.replace(/\${.+?}/g, '\\w+')}$`),
  );

  it('uses every key', () => {
    expect(
      baseKeys.filter(key => !keyPatterns.some(pattern => pattern.test(key))),
    ).toEqual([]);
  });

  it('uses no undefined key', () => {
    expect(
      keyPatterns.filter(pattern => !baseKeys.some(key => pattern.test(key))),
    ).toEqual([]);
  });
});
