import mapValues from 'lodash-es/mapValues.js';
import {z} from 'zod';

/**
 * What an editor typed and what is wrong with it, both by field name. The error
 * of a list entry has its index in the name, as in "linkUrls.0".
 *
 * @typedef {object} Form
 * @property {Record<string, string | string[]>} values
 * @property {Record<string, string>} errors
 */

/** PostgreSQL rejects NUL and lone surrogates, and browsers submit a line break as CRLF. */
export const normalizeInputText = text =>
  text.toWellFormed().replaceAll('\0', '').replace(/\r\n?/g, '\n').trim();

/**
 * Reads each field of `schema` from a request's body or query: a list of strings
 * for an array field, and one string for any other, whatever the request holds.
 */
export const readFormValues = (schema, source = {}) =>
  mapValues(schema.shape, (fieldSchema, name) => {
    const texts = [source[name]]
      .flat()
      .filter(value => typeof value === 'string')
      .map(normalizeInputText);
    return fieldSchema instanceof z.ZodArray ? texts : (texts[0] ?? '');
  });

/** @returns {Form} With the first error of each field. */
export const parseForm = (schema, source) => {
  const values = readFormValues(schema, source);
  const errors = {};
  for (const {path, message} of schema.safeParse(values).error?.issues ?? []) {
    errors[path.join('.')] ??= message;
  }
  return {values, errors};
};

export const hasErrors = errors => Object.values(errors).some(Boolean);
