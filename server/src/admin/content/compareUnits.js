import {SHARED_UNIT} from '../../resources/contentItems/historyRepository.js';
import {listProducts} from '../../resources/products/repository.js';
import {renderDiff} from '../../text/diff.js';
import {formatLanguages, formatWithPattern} from '../formatters.js';

// Each gets the non-empty values of a shared field.
const FORMATTERS = {
  text: values => values.join('\n'),
  switch: ([isOn]) => (isOn ? 'On' : 'Off'),
  languages: langs => formatLanguages(langs, Infinity),
  images: paths => paths.map(path => `![](<${path}>)`).join('\n\n'),
  time: ([time], {timeZone}) =>
    time
      ? formatWithPattern(new Date(time), {timeZone}, 'd MMMM yyyy, HH:mm')
      : '',
  products: async (ids, {pool}) => {
    const products = await listProducts(pool);
    return ids
      .map(id => products.find(product => product.id === id))
      .map(product => product?.name ?? 'A deleted product')
      .join(', ');
  },
};

const READY_FIELD = {label: 'Status'};

const formatField = (pool, {unit, field, content}) => {
  if (!content) {
    return '';
  }
  if (unit === SHARED_UNIT) {
    const values = [content[field.name]].flat().filter(Boolean);
    return FORMATTERS[field.format](values, {pool, timeZone: content.timeZone});
  }
  if (field === READY_FIELD) {
    return content.isReady ? 'Ready' : 'In progress';
  }
  return content.fields[field.name];
};

/**
 * Compares two contents of a unit word by word. Either can be null.
 *
 * @returns {Promise<{label: string, isChanged: boolean, html: string}[]>} A row
 *   for each field that has a value.
 */
export const compareUnits = async (
  pool,
  {contentType, unit, before, after},
) => {
  const fields =
    unit === SHARED_UNIT
      ? contentType.sharedFields
      : [...contentType.versionFields, READY_FIELD];
  const rows = [];
  for (const field of fields) {
    const oldText = await formatField(pool, {unit, field, content: before});
    const newText = await formatField(pool, {unit, field, content: after});
    if (oldText || newText) {
      const isMarkdown = ['markdown', 'images'].includes(field.format);
      rows.push({
        label: field.label,
        isChanged: oldText !== newText,
        html: renderDiff(oldText, newText, {isMarkdown}),
      });
    }
  }
  return rows;
};
