import {MarkdownParser} from 'prosemirror-markdown';
import {extractTokenText, markdownParser} from './dialect.js';
import {schema} from './schema.js';

const getMediaAttributes = token => ({
  src: token.attrGet('src'),
  caption: extractTokenText(token).replaceAll('\n', ' '),
});

const isFigure = (tokens, index) =>
  tokens[index - 1]?.type === 'paragraph_open' &&
  tokens[index].children.length === 1 &&
  tokens[index].children[0].type === 'image';

/** Turns a paragraph of one image into a figure, and gives each cell a paragraph. */
const adaptTokens = tokens =>
  tokens.flatMap((token, index) => {
    if (isFigure(tokens, index)) {
      return {type: 'figure', meta: getMediaAttributes(token.children[0])};
    }
    if (isFigure(tokens, index + 1) || isFigure(tokens, index - 1)) {
      return [];
    }
    return /^t[hd]_open/.test(tokens[index - 1]?.type)
      ? [{type: 'paragraph_open'}, token, {type: 'paragraph_close'}]
      : token;
  });

/** Sets the `meta` of list and item tokens to the attributes of their nodes. */
const describeLists = tokens => {
  const openLists = [];
  for (const token of tokens) {
    const list = openLists.at(-1);
    if (token.type.endsWith('_list_open')) {
      token.meta = {isTight: true};
      openLists.push({token, items: []});
    } else if (token.type === 'list_item_open') {
      list.items.push(token);
    } else if (
      token.type === 'paragraph_open' &&
      token.level === list?.token.level + 2
    ) {
      list.token.meta.isTight = token.hidden;
    } else if (token.type.endsWith('_list_close')) {
      const {items} = openLists.pop();
      // Only a list that counts from 1 is renumbered as it is edited. The
      // numbers of any other may be dates.
      const isCounting = items.every(
        ({info}, index) => !info || info === `${index + 1}`,
      );
      for (const item of items) {
        item.meta = {number: isCounting ? null : item.info};
      }
    }
  }
  return tokens;
};

const getMeta = token => token.meta;

const getCellAttributes = token => ({
  align: token.attrGet('style')?.replace('text-align:', '') ?? null,
});

const tokenizer = {
  parse: source => adaptTokens(describeLists(markdownParser.parse(source, {}))),
};

const parser = new MarkdownParser(schema, tokenizer, {
  paragraph: {block: 'paragraph'},
  heading: {block: 'heading', getAttrs: ({tag}) => ({level: Number(tag[1])})},
  blockquote: {block: 'blockquote'},
  bullet_list: {block: 'bullet_list', getAttrs: getMeta},
  ordered_list: {block: 'ordered_list', getAttrs: getMeta},
  list_item: {block: 'list_item', getAttrs: getMeta},
  table: {block: 'table'},
  thead: {ignore: true},
  tbody: {ignore: true},
  tr: {block: 'table_row'},
  th: {block: 'table_cell', getAttrs: getCellAttributes},
  td: {block: 'table_cell', getAttrs: getCellAttributes},
  figure: {node: 'figure', getAttrs: getMeta},
  image: {node: 'image', getAttrs: getMediaAttributes},
  hr: {node: 'divider'},
  code_block: {block: 'code_block'},
  fence: {block: 'code_block'},
  softbreak: {node: 'line_break'},
  hardbreak: {node: 'line_break'},
  link: {
    mark: 'link',
    getAttrs: token => ({
      href: token.attrGet('href'),
      title: token.attrGet('title'),
    }),
  },
  em: {mark: 'em'},
  strong: {mark: 'strong'},
  s: {mark: 'strikethrough'},
  code_inline: {mark: 'code'},
});

/** Parses Markdown into a ProseMirror document. */
export const parseDocument = source => parser.parse(source);
