const MAX_URL_LENGTH = 2000;

// URL parsing alone would accept "https:example.com" and inner whitespace.
const HTTP_URL_PATTERN = /^https?:\/\/[^\s\p{C}/\\][^\s\p{C}\\]*$/iu;

// Once optimized, Node 20's URL.canParse, which zod's url() calls, rejects hosts
// such as münchen.example.
export const isHttpUrl = text =>
  text.length <= MAX_URL_LENGTH &&
  HTTP_URL_PATTERN.test(text) &&
  URL.parse(text) !== null;

export const HTTP_URL_MESSAGE =
  'Enter a full link that starts with https:// or http:// and has no spaces.';
