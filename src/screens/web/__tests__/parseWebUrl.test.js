import {parseWebUrl} from '../parseWebUrl';

it.each([
  ['https://Shop.Example:8443/cart?id=1#top', 'shop.example'],
  ['https://shop.example@other.example/', 'other.example'],
  ['https://other.example/x@shop.example/', 'other.example'],
  ['https://other.example\\@shop.example/', 'other.example'],
  ['https://100%@shop.example/', 'shop.example'],
])('finds the host of %s', (url, expectedHostname) => {
  expect(parseWebUrl(url).hostname).toBe(expectedHostname);
});
