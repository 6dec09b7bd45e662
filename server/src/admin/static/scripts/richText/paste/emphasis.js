import {
  HEADINGS,
  listTextNodes,
  readStyle,
  unwrapElement,
  wrapNode,
} from './elements.js';

// `impliedBy` selects the blocks that the reader shows in that style anyway.
const EMPHASES = [
  {
    tags: ['strong', 'b'],
    property: 'font-weight',
    pattern: /bold|[6-9]00/,
    impliedBy: `${HEADINGS}, th`,
  },
  {
    tags: ['em', 'i'],
    property: 'font-style',
    pattern: /italic|oblique/,
    impliedBy: 'blockquote',
  },
  {
    tags: ['s', 'strike', 'del'],
    property: 'text-decoration(?:-line)?',
    pattern: /line-through/,
  },
];

/** The nearest element that sets the style decides, as in CSS. */
const hasEmphasis = (element, emphasis) => {
  if (!element) {
    return false;
  }
  const value = readStyle(element, emphasis.property);
  if (value && value !== 'inherit') {
    return emphasis.pattern.test(value);
  }
  return (
    emphasis.tags.includes(element.localName) ||
    hasEmphasis(element.parentElement, emphasis)
  );
};

/**
 * Expresses emphasis by tags alone. Google Docs uses styles for it, inside a
 * <b> whose style turns bold off.
 */
export const normalizeEmphasis = body => {
  const emphasisElements = body.querySelectorAll(
    EMPHASES.flatMap(({tags}) => tags).join(),
  );
  const textNodes = listTextNodes(body).filter(({data}) => /\S|^ $/.test(data));
  for (const node of textNodes) {
    const parent = node.parentElement;
    for (const emphasis of EMPHASES) {
      const isImplied =
        emphasis.impliedBy && parent.closest(emphasis.impliedBy);
      if (!isImplied && hasEmphasis(parent, emphasis)) {
        wrapNode(node, emphasis.tags[0]);
      }
    }
  }
  emphasisElements.forEach(unwrapElement);
};
