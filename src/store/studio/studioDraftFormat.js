import * as v from '@badrap/valita';
import {LANGUAGE_CODES} from '../../constants/api';
import {eventSchema} from '../../services/api/schemas';
import {
  buildArraySchema,
  buildEnumSchema,
  buildSliceSchema,
} from '../persistence/storageSchemas';

export const DRAFT_SCHEMAS_BY_FIELD = {
  type: buildEnumSchema(['invitation', 'product', 'business']),
  memberId: v.string(),
  subdomain: v.string(),
  phone: v.string(),
  email: v.string(),
  foundMemberId: v.string().nullable(),
  isVerificationRequested: v.boolean(),
  isIdentityCollapsed: v.boolean(),
  photoFileName: v.string().nullable(),
  isProfilePhotoHidden: v.boolean(),
  photoCrop: v
    .object({
      // The file name or URL of the photo that was cropped.
      source: v.string(),
      aspectRatio: v.number(),
      zoom: v.number(),
      centerX: v.number(),
      centerY: v.number(),
    })
    .nullable(),
  messages: v.object({
    invitation: v.string(),
    product: v.string(),
    business: v.string(),
  }),
  productIds: buildArraySchema(v.string()),
  event: eventSchema.nullable(),
  isEventWithdrawn: v.boolean(),
  lang: buildEnumSchema(LANGUAGE_CODES).nullable(),
  style: buildEnumSchema(['light', 'dark']),
  format: buildEnumSchema(['square', 'portrait']),
};

export const studioDraftFormat = {
  version: 2,
  migrations: {
    2: ({message, ...draft}) => ({
      ...draft,
      messages: {
        invitation: '',
        product: '',
        business: '',
        [draft.type]: message,
      },
    }),
  },
  schema: buildSliceSchema(DRAFT_SCHEMAS_BY_FIELD),
};
