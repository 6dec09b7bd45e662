import {listTextNodes, readStyle} from './elements.js';

const DIGITS_BY_ALIGNMENT = new Map([
  ['super', '⁰¹²³⁴⁵⁶⁷⁸⁹'],
  ['sub', '₀₁₂₃₄₅₆₇₈₉'],
]);

const ALIGNMENTS_BY_TAG = {sup: 'super', sub: 'sub'};

/** Markdown has no superscript or subscript, so 10⁹ would become 109. */
export const normalizeExponents = body => {
  for (const element of body.querySelectorAll('sup, sub, span')) {
    const digits = DIGITS_BY_ALIGNMENT.get(
      ALIGNMENTS_BY_TAG[element.localName] ??
        readStyle(element, 'vertical-align'),
    );
    if (digits) {
      for (const node of listTextNodes(element)) {
        node.data = node.data.replace(/\d/g, digit => digits[digit]);
      }
    }
  }
};
