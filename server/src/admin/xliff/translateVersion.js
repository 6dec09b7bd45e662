import truncate from 'lodash-es/truncate.js';
import {InvalidXliffError} from './parseXliff.js';
import {readTarget} from './readTarget.js';
import {getText, translateFields} from './units.js';

// A shorter text, such as a name or a heading, is often the same in two languages.
const MIN_SENTENCE_LENGTH = 40;

const describeUnit = ({field, nodes}) =>
  `${field.label}, “${truncate(getText(nodes).replaceAll('\n', ' '), {length: 50, separator: ' ', omission: '…'})}”`;

/** A `gap` keeps the language from becoming ready, and a `warning` does not. */
const translateUnit = (unit, target) => {
  const sourceText = getText(unit.nodes);
  const {
    nodes = [],
    brokenCodes,
    hasUnknownCode,
  } = target ? readTarget(target, unit.nodes) : {};
  const state = target?.getAttribute('state') ?? '';
  const isCopy = getText(nodes) === sourceText;

  if (
    !getText(nodes).trim() ||
    (isCopy && ['new', 'needs-translation'].includes(state))
  ) {
    // Tools skip a unit of numbers alone.
    const hasWords = /\p{L}/u.test(sourceText);
    return {
      nodes: unit.nodes,
      gap: hasWords && 'not translated, so it keeps the original text',
    };
  }
  if (brokenCodes.length > 0) {
    return {
      nodes,
      gap: `the tag for ${brokenCodes[0].description} is missing or broken. The text is kept`,
    };
  }
  if (hasUnknownCode) {
    return {
      nodes,
      gap: 'it has a tag that the original lacks. The text is kept',
    };
  }
  if (state.startsWith('needs-review')) {
    return {nodes, warning: 'the translator marked it for review'};
  }
  return {
    nodes,
    warning:
      isCopy &&
      sourceText.length >= MIN_SENTENCE_LENGTH &&
      'the same as the original',
  };
};

/**
 * Builds a language's fields from the original's and the targets of a file.
 *
 * @returns {{fields: Record<string, string>, gaps: string[], warnings: string[]}}
 */
export const translateVersion = (parsedFields, targetsById) => {
  const unknownIds = new Set(targetsById.keys());
  const gaps = [];
  const warnings = [];
  let isTranslated = false;

  const fields = translateFields(parsedFields, unit => {
    const {nodes, gap, warning} = translateUnit(unit, targetsById.get(unit.id));
    unknownIds.delete(unit.id);
    isTranslated ||= getText(nodes) !== getText(unit.nodes);
    if (gap) {
      gaps.push(`${describeUnit(unit)}: ${gap}.`);
    } else if (warning) {
      warnings.push(`${describeUnit(unit)}: ${warning}.`);
    }
    return nodes;
  });
  if (!isTranslated) {
    throw new InvalidXliffError('Nothing in this file is translated.');
  }
  for (const id of unknownIds) {
    warnings.push(`The unit “${id}” is not in the original, and is left out.`);
  }
  return {fields, gaps, warnings};
};
