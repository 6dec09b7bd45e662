import {extractNodeText, parseMarkdown} from '../../../utils/markdown';
import {splitNode} from './splitNode';

const WORDS_PER_MINUTE = 200;
const KEY_TEXT_LENGTH = 48;

export const isVideoUrl = url => url.endsWith('.mp4');

/** The `alt` attribute of an image node lacks escaped characters and code. */
export const describeMediaNode = node => ({
  url: node.attributes.src,
  caption: extractNodeText(node).trim(),
});

const findMediaNodes = nodes =>
  nodes.flatMap(node =>
    node.type === 'image' ? node : findMediaNodes(node.children),
  );

/**
 * A block's key is its first words and how often they have occurred, so a
 * correction elsewhere in the article does not change it.
 */
const buildBlocks = nodes => {
  const occurrenceCounts = new Map();
  return nodes.flatMap(splitNode).map(node => {
    const text = extractNodeText(node).trim().slice(0, KEY_TEXT_LENGTH);
    const occurrenceCount = (occurrenceCounts.get(text) ?? 0) + 1;
    occurrenceCounts.set(text, occurrenceCount);
    return {key: `${occurrenceCount} ${text}`, node};
  });
};

/**
 * Splits a newsletter's body into the blocks of the reader's list. Videos that
 * the body does not embed become its last blocks.
 *
 * @param {import('../../../services/api/types').Newsletter} newsletter
 */
export const parseArticleBody = ({bodyMarkdown, videoUrls}) => {
  const bodyNodes = parseMarkdown(bodyMarkdown);
  const media = findMediaNodes(bodyNodes).map(describeMediaNode);
  const trailingVideoNodes = videoUrls
    .filter(videoUrl => !media.some(({url}) => url === videoUrl))
    .flatMap(videoUrl => parseMarkdown(`![](<${videoUrl}>)`));
  const wordCount = bodyMarkdown.split(/\s+/).length;

  return {
    blocks: buildBlocks([...bodyNodes, ...trailingVideoNodes]),
    photos: media.filter(({url}) => !isVideoUrl(url)),
    readingMinutes: Math.ceil(wordCount / WORDS_PER_MINUTE),
  };
};
