import {adviceType} from './types/advice.js';
import {eventType} from './types/event.js';
import {newsletterType} from './types/newsletter.js';
import {testimonialType} from './types/testimonial.js';

/**
 * What distinguishes one kind of content. The list, the publication states and
 * the language tabs are shared. Its templates are in views/content/<name>/.
 *
 * @typedef {object} ContentType
 * @property {string} name The value of `content_items.type`.
 * @property {object} section
 * @property {string} description Shown under the list's heading.
 * @property {boolean} canNotify
 * @property {import('zod').ZodObject} schema The fields that all languages share.
 * @property {import('zod').ZodObject} [versionSchema] The fields of one language.
 * @property {import('zod').ZodObject} [publishedVersionSchema] Its stricter form,
 *   for an item that is not a draft.
 * @property {Function} findItem
 * @property {Function} listItems
 * @property {Function} saveItem
 * @property {(item?: object) => object} buildValues From item fields to form values.
 * @property {(values: object) => object} buildItemFields The reverse.
 * @property {(pool: object, values: object) => Promise<object>} loadReferences The
 *   media, products and suggestions that the form shows or refers to.
 * @property {(values: object, references: object) => object} checkReferences
 *   Returns errors by field name.
 * @property {(values: object, references: object) => object} buildPreview
 */

/** @type {ContentType[]} */
export const CONTENT_TYPES = [
  newsletterType,
  testimonialType,
  eventType,
  adviceType,
].map(contentType => ({
  buildValues: () => ({}),
  buildItemFields: () => ({}),
  loadReferences: async () => ({}),
  checkReferences: () => ({}),
  buildPreview: () => ({}),
  publishedVersionSchema: contentType.versionSchema,
  ...contentType,
}));
