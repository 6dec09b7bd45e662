import {MarkdownIt, parser} from 'react-native-markdown-display';
import {parseOversizedTable} from './parseOversizedTable';
import {isContactUrl, isWebUrl} from './urls';

// The library ends its text group at a hard break, which would cut off an
// emphasis that spans the break. In our dialect both kinds start a new line.
const softenHardBreaks = ({tokens}) => {
  for (const token of tokens.flatMap(({children}) => children ?? [])) {
    if (token.type === 'hardbreak') {
      token.type = 'softbreak';
    }
  }
};

// The server has a parser with the same settings. Both are tested against
// server/test/support/markdownCases.json.
const markdownParser = MarkdownIt({breaks: true, linkify: true});
markdownParser.linkify
  .set({fuzzyLink: false})
  .add('ftp:', null)
  .add('//', null);
markdownParser.validateLink = target =>
  isWebUrl(target) || isContactUrl(target) || target.startsWith('/media/');
markdownParser.block.ruler.before(
  'table',
  'oversized_table',
  parseOversizedTable,
);
markdownParser.core.ruler.push('soften_hard_breaks', softenHardBreaks);

/** Returns the top-level nodes that react-native-markdown-display renders. */
export const parseMarkdown = markdown =>
  parser(markdown, nodes => nodes, markdownParser);

export const extractNodeText = node => {
  const text =
    node.children.length > 0
      ? node.children.map(extractNodeText).join('')
      : node.content;
  return node.block || node.type === 'softbreak' ? ` ${text} ` : text;
};

/** Returns the text of `markdown` without its syntax and link targets. */
export const extractPlainText = markdown =>
  parseMarkdown(markdown).map(extractNodeText).join('');
