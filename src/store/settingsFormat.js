import * as v from '@badrap/valita';
import {LANGUAGE_CODES} from '../constants/api';
import {PALETTES, READER_TYPE} from '../constants/tokens';
import {buildEnumSchema, buildSliceSchema} from './persistence/storageSchemas';

export const settingsFormat = {
  version: 1,
  schema: buildSliceSchema({
    langOverride: buildEnumSchema(LANGUAGE_CODES).nullable(),
    theme: buildEnumSchema(Object.keys(PALETTES)),
    fontSize: buildEnumSchema(Object.keys(READER_TYPE)),
    disclaimerSeen: v.boolean(),
  }),
};
