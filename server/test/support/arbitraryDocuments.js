import fc from 'fast-check';
import {schema} from '../../src/text/richText/schema.js';

const SYNTAX = [
  ...'*_~`\\[]()<>!#+-=|:&;."\'',
  ...[
    '**',
    '~~',
    '```',
    '---',
    '1.',
    '18. ',
    '1) ',
    '- ',
    '# ',
    '> ',
    '&copy;',
    '&#42;',
    '![',
    '](',
    '<b>',
  ],
];
const WORDS = [
  'a',
  'Tee',
  'мёд',
  'ύπνος',
  '7',
  '€',
  '„',
  '…',
  '🌿',
  'e\u0301',
  'fertig.Es',
];
const SPACES = [' ', '    ', '\t', '\u00a0'];

const text = fc
  .array(
    fc.oneof(
      fc.constantFrom(...SYNTAX),
      fc.constantFrom(...WORDS),
      fc.constantFrom(...SPACES),
      fc.string({unit: 'grapheme', minLength: 1, maxLength: 1}),
    ),
    {minLength: 1, maxLength: 4},
  )
  .map(parts => parts.join(''));

const trimmedText = text.map(value => value.trim()).filter(Boolean);

const link = fc
  .constantFrom(
    'https://example.com/a_(b)?c=1&copy;',
    'mailto:a@example.com',
    'tel:+420123',
  )
  .map(href => schema.mark('link', {href}));

const marks = fc
  .tuple(
    fc.subarray(['em', 'strong', 'strikethrough', 'code']),
    fc.oneof(fc.constant([]), fc.constant([]), fc.tuple(link)),
  )
  .map(([names, links]) => [...links, ...names.map(name => schema.mark(name))]);

const buildNode = (name, attributes, content = fc.constant([])) =>
  fc
    .tuple(fc.record(attributes), content)
    .map(([attrs, children]) => schema.node(name, attrs, children));

const buildArray = (arbitrary, maxLength) =>
  fc.array(arbitrary, {minLength: 1, maxLength});

const markedText = fc
  .tuple(text, fc.oneof(fc.constant([]), marks))
  .map(values => schema.text(...values));

const buildInlineContent = (...arbitraries) =>
  buildArray(
    fc.oneof({arbitrary: markedText, weight: 4}, ...arbitraries),
    6,
  ).filter(nodes => nodes.some(node => node.text?.trim()));

const media = {
  src: fc.constantFrom('/media/a.jpg', '/media/b.mp4'),
  caption: trimmedText,
};
const line = buildInlineContent(buildNode('image', media));
const lines = buildInlineContent(
  buildNode('line_break', {}),
  buildNode('image', media),
);

const cell = buildNode('table_cell', {}, buildNode('paragraph', {}, line));
const row = buildNode('table_row', {}, fc.tuple(cell, cell));

const {blocks} = fc.letrec(tie => {
  const buildList = (name, number) =>
    buildNode(
      name,
      {isTight: fc.boolean()},
      buildArray(buildNode('list_item', {number}, tie('blocks')), 3),
    );
  return {
    blocks: buildArray(tie('block'), 3),
    block: fc.oneof(
      {maxDepth: 3},
      {arbitrary: buildNode('paragraph', {}, lines), weight: 4},
      buildNode('heading', {level: fc.integer({min: 1, max: 6})}, line),
      buildNode('figure', media),
      buildNode('divider', {}),
      buildNode(
        'code_block',
        {},
        trimmedText.map(value => schema.text(value)),
      ),
      buildNode('table', {}, buildArray(row, 2)),
      buildNode('blockquote', {}, tie('blocks')),
      buildList('bullet_list', fc.constant(null)),
      buildList('ordered_list', fc.constantFrom(null, '1', '05', '18')),
    ),
  };
});

/** Any document that the editor can hold, with text full of Markdown's syntax. */
export const arbitraryDocument = buildNode('doc', {}, blocks);

const describeCharacters = block =>
  block.children
    .flatMap(node => {
      const formatting = JSON.stringify([node.marks, node.attrs]);
      const content = node.type.name === 'image' ? '\ufffc' : node.textContent;
      // The formatting of a space is invisible.
      return [...content].map(character =>
        /\s/.test(character) ? character : character + formatting,
      );
    })
    .join('')
    .replace(/^[ \t\n]+|[ \t\n]+$/g, '')
    .replace(/[ \t]*\n[ \t]*/g, '\n');

/** Describes what readers see of a node: indentation is not part of it. */
export const describeNode = node => {
  const {name} = node.type;
  if (node.inlineContent && name !== 'code_block') {
    return {name, level: node.attrs.level, text: describeCharacters(node)};
  }
  if (node.isLeaf || name === 'code_block') {
    return JSON.stringify(node);
  }
  let number = 0;
  return {
    name,
    children: node.children.map(child => {
      number = child.attrs.number ?? Number(number) + 1;
      return {number: `${number}`, content: describeNode(child)};
    }),
  };
};
