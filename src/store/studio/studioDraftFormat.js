import * as v from '@badrap/valita';
import {
  buildArraySchema,
  buildEnumSchema,
  buildSliceSchema,
} from '../persistence/storageSchemas';

export const studioDraftFormat = {
  version: 1,
  schema: buildSliceSchema({
    type: buildEnumSchema(['invitation', 'product', 'business']),
    memberId: v.string(),
    subdomain: v.string(),
    isVerificationRequested: v.boolean(),
    photoFileName: v.string().nullable(),
    isProfilePhotoHidden: v.boolean(),
    message: v.string(),
    productIds: buildArraySchema(v.string()),
    style: buildEnumSchema(['light', 'dark']),
    format: buildEnumSchema(['square', 'portrait']),
  }),
};
