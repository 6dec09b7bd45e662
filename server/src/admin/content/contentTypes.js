import upperFirst from 'lodash-es/upperFirst.js';
import {z} from 'zod';
import {adviceType} from './types/advice.js';
import {eventType} from './types/event.js';
import {newsletterType} from './types/newsletter.js';
import {testimonialType} from './types/testimonial.js';

/**
 * A text that each language has.
 *
 * @typedef {object} VersionField
 * @property {string} name
 * @property {string} label
 * @property {'line' | 'text' | 'markdown'} format
 * @property {number} [maxLength] Of a line or a text.
 * @property {string} [requiredMessage] Present if a version is incomplete without it.
 * @property {boolean} [isExcludedFromSearch]
 * @property {boolean} [isBesidePrevious] It shares a row with the field before it.
 */

/**
 * A field that all languages share, as History shows it.
 *
 * @typedef {object} SharedField
 * @property {string} name
 * @property {string} label
 * @property {'text' | 'switch' | 'time' | 'languages' | 'images' | 'products'} format
 * @property {boolean} [isKeptOnRestore]
 */

/**
 * What distinguishes one kind of content. Everything else is shared. Its
 * templates are in views/content/<name>/.
 *
 * @typedef {object} ContentType
 * @property {string} name The value of `content_items.type`.
 * @property {object} section
 * @property {string} description Shown under the list's heading.
 * @property {boolean} canNotify
 * @property {boolean} [isErasable] It holds personal data, whose consent can be withdrawn.
 * @property {boolean} [hasLanguageFallback] Readers without a translation see it too.
 * @property {(shared: object, time: Date) => boolean} hasEnded
 * @property {(shared: object) => string | undefined} findProblem A note on a live item.
 * @property {(listItem: object, now: Date) => string} buildSubtitle
 * @property {object} repository Its editingRepository module, whose SQL reads the
 *   rows `item` and `original`.
 * @property {VersionField[]} versionFields The first one names the item.
 * @property {(fields: object) => {title: string, summary?: string, topic?: string}} summarizeFields
 * @property {SharedField[]} sharedFields
 * @property {(shared: object) => string[]} listMediaPaths
 * @property {(pool: object, plan: object) => Promise<object>} checkItem Returns the
 *   errors of `plan.item` by form field name.
 * @property {import('zod').ZodObject} schema The form's fields for its shared fields.
 * @property {(shared: object) => object} buildValues From shared fields to form values.
 * @property {(values: object) => object} buildSharedFields The reverse.
 * @property {(pool: object, values: object) => Promise<object>} loadReferences The
 *   media, products and suggestions that the form shows.
 * @property {(values: object, references: object) => object} buildPreview
 */

const PUBLICATION_FIELDS = [
  {name: 'originalLang', label: 'Original language', format: 'languages'},
  {name: 'publishAt', label: 'Publication time', format: 'time'},
  {name: 'timeZone', label: 'Time zone', format: 'text'},
  {name: 'notifyReaders', label: 'Notification', format: 'switch'},
].map(field => ({...field, isKeptOnRestore: true}));

/** @type {ContentType[]} */
export const CONTENT_TYPES = [
  newsletterType,
  testimonialType,
  eventType,
  adviceType,
].map(({sharedFields = [], ...contentType}) => ({
  subject: upperFirst(contentType.section.noun),
  sharedFields: [...sharedFields, ...PUBLICATION_FIELDS],
  hasEnded: () => false,
  findProblem: () => undefined,
  buildSubtitle: ({subtitle}) => subtitle,
  listMediaPaths: () => [],
  checkItem: async () => ({}),
  schema: z.object({}),
  buildValues: () => ({}),
  buildSharedFields: () => ({}),
  loadReferences: async () => ({}),
  buildPreview: () => ({}),
  ...contentType,
}));

export const getContentType = name =>
  CONTENT_TYPES.find(contentType => contentType.name === name);
