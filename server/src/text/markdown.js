import {
  createMarkdownParser,
  extractTokenText,
  isAllowedLink,
  isVideoPath,
} from './richText/dialect.js';
import {BodyLimitError, enforceLimits} from './richText/limits.js';

export {isVideoPath};

// Without limits: a stored body is shown whatever its size.
const markdown = createMarkdownParser();

export const {escapeHtml} = markdown.utils;

/** An image is an inline token, so <span> stands in for <figure> inside its <p>. */
export const renderFigure = (mediaHtml, captionHtml) =>
  `<span class="figure">${mediaHtml}<span class="caption">${captionHtml}</span></span>`;

export const renderMediaElement = target =>
  isVideoPath(target)
    ? `<video src="${escapeHtml(target)}" controls playsinline preload="metadata"></video>`
    : `<img src="${escapeHtml(target)}" alt="" loading="lazy">`;

const {rules} = markdown.renderer;

rules.image = (tokens, index, options, {mediaByPath}) => {
  const target = tokens[index].attrGet('src');
  return renderFigure(
    renderMediaElement(mediaByPath?.get(target)?.displayPath ?? target),
    escapeHtml(extractTokenText(tokens[index])),
  );
};

// `info` is the number that was written, which may be the day of a date.
rules.list_item_open = (tokens, index) =>
  tokens[index].info ? `<li value="${tokens[index].info}">` : '<li>';

// A column's alignment is a `style` attribute, which the Content-Security-Policy blocks.
rules.th_open = () => '<th>';
rules.td_open = () => '<td>';

export const parseMarkdown = source => markdown.parse(source, {});

export const renderTokens = tokens =>
  markdown.renderer.render(tokens, markdown.options, {});

/**
 * @param {string} source
 * @param {Map<string, {displayPath: string}>} [mediaByPath] Images with an entry use that rendition.
 */
export const renderMarkdown = (source, mediaByPath) =>
  markdown.render(source, {mediaByPath});

// The reader's parser leaves a forbidden link as text. This one finds every link.
const analyzingParser = createMarkdownParser().use(enforceLimits);
analyzingParser.validateLink = () => true;

const extractInlineText = token =>
  token.type === 'image'
    ? `\n${extractTokenText(token)}\n`
    : extractTokenText(token);

const analyzeTokens = tokens => {
  const blocks = tokens.filter(token => token.content);
  const inlineTokens = blocks.flatMap(token => token.children ?? []);
  const listAttribute = (type, name) => [
    ...new Set(
      inlineTokens
        .filter(token => token.type === type)
        .map(token => token.attrGet(name)),
    ),
  ];
  const links = listAttribute('link_open', 'href');
  const forbiddenLink = links.find(link => !isAllowedLink(link));
  return {
    text: blocks
      .map(token =>
        (token.children ?? [token]).map(extractInlineText).join('').trim(),
      )
      .join('\n'),
    mediaTargets: listAttribute('image', 'src'),
    links,
    error:
      forbiddenLink === undefined
        ? undefined
        : `The link “${forbiddenLink}” must be a full address that starts with https:// or http://, or a mailto: or tel: link.`,
  };
};

/**
 * Parses `source` once. `text` is what a reader sees, with a line per block;
 * `mediaTargets` and `links` are distinct. `error` tells the editor why the
 * body cannot be saved.
 *
 * @returns {{text: string, mediaTargets: string[], links: string[], error?: string}}
 */
export const analyzeMarkdown = source => {
  try {
    return analyzeTokens(analyzingParser.parse(source, {}));
  } catch (error) {
    if (!(error instanceof BodyLimitError)) {
      throw error;
    }
    return {text: '', mediaTargets: [], links: [], error: error.message};
  }
};
