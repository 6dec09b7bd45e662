import * as v from '@badrap/valita';
import {LANGUAGE_CODES} from '../../constants/api';
import {productSchema} from '../../services/api/schemas';
import {buildEnumSchema} from '../persistence/storageSchemas';
import {DRAFT_SCHEMAS_BY_FIELD} from './studioDraftFormat';

/**
 * @typedef {object} CardPhoto
 * @property {string} source The file name of a picked photo, or the profile's `photoUrl`.
 * @property {boolean} isPicked
 * @property {?object} crop The draft's `photoCrop`, when it belongs to this photo.
 */

/**
 * Everything that a card shows.
 *
 * @typedef {object} CardContent
 * @property {'invitation' | 'product' | 'business'} type
 * @property {'light' | 'dark'} style
 * @property {'square' | 'portrait'} format
 * @property {import('../../services/api/types').LanguageCode} lang
 * @property {string} message
 * @property {string} link
 * @property {'event' | 'product' | 'member' | 'catalog'} linkTarget
 * @property {?{id: string, name: string, photo: ?CardPhoto, phone: string, email: string}} member
 * @property {?import('../../services/api/types').Event} event
 * @property {import('../../services/api/types').Product[]} products
 */

/**
 * @typedef {object} KeptCard
 * @property {string} id Part of its file names.
 * @property {string} imageUri Not stored, since the iOS container path changes with each update.
 * @property {string} keptAt
 * @property {CardContent} card
 * @property {object} draft The draft that `card` was built from.
 * @property {boolean} hasMissingImages
 */

const {type, style, format, event, photoCrop} = DRAFT_SCHEMAS_BY_FIELD;

const memberSchema = v.object({
  id: v.string(),
  name: v.string(),
  photo: v
    .object({source: v.string(), isPicked: v.boolean(), crop: photoCrop})
    .nullable(),
  phone: v.string(),
  email: v.string(),
});

const cardSchema = v.object({
  type,
  style,
  format,
  lang: buildEnumSchema(LANGUAGE_CODES),
  message: v.string(),
  link: v.string(),
  linkTarget: buildEnumSchema(['event', 'product', 'member', 'catalog']),
  member: memberSchema.nullable(),
  event,
  products: v.array(productSchema),
});

export const keptCardFormat = {
  version: 2,
  schema: v.object({
    keptAt: v.string(),
    card: cardSchema,
    draft: v.object(DRAFT_SCHEMAS_BY_FIELD),
    hasMissingImages: v.boolean(),
  }),
};
