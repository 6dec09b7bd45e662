import {markChanges, splitSegments} from './compareWords.js';
import {
  escapeHtml,
  parseMarkdown,
  renderFigure,
  renderMediaElement,
  renderTokens,
} from './markdown.js';
import {extractTokenText} from './richText/dialect.js';

/** A word inside a link also changes when the link's target does. */
const buildSegments = (text, linkUrl = '') =>
  splitSegments(text).map(segment => ({
    key: /^[^\S\n]/.test(segment) ? '' : segment + linkUrl,
    html: segment === '\n' ? '<br>' : escapeHtml(segment),
  }));

const renderRemoved = (segments = []) => {
  const html = segments
    .map(segment => (segment.isBlockEnd ? '<br>' : segment.html))
    .join('')
    .replace(/^<br>|<br>$/g, '');
  return html.replaceAll('<br>', '').trim() && `<del>${html}</del>`;
};

const DIFF_STYLE = {addedTag: 'ins', hidesReplacedText: false};
const HIGHLIGHT_STYLE = {addedTag: 'mark', hidesReplacedText: true};

const renderSegments = (segments, style) =>
  segments
    .map(({html, isAdded, removedBefore}) => {
      const removed =
        isAdded && style.hidesReplacedText ? '' : renderRemoved(removedBefore);
      const current =
        isAdded && html
          ? `<${style.addedTag}>${html}</${style.addedTag}>`
          : html;
      if (!removed) {
        return current;
      }
      return /^[\p{L}\p{N}]/u.test(html)
        ? `${removed} ${current}`
        : ` ${removed}${current}`;
    })
    .join('')
    .replaceAll(`</${style.addedTag}><${style.addedTag}>`, '');

const renderTextChanges = (before, after, style) => {
  const segments = buildSegments(after);
  const removedBefore = markChanges(
    [{key: before, listSegments: () => buildSegments(before)}],
    [{key: after, listSegments: () => segments}],
  );
  return renderSegments([...segments, {html: '', removedBefore}], style);
};

/** Stores segments as the `meta` of the tokens that they come from, and returns all. */
const attachSegments = blockToken => {
  const tokens = blockToken.children ?? [blockToken];
  let linkUrl;
  for (const token of tokens) {
    if (token.tag === 'a') {
      linkUrl = token.attrGet('href') ?? '';
    }
    token.meta = buildSegments(extractTokenText(token), linkUrl);
    if (token.type === 'image') {
      const target = token.attrGet('src');
      token.meta.unshift({key: target, html: renderMediaElement(target)});
    }
  }
  const lastTextToken = tokens.findLast(token => token.meta.length > 0);
  lastTextToken?.meta.push({key: '\n', html: '', isBlockEnd: true});
  return tokens.flatMap(token => token.meta);
};

const listBlocks = tokens =>
  tokens.flatMap((token, index) =>
    token.content
      ? {key: token.content, index, listSegments: () => attachSegments(token)}
      : [],
  );

const createHtmlToken = content => ({type: 'html_inline', content});

/** Replaces a token that has segments with their HTML. */
const applySegments = (token, style) => {
  if (token.type === 'inline') {
    const children = token.children.map(child => applySegments(child, style));
    return {...token, children};
  }
  if (!token.meta?.length) {
    return token;
  }
  if (token.type === 'image') {
    const [media, ...caption] = token.meta;
    return createHtmlToken(
      renderFigure(
        renderSegments([media], style),
        renderSegments(caption, style),
      ),
    );
  }
  const html = renderSegments(token.meta, style);
  return createHtmlToken(token.block ? `<pre>${html}</pre>` : html);
};

// The elements that may stand before one with this tag.
const SIBLING_TAGS = {
  li: ['li'],
  th: ['th'],
  td: ['td'],
  tr: ['tr', 'td'],
  tbody: ['tr', 'td'],
};

/** Inserts removed blocks before the elements that open at `blockIndex`. */
const insertRemovedBlocks = (tokens, blockIndex, html) => {
  let index = blockIndex;
  while (tokens[index - 1]?.nesting === 1) {
    index--;
  }
  const tags = SIBLING_TAGS[tokens[index]?.tag] ?? ['p'];
  const element = tags.reduceRight(
    (content, tag) => `<${tag}>${content}</${tag}>`,
    html,
  );
  tokens.splice(index, 0, createHtmlToken(element));
};

const renderMarkdownChanges = (before, after, style) => {
  const tokens = parseMarkdown(after);
  const blocks = listBlocks(tokens);
  const removedAtEnd = markChanges(listBlocks(parseMarkdown(before)), blocks);
  blocks.push({index: tokens.length, removedBefore: removedAtEnd});

  const markedTokens = tokens.map(token => applySegments(token, style));
  for (const {index, removedBefore} of blocks.reverse()) {
    const html = renderRemoved(removedBefore);
    if (html) {
      insertRemovedBlocks(markedTokens, index, html);
    }
  }
  return renderTokens(markedTokens);
};

const createRenderer =
  style =>
  (before, after, {isMarkdown = false} = {}) =>
    isMarkdown
      ? renderMarkdownChanges(before, after, style)
      : renderTextChanges(before, after, style);

/** Renders `after` as HTML, with added words in <ins> and removed ones in <del>. */
export const renderDiff = createRenderer(DIFF_STYLE);

/** Renders `after` as HTML, with added words in <mark>. Removed ones are in <del> unless replaced. */
export const renderHighlights = createRenderer(HIGHLIGHT_STYLE);
