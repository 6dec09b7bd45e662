import {buildProduct} from '../../../../../test/support/builders';
import {buildProductLink, formatLink} from '../cardLink';

it.each([
  ['/p/tea', '/p/tea?ref=AB1234'],
  ['/p?size=s&size=m', '/p?size=s&size=m&ref=AB1234'],
  ['/p/tea#reviews', '/p/tea?ref=AB1234#reviews'],
  ['/p/tea?ref=OTHER1', '/p/tea?ref=AB1234'],
])(
  'adds the referral parameter to the shop path %s',
  (shopPath, expectedPath) => {
    const link = buildProductLink(
      {shopUrl: 'https://shop.example/eu/', referralParameter: 'ref'},
      buildProduct({shopPath}),
      'AB1234',
    );

    expect(link).toBe(`https://shop.example/eu${expectedPath}`);
  },
);

it('prints a link without its scheme and trailing slash', () => {
  expect(formatLink('https://anna.example/')).toBe('anna.example');
});

it('prints the query of a short link', () => {
  expect(formatLink('https://shop.example/?ref=AB1234')).toBe(
    'shop.example/?ref=AB1234',
  );
});

it('abbreviates a long link at its query', () => {
  expect(
    formatLink(`https://shop.example/r/AB1234?token=${'a'.repeat(80)}`),
  ).toBe('shop.example/r/AB1234…');
});
