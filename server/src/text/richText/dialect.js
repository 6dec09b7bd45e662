// The modules of this directory run on the server and in the back office's editor.
import MarkdownIt from 'markdown-it';

const LINK_PATTERN = /^(https?:\/\/[^/]|mailto:.|tel:.)/i;
const TARGET_PATTERN = /^(https?:\/\/|mailto:|tel:|\/media\/)/i;

export const isVideoPath = target => target.endsWith('.mp4');

/** @param {string} url As `normalizeLink` returns it. */
export const isAllowedLink = url => LINK_PATTERN.test(url) && URL.canParse(url);

/**
 * The app has a parser with the same settings. Both are tested against
 * test/support/markdownCases.json.
 */
export const createMarkdownParser = () => {
  // `html` is off by default, so raw HTML stays text.
  const parser = new MarkdownIt({breaks: true, linkify: true});
  parser.linkify.set({fuzzyLink: false}).add('ftp:', null).add('//', null);
  parser.validateLink = target => TARGET_PATTERN.test(target);
  return parser;
};

export const markdownParser = createMarkdownParser();

/** Returns the text of a token without its syntax and link targets. */
export const extractTokenText = token => {
  if (token.children) {
    return token.children.map(extractTokenText).join('');
  }
  return token.type.endsWith('break') ? '\n' : token.content;
};
