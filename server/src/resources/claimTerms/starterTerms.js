import {readFileSync} from 'node:fs';
import memoize from 'lodash-es/memoize.js';

/** The model-written terms of `lang`, which apply until an administrator saves a list. */
export const getStarterTerms = memoize(lang =>
  readFileSync(new URL(`starterTerms/${lang}.txt`, import.meta.url), 'utf8')
    .split(/\r?\n/)
    .filter(Boolean),
);
