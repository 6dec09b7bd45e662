import fc from 'fast-check';
import {buildDatedItems} from '../../../../test/support/lists';
import {mergePage} from '../mergePage';

const OPTIONS = {seed: 20270608, numRuns: 200};

/** Each item is on the phone, on the server, on both or on neither. */
const arbitrarySection = lang =>
  fc
    .array(fc.record({isCached: fc.boolean(), isPublished: fc.boolean()}))
    .map(flags =>
      buildDatedItems(flags.length, number => ({
        id: `${lang}-${number}`,
        lang,
        ...flags[number - 1],
      })),
    );

const arbitraryRefresh = fc.record({
  finnishItems: arbitrarySection('fi'),
  englishItems: arbitrarySection('en'),
  pageSize: fc.integer({min: 1, max: 4}),
});

const buildPages = (items, pageSize, finalPageParam) =>
  items.length <= pageSize
    ? [{items, nextPageParam: finalPageParam}]
    : [
        {items: items.slice(0, pageSize), nextPageParam: {cursor: 'next'}},
        ...buildPages(items.slice(pageSize), pageSize, finalPageParam),
      ];

const isPublished = item => item.isPublished;

/** Returns all items, and the cached ones after each page. */
const runRefresh = ({finnishItems, englishItems, pageSize}) => {
  const allItems = [...finnishItems, ...englishItems];
  const pages = [
    ...buildPages(finnishItems.filter(isPublished), pageSize, {
      lang: 'en',
      missingLang: 'fi',
    }),
    ...buildPages(englishItems.filter(isPublished), pageSize, null),
  ];
  let cachedList = {
    items: allItems.filter(item => item.isCached),
    staleCount: 0,
  };
  const snapshots = pages.map((page, index) => {
    cachedList = mergePage(cachedList, {...page, isFirst: index === 0});
    return cachedList.items;
  });
  return {allItems, snapshots};
};

it("ends with exactly the server's items", () => {
  fc.assert(
    fc.property(arbitraryRefresh, refresh => {
      const {allItems, snapshots} = runRefresh(refresh);

      expect(snapshots.at(-1)).toEqual(allItems.filter(isPublished));
    }),
    OPTIONS,
  );
});

it('holds every cached item that is still published, in order, after each page', () => {
  const isRetained = item => item.isCached && item.isPublished;
  fc.assert(
    fc.property(arbitraryRefresh, refresh => {
      const {allItems, snapshots} = runRefresh(refresh);

      for (const items of snapshots) {
        expect(items.filter(isRetained)).toEqual(allItems.filter(isRetained));
      }
    }),
    OPTIONS,
  );
});

it('lists an item once when it moves to a later page between two requests', () => {
  const [first, second] = buildDatedItems(2, id => ({id, lang: 'en'}));

  const {items} = mergePage(
    {items: [first, second], staleCount: 0},
    {items: [first], isFirst: false, nextPageParam: null},
  );

  expect(items).toEqual([second, first]);
});
