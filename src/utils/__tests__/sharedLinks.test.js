import {buildArticleLink, parseSharedLink} from '../sharedLinks';

const API_URL = 'https://api.example';
const ID = '0b0e7a52-3f0c-4d53-9f0a-6a1c2b3d4e5f';

it.each([
  [null, `https://api.example/articles/${ID}`],
  ['001234', `https://api.example/articles/${ID}?member=001234`],
])('builds the article link of member %p as %s', (memberId, expectedUrl) => {
  expect(
    buildArticleLink({apiUrl: `${API_URL}/`, newsletterId: ID, memberId}),
  ).toBe(expectedUrl);
});

it.each([
  [`https://api.example/articles/${ID}`, 'news'],
  [`https://api.example/articles/${ID}/`, 'news'],
  [`https://api.example/articles/${ID}#top`, 'news'],
  [`https://api.example/invitations/${ID}?member=AB1234&fbclid=a%b`, 'events'],
  [`HTTPS://API.EXAMPLE/invitations/${ID.toUpperCase()}`, 'events'],
])('parses %s as %s', (url, topic) => {
  expect(parseSharedLink(API_URL, url)).toEqual({topic, contentId: ID});
});

it.each([
  'https://api.example/',
  'https://api.example/articles/',
  `https://api.example/articles/${ID.slice(0, -1)}`,
  `https://api.example/articles/${ID}/comments`,
  `https://api.example/events/${ID}/calendar.ics`,
  `https://api.example.other.example/articles/${ID}`,
  `https://other.example/articles/${ID}`,
  '',
])('finds no target in %p', url => {
  expect(parseSharedLink(API_URL, url)).toBeNull();
});
