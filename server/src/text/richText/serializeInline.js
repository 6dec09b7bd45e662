import {isAllowedLink, markdownParser} from './dialect.js';
import {
  encodeAsEntity,
  escapeText,
  serializeCodeSpan,
  serializeMedia,
  serializeTarget,
} from './escaping.js';
import {schema} from './schema.js';

const {code, link} = schema.marks;

// Each mark has a character of its own, so that adjacent delimiters never merge.
const DELIMITERS = {em: '_', strong: '**', strikethrough: '~~'};

/** Links the URLs and email addresses of a text node, as the parser would. */
const linkUrls = node => {
  const isLinkable =
    node.isText && !link.isInSet(node.marks) && !code.isInSet(node.marks);
  const matches = (isLinkable && markdownParser.linkify.match(node.text)) || [];
  const nodes = [];
  let offset = 0;
  for (const {index, lastIndex, url} of matches) {
    const href = markdownParser.normalizeLink(url);
    if (isAllowedLink(href)) {
      if (index > offset) {
        nodes.push(node.cut(offset, index));
      }
      nodes.push(
        node
          .cut(index, lastIndex)
          .mark(link.create({href}).addToSet(node.marks)),
      );
      offset = lastIndex;
    }
  }
  return offset < node.nodeSize ? [...nodes, node.cut(offset)] : nodes;
};

/** Splits off outer spaces, because no delimiter may have one on its inner side. */
const listRuns = node => {
  const marks = code.removeFromSet(node.marks);
  if (node.type.name === 'line_break') {
    return {markdown: '\n', marks, isSpace: true};
  }
  if (node.type.name === 'image') {
    return {markdown: serializeMedia(node), marks};
  }
  const text = node.text.replace(/(?!\t)\p{Cc}/gu, ' ');
  if (code.isInSet(node.marks) && text.trim()) {
    return {markdown: serializeCodeSpan(text), marks};
  }
  const [, before, words = '', after] =
    /^([\p{Zs}\t]*)(.*[^\p{Zs}\t])?(.*)$/su.exec(text);
  return [
    {markdown: before, marks, isSpace: true},
    {markdown: escapeText(words, {isInLink: link.isInSet(marks)}), marks},
    {markdown: after, marks, isSpace: true},
  ].filter(run => run.markdown);
};

const buildOpening = ({type}) =>
  type === link
    ? {markdown: '['}
    : {markdown: DELIMITERS[type.name], isOpening: true};

const buildClosing = ({type, attrs}) =>
  type === link
    ? {markdown: `]${serializeTarget(attrs.href, attrs.title)}`}
    : {markdown: DELIMITERS[type.name], isClosing: true};

const findMarkEnd = (runs, startIndex, mark) => {
  let index = startIndex;
  while (index < runs.length && mark.isInSet(runs[index].marks)) {
    index++;
  }
  return index;
};

/** Inserts the delimiters of the runs' marks, properly nested. */
const insertDelimiters = runs => {
  const parts = [];
  const openMarks = [];
  let pendingSpace = '';
  for (const [index, run] of [...runs, {markdown: '', marks: []}].entries()) {
    while (!openMarks.every(mark => mark.isInSet(run.marks))) {
      parts.push(buildClosing(openMarks.pop()));
    }
    if (run.isSpace) {
      pendingSpace += run.markdown;
      continue;
    }
    const newMarks = run.marks
      .filter(mark => !mark.isInSet(openMarks))
      .sort(
        (a, b) => findMarkEnd(runs, index, b) - findMarkEnd(runs, index, a),
      );
    openMarks.push(...newMarks);
    parts.push({markdown: pendingSpace}, ...newMarks.map(buildOpening), run);
    pendingSpace = '';
  }
  return parts.filter(part => part.markdown);
};

// Any character but spaces and the punctuation that every parser version knows.
const LETTER = /[^\p{Zs}\t\n\p{P}$+<=>^`|~]|[\u{10000}-\u{10ffff}]/u;
const FIRST_LETTER = new RegExp(`^(?:${LETTER.source})`, 'u');
const LAST_LETTER = new RegExp(`(?:${LETTER.source})$`, 'u');

/**
 * Beside a letter, Markdown ignores "_", and any delimiter that has punctuation
 * on its inner side. Written as an entity, the letter counts as punctuation.
 */
const encodeAdjacentLetters = parts => {
  const encodeLetter = (part, pattern) => {
    if (part) {
      part.markdown = part.markdown.replace(pattern, encodeAsEntity);
    }
  };
  const needsPunctuation = (delimiter, innerCharacter) =>
    delimiter === '_' || !/[\p{L}\p{N}]/u.test(innerCharacter);

  // From the inside outward, as an entity may be the next delimiter's inner side.
  const entries = [...parts.entries()];
  for (const [index, {markdown, isOpening}] of entries.toReversed()) {
    if (isOpening && needsPunctuation(markdown, parts[index + 1].markdown[0])) {
      encodeLetter(parts[index - 1], LAST_LETTER);
    }
  }
  for (const [index, {markdown, isClosing}] of entries) {
    if (
      isClosing &&
      needsPunctuation(markdown, parts[index - 1].markdown.at(-1))
    ) {
      encodeLetter(parts[index + 1], FIRST_LETTER);
    }
  }
};

/** Writes the content of a paragraph or heading, with "\n" for each line break. */
export const serializeInline = block => {
  const parts = insertDelimiters(
    block.children.flatMap(linkUrls).flatMap(listRuns),
  );
  encodeAdjacentLetters(parts);
  return parts
    .map(({markdown}, index) =>
      // "![" would start an image.
      parts[index + 1]?.markdown === '['
        ? markdown.replace(/!$/, '\\!')
        : markdown,
    )
    .join('');
};
