import {
  matches,
  mismatches,
} from '../../../server/test/support/searchCases.json';
import {extractPlainText} from '../markdown';
import {
  filterBySearchQuery,
  isSearchable,
  normalizeSearchText,
} from '../search';

const searchMarkdown = (query, text) =>
  filterBySearchQuery([text], query, markdown =>
    normalizeSearchText(extractPlainText(markdown)),
  );

it.each(matches)('finds "$text" for "$query"', ({query, text}) => {
  expect(searchMarkdown(query, text)).toEqual([text]);
});

it.each(mismatches)('does not find "$text" for "$query"', ({query, text}) => {
  expect(searchMarkdown(query, text)).toEqual([]);
});

it.each([
  ['ab', true],
  ['a a', true],
  ['é', false],
  [" a-' ", false],
  ['', false],
  ['a?', false],
  ['🌿', false],
  ['🌿🌿', true],
])('isSearchable(%p) is %p', (query, expected) => {
  expect(isSearchable(query)).toBe(expected);
});
