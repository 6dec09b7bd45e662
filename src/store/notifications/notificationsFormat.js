import * as v from '@badrap/valita';
import {NOTIFICATION_TOPICS} from '../../constants/api';
import {buildEnumSchema, buildSliceSchema} from '../persistence/storageSchemas';

const prefsSchema = v.object({
  consent: v.boolean(),
  topics: v.object(
    Object.fromEntries(NOTIFICATION_TOPICS.map(topic => [topic, v.boolean()])),
  ),
  quietEnabled: v.boolean(),
  quietStart: v.string(),
  quietEnd: v.string(),
});

/** It omits `syncFailureKind`, because each launch syncs again. */
export const notificationsFormat = {
  version: 1,
  schema: buildSliceSchema({
    isConsentAnswered: v.boolean(),
    osPermission: buildEnumSchema(['undetermined', 'granted', 'denied']),
    prefs: prefsSchema,
    deviceId: v.string().nullable(),
    confirmedPrefs: prefsSchema
      .extend({lang: v.string(), timeZone: v.string()})
      .nullable(),
  }),
};
