import {Schema} from 'prosemirror-model';
import {tableNodes} from 'prosemirror-tables';
import {isAllowedLink, markdownParser} from './dialect.js';

/** A node or mark that is written as the first of `tags`, and read from any. */
const mapToElement = (...tags) => ({
  parseDOM: tags.map(tag => ({tag})),
  toDOM: () => [tags[0], 0],
});

/** A photo or video. It has an `uploadId` in place of `src` until it is stored. */
const buildMediaSpec = tag => ({
  attrs: {
    src: {default: null},
    caption: {default: ''},
    uploadId: {default: null},
  },
  parseDOM: [
    {
      tag: `${tag}[data-media-path]`,
      getAttrs: element => ({
        src: element.dataset.mediaPath,
        caption: element.textContent,
      }),
    },
    {
      tag: `${tag}[data-upload-id]`,
      getAttrs: element => ({
        uploadId: element.dataset.uploadId,
        caption: element.textContent,
      }),
    },
  ],
  toDOM: ({attrs}) => [tag, {'data-media-path': attrs.src}, attrs.caption],
});

const buildListSpec = tag => ({
  group: 'block',
  content: 'list_item+',
  attrs: {isTight: {default: true}},
  ...mapToElement(tag),
});

// Markdown has no merged cells, and the first row is always the header.
const {table, table_row, table_cell} = tableNodes({
  tableGroup: 'block',
  cellContent: 'paragraph',
  cellAttributes: {align: {default: null}},
});

/**
 * Everything that the dialect can express. The toolbar offers no code,
 * strikethrough or images within a line, but stored bodies may hold them.
 */
export const schema = new Schema({
  nodes: {
    doc: {content: 'block+'},
    paragraph: {group: 'block', content: 'inline*', ...mapToElement('p')},
    heading: {
      group: 'block',
      content: 'inline*',
      defining: true,
      attrs: {level: {default: 2}},
      // The article's title is its only first-level heading.
      parseDOM: [1, 2, 3, 4, 5, 6].map(level => ({
        tag: `h${level}`,
        attrs: {level: Math.max(level, 2)},
      })),
      toDOM: ({attrs}) => [`h${attrs.level}`, 0],
    },
    blockquote: {
      group: 'block',
      content: 'block+',
      defining: true,
      ...mapToElement('blockquote'),
    },
    bullet_list: buildListSpec('ul'),
    ordered_list: buildListSpec('ol'),
    list_item: {
      content: 'block+',
      defining: true,
      // Without a written `number`, an item counts on from the one before it.
      attrs: {number: {default: null}},
      parseDOM: [
        {
          tag: 'li',
          getAttrs: element => ({
            number:
              /^\d{1,8}$/.exec(element.getAttribute('value'))?.[0] ?? null,
          }),
        },
      ],
      toDOM: ({attrs}) => ['li', {value: attrs.number}, 0],
    },
    table,
    table_row: {...table_row, content: 'table_cell*'},
    table_cell: {...table_cell, ...mapToElement('td', 'th')},
    figure: {group: 'block', ...buildMediaSpec('figure')},
    divider: {group: 'block', parseDOM: [{tag: 'hr'}], toDOM: () => ['hr']},
    code_block: {
      group: 'block',
      content: 'text*',
      marks: '',
      code: true,
      defining: true,
      ...mapToElement('pre'),
    },
    text: {group: 'inline'},
    image: {group: 'inline', inline: true, ...buildMediaSpec('span')},
    line_break: {
      group: 'inline',
      inline: true,
      selectable: false,
      leafText: () => '\n',
      parseDOM: [{tag: 'br'}],
      toDOM: () => ['br'],
    },
  },
  marks: {
    link: {
      attrs: {href: {}, title: {default: null}},
      inclusive: false,
      parseDOM: [
        {
          tag: 'a[href]',
          getAttrs: element => {
            const href = markdownParser.normalizeLink(
              element.getAttribute('href'),
            );
            return isAllowedLink(href) && {href};
          },
        },
      ],
      toDOM: ({attrs}) => ['a', {href: attrs.href, title: attrs.href}, 0],
    },
    em: mapToElement('em', 'i'),
    strong: mapToElement('strong', 'b'),
    strikethrough: mapToElement('s', 'strike', 'del'),
    code: {code: true, ...mapToElement('code')},
  },
});
