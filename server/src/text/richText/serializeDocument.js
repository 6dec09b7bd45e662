// The serializer of prosemirror-markdown lets typed text turn into lists and
// entities, loses emphasis beside punctuation, and cannot write tables.
import {buildCodeDelimiter, escapeLine, serializeMedia} from './escaping.js';
import {serializeInline} from './serializeInline.js';

const DELIMITERS_BY_ALIGNMENT = {left: ':--', center: ':-:', right: '--:'};

// An edit keeps the nodes that it does not touch, so a keystroke writes one block.
const linesByBlock = new WeakMap();

const listLines = block => {
  if (!linesByBlock.has(block)) {
    const lines = serializeInline(block).split('\n').map(escapeLine);
    linesByBlock.set(
      block,
      lines.slice(lines.findIndex(Boolean), lines.findLastIndex(Boolean) + 1),
    );
  }
  return linesByBlock.get(block);
};

// An empty line would end the paragraph, and a backslash is a line break.
const serializeParagraph = block =>
  listLines(block)
    .map(line => line || '\\')
    .join('\n');

const serializeHeading = heading => {
  const {level} = heading.attrs;
  const lines = listLines(heading);
  // Only an underlined heading can have several lines.
  if (lines.length > 1 && level <= 2) {
    return `${serializeParagraph(heading)}\n${level === 1 ? '===' : '---'}`;
  }
  const text = lines.join(' ').replace(/(?<=[ \t])#+$/, '\\$&');
  return text && `${'#'.repeat(level)} ${text}`;
};

const serializeTable = table => {
  const [header, ...rows] = table.children.map(row =>
    row.children.map(cell =>
      listLines(cell.firstChild).join(' ').replaceAll('|', '\\|'),
    ),
  );
  const delimiterRow = table.firstChild.children.map(
    cell => DELIMITERS_BY_ALIGNMENT[cell.attrs.align] ?? '---',
  );
  return [header, delimiterRow, ...rows]
    .map(cells => `| ${cells.join(' | ')} |`)
    .join('\n');
};

const serializeItem = (item, marker, isTight) => {
  const content = serializeBlocks(item, isTight);
  // Markers alone on a line, as in "- - -", would be a divider.
  const separator = /^[-* ]+(\n|$)/.test(content) ? '\n' : ' ';
  const indentation = ' '.repeat(marker.length + 1);
  return (content ? marker + separator + content : marker).replace(
    /\n(?!\n)/g,
    `\n${indentation}`,
  );
};

const serializeList = ({children, attrs: {isTight}}, getMarker) =>
  children
    .map(item => serializeItem(item, getMarker(item), isTight))
    .join(isTight ? '\n' : '\n\n');

// A list that follows one of its type needs another marker to stay separate.
const BLOCK_SERIALIZERS = {
  paragraph: serializeParagraph,
  heading: serializeHeading,
  table: serializeTable,
  figure: serializeMedia,
  divider: () => '---',
  blockquote: quote => {
    const content = serializeBlocks(quote);
    return content && `> ${content.replaceAll('\n', '\n> ')}`;
  },
  code_block: ({textContent}) => {
    const fence = buildCodeDelimiter(textContent, 3);
    return textContent && `${fence}\n${textContent}\n${fence}`;
  },
  bullet_list: (list, isAlternate) =>
    serializeList(list, () => (isAlternate ? '*' : '-')),
  ordered_list: (list, isAlternate) => {
    let number = 0;
    return serializeList(list, item => {
      number = item.attrs.number ?? Number(number) + 1;
      return `${number}${isAlternate ? ')' : '.'}`;
    });
  },
};

const serializeBlocks = (parent, isTight = false) => {
  let markdown = '';
  let previous;
  for (const block of parent.children) {
    const {name} = block.type;
    const isAlternate = name === previous?.name && !previous.isAlternate;
    const blockMarkdown = BLOCK_SERIALIZERS[name](block, isAlternate);
    if (!blockMarkdown) {
      continue;
    }
    if (previous) {
      const canFollowDirectly =
        previous.name === 'paragraph' && /^(-|1\.|>) /.test(blockMarkdown);
      markdown += isTight && canFollowDirectly ? '\n' : '\n\n';
    }
    markdown += blockMarkdown;
    previous = {name, isAlternate};
  }
  return markdown;
};

/** Writes a ProseMirror document as Markdown. Empty paragraphs are dropped. */
export const serializeDocument = doc => serializeBlocks(doc);
