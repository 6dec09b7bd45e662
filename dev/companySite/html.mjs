import escape from 'lodash-es/escape.js';

const renderValue = value =>
  Array.isArray(value)
    ? value.map(renderValue).join('')
    : (value?.markup ?? escape(value));

/** A template tag that escapes each value, except the result of another template. */
export const html = (strings, ...values) => ({
  markup: String.raw({raw: strings}, ...values.map(renderValue)),
});
