import {Fragment} from 'prosemirror-model';
import {parseDocument} from '../../text/richText/parseDocument.js';
import {schema} from '../../text/richText/schema.js';
import {serializeDocument} from '../../text/richText/serializeDocument.js';

/**
 * A one-line field, or a paragraph, heading, cell or caption of a longer one.
 *
 * @typedef {object} Unit
 * @property {string} id Such as "title" or "bodyMarkdown.3".
 * @property {import('../content/contentTypes.js').VersionField} field
 * @property {'paragraph' | 'heading' | 'caption'} kind
 * @property {import('prosemirror-model').Node[]} nodes Its inline content.
 */

/** Returns the text of inline nodes, without the spaces around each line. */
export const getText = nodes =>
  nodes
    .map(node => node.textContent)
    .join('')
    .split('\n')
    .map(line => line.trim())
    .join('\n');

const parseLines = text =>
  text
    .split(/(\n)/)
    .filter(Boolean)
    .map(part =>
      part === '\n' ? schema.node('line_break') : schema.text(part),
    );

const parsePlainText = text =>
  schema.node(
    'doc',
    null,
    text
      .split(/\n\s*\n/)
      .map(paragraph => schema.node('paragraph', null, parseLines(paragraph))),
  );

const FORMATS = {
  line: {
    parse: parsePlainText,
    serialize: doc => getText([doc]).replaceAll('\n', ' '),
  },
  text: {
    parse: parsePlainText,
    serialize: doc =>
      doc.children.map(paragraph => getText(paragraph.children)).join('\n\n'),
  },
  markdown: {parse: parseDocument, serialize: serializeDocument},
};

/** Parses each field that has text, for listUnits and translateFields. */
export const parseFields = (versionFields, fields) =>
  versionFields
    .filter(({name}) => fields[name])
    .map(field => ({
      field,
      doc: FORMATS[field.format].parse(fields[field.name]),
    }));

const mapNode = (node, mapContent) => {
  const {type, attrs, marks} = node;
  const mapPlainText = (text, kind) =>
    getText(mapContent(parseLines(text), kind));
  if (attrs.caption?.trim()) {
    const caption = mapPlainText(attrs.caption, 'caption').replaceAll(
      '\n',
      ' ',
    );
    return type.create({...attrs, caption}, null, marks);
  }
  if (node.isLeaf) {
    return node;
  }
  const children = node.children.map(child => mapNode(child, mapContent));
  if (!node.isTextblock || !node.textContent.trim()) {
    return node.copy(Fragment.from(children));
  }
  return node.copy(
    Fragment.from(
      type.spec.code
        ? schema.text(mapPlainText(node.textContent, 'paragraph'))
        : mapContent(children, type.name),
    ),
  );
};

/** Returns the field's document, with the nodes that `mapUnit` returns for each Unit. */
const mapUnits = ({field, doc}, mapUnit) => {
  let unitCount = 0;
  return mapNode(doc, (nodes, kind) => {
    const id =
      field.format === 'line' ? field.name : `${field.name}.${++unitCount}`;
    return mapUnit({id, field, kind, nodes});
  });
};

/** @returns {Unit[]} */
export const listUnits = parsedFields => {
  const units = [];
  for (const parsedField of parsedFields) {
    mapUnits(parsedField, unit => {
      units.push(unit);
      return unit.nodes;
    });
  }
  return units;
};

/** Builds fields with the original's structure and media, and the text of `translateUnit`. */
export const translateFields = (parsedFields, translateUnit) =>
  Object.fromEntries(
    parsedFields.map(parsedField => {
      const {name, format} = parsedField.field;
      return [
        name,
        FORMATS[format].serialize(mapUnits(parsedField, translateUnit)).trim(),
      ];
    }),
  );
