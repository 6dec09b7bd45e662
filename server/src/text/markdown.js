import MarkdownIt from 'markdown-it';

const ALLOWED_TARGET_PATTERN = /^(https?:|mailto:|tel:|\/media\/)/i;

export const isVideoPath = target => target.endsWith('.mp4');

// `html` is off by default, so raw HTML stays text.
const markdown = new MarkdownIt({breaks: true, linkify: true});
markdown.validateLink = target => ALLOWED_TARGET_PATTERN.test(target);

const extractTokenText = token => {
  if (token.children) {
    const text = token.children.map(extractTokenText).join('');
    return ` ${text} `;
  }
  return token.type.endsWith('break') ? ' ' : token.content;
};

// An image is an inline token, so <span> stands in for <figure> inside its <p>.
markdown.renderer.rules.image = (tokens, index) => {
  const {escapeHtml} = markdown.utils;
  const target = tokens[index].attrGet('src');
  const caption = escapeHtml(extractTokenText(tokens[index]).trim());
  const element = isVideoPath(target)
    ? `<video src="${escapeHtml(target)}" controls playsinline preload="metadata"></video>`
    : `<img src="${escapeHtml(target)}" alt="" loading="lazy">`;
  return `<span class="figure">${element}<span class="caption">${caption}</span></span>`;
};

export const renderMarkdown = source => markdown.render(source);

/**
 * Returns the text that a reader of `source` sees, and the distinct targets of
 * its images and videos.
 *
 * @returns {{text: string, mediaTargets: string[]}}
 */
export const analyzeMarkdown = source => {
  const tokens = markdown.parse(source, {});
  const mediaTargets = tokens
    .flatMap(token => token.children ?? [])
    .filter(token => token.type === 'image')
    .map(token => token.attrGet('src'));
  return {
    text: tokens.map(extractTokenText).join(''),
    mediaTargets: [...new Set(mediaTargets)],
  };
};
