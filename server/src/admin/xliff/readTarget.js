import {Mark} from 'prosemirror-model';
import {schema} from '../../text/richText/schema.js';
import {splitIntoCodes} from './inlineCodes.js';

const INDENTATION = {type: 'indentation'};

// Tools may rewrite <g> as a pair of elements, and <x> as <ph>.
const PART_TYPES_BY_ELEMENT = {
  bx: 'open',
  bpt: 'open',
  ex: 'close',
  ept: 'close',
  x: 'placeholder',
  ph: 'placeholder',
};

/** A line break travels as a code, so one in the text belongs to the file's layout. */
const splitText = text =>
  text
    .split(/((?<![ \t])[ \t]*\n[ \t\n]*)/)
    .filter(Boolean)
    .map(part =>
      part.includes('\n') ? INDENTATION : {type: 'text', text: part},
    );

const listParts = element =>
  [...element.childNodes].flatMap(node => {
    if (
      node.nodeType === node.TEXT_NODE ||
      node.nodeType === node.CDATA_SECTION_NODE
    ) {
      return splitText(node.data);
    }
    if (
      node.nodeType !== node.ELEMENT_NODE ||
      node.getAttribute('mtype') === 'x-sdl-deleted'
    ) {
      return [];
    }
    const id = node.getAttribute('id');
    const pairId = node.getAttribute('rid') ?? id;
    if (node.localName === 'g') {
      return [
        {type: 'open', id, pairId},
        ...listParts(node),
        {type: 'close', pairId},
      ];
    }
    const type = PART_TYPES_BY_ELEMENT[node.localName];
    if (type) {
      return {type, id, pairId, ctype: node.getAttribute('ctype')};
    }
    return node.getAttribute('mtype') === 'seg'
      ? [INDENTATION, ...listParts(node)]
      : listParts(node);
  });

const needsSpace = (textBefore = '', textAfter) =>
  /[^\s([„¿¡]$/.test(textBefore) && /^[^\s.,;:!?)\]…]/.test(textAfter);

const createTextNode = (text, openCodes) =>
  schema.text(
    text,
    [...openCodes.values()].reduce(
      (marks, {mark}) => mark.addToSet(marks),
      Mark.none,
    ),
  );

/**
 * Reads a <target> as inline nodes, with the marks and nodes that its codes have
 * in `sourceNodes`. The text is kept whatever is wrong with the codes.
 * `brokenCodes` are missing, empty or never closed.
 */
export const readTarget = (target, sourceNodes) => {
  const codes = splitIntoCodes(sourceNodes).flatMap(part => part.code ?? []);
  const unusedCodes = new Set(codes);
  const openCodes = new Map();
  const nodes = [];
  let hasUnknownCode = false;
  let followsIndentation = false;

  for (const {type, text, id, pairId, ctype} of listParts(target)) {
    const code = id && codes.find(candidate => candidate.id === id);
    if (type === 'indentation') {
      followsIndentation = true;
    } else if (type === 'text') {
      const space =
        followsIndentation && needsSpace(nodes.at(-1)?.text, text) ? ' ' : '';
      nodes.push(createTextNode(space + text, openCodes));
      openCodes.forEach(openCode => unusedCodes.delete(openCode));
      followsIndentation = false;
    } else if (type === 'close') {
      openCodes.delete(pairId);
    } else if (type === 'open' && code?.mark) {
      openCodes.set(pairId, code);
    } else if (type === 'placeholder' && (code?.node || ctype === 'lb')) {
      nodes.push(code?.node ?? schema.node('line_break'));
      unusedCodes.delete(code);
    } else {
      hasUnknownCode = true;
    }
  }

  const missingImages = [...unusedCodes].filter(code => code.ctype === 'image');
  return {
    nodes: [...nodes, ...missingImages.map(code => code.node)],
    brokenCodes: [...unusedCodes, ...openCodes.values()],
    hasUnknownCode,
  };
};
