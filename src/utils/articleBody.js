import {MarkdownIt, parser} from 'react-native-markdown-display';
import {isContactUrl, isWebUrl} from './urls';

const WORDS_PER_MINUTE = 200;

// `html` is off by default, so raw HTML stays text.
export const markdownParser = MarkdownIt({linkify: true});
markdownParser.validateLink = target =>
  isWebUrl(target) || isContactUrl(target) || target.startsWith('/media/');

export const isVideoUrl = url => url.endsWith('.mp4');

const parseBlocks = markdown =>
  parser(markdown, nodes => nodes, markdownParser);

const findMediaNodes = nodes =>
  nodes.flatMap(node =>
    node.type === 'image' ? node : findMediaNodes(node.children),
  );

const extractNodeText = node => {
  const text =
    node.children.length > 0
      ? node.children.map(extractNodeText).join('')
      : node.content;
  return node.block || node.type === 'softbreak' ? ` ${text} ` : text;
};

/** Returns the text of `markdown` without its syntax and link targets. */
export const extractPlainText = markdown =>
  parseBlocks(markdown).map(extractNodeText).join('');

/**
 * Splits a newsletter's body into top-level Markdown nodes. Videos that the body
 * does not embed become its last blocks.
 *
 * @param {import('../services/api/types').Newsletter} newsletter
 */
export const parseArticleBody = ({bodyMarkdown, videoUrls}) => {
  const bodyBlocks = parseBlocks(bodyMarkdown);
  const media = findMediaNodes(bodyBlocks).map(({attributes}) => ({
    url: attributes.src,
    caption: attributes.alt,
  }));
  const trailingVideoBlocks = videoUrls
    .filter(videoUrl => !media.some(({url}) => url === videoUrl))
    .flatMap(videoUrl => parseBlocks(`![](<${videoUrl}>)`));
  const wordCount = bodyMarkdown.split(/\s+/).length;

  return {
    blocks: [...bodyBlocks, ...trailingVideoBlocks],
    photos: media.filter(({url}) => !isVideoUrl(url)),
    readingMinutes: Math.ceil(wordCount / WORDS_PER_MINUTE),
  };
};
