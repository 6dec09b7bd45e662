import * as v from '@badrap/valita';
import {
  newsletterSchema,
  newsletterSummarySchema,
} from '../../services/api/schemas';
import {
  migrateNewsletter,
  migrateNewsletterSummary,
} from '../persistence/contentMigrations';
import {
  buildArraySchema,
  buildEntityStateSchema,
  buildRecordSchema,
  buildSliceSchema,
} from '../persistence/storageSchemas';

const migrateSummaries = ({ids, entities}) => ({
  ids,
  entities: Object.fromEntries(
    Object.entries(entities).map(([id, entity]) => [
      id,
      {...entity, summary: migrateNewsletterSummary(entity?.summary)},
    ]),
  ),
});

export const savedFormat = {
  version: 2,
  migrations: {2: migrateSummaries},
  schema: buildEntityStateSchema(
    v.object({
      newsletterId: v.string(),
      savedAt: v.string(),
      summary: newsletterSummarySchema,
      isWithdrawn: v.boolean().optional(),
    }),
  ),
};

export const downloadsFormat = {
  version: 2,
  migrations: {2: migrateSummaries},
  schema: buildEntityStateSchema(
    v.object({
      newsletterId: v.string(),
      downloadedAt: v.string(),
      expiresAt: v.string(),
      summary: newsletterSummarySchema,
    }),
  ),
};

export const downloadFileFormat = {
  version: 2,
  migrations: {
    2: file => ({...file, newsletter: migrateNewsletter(file.newsletter)}),
  },
  schema: v.object({newsletter: newsletterSchema, bodySearchText: v.string()}),
};

export const openedFormat = {
  version: 1,
  schema: buildSliceSchema({openedAtById: buildRecordSchema(v.string())}),
};

const anchorSchema = v.object({
  blockKey: v.string(),
  blockIndex: v.number(),
  blockFraction: v.number(),
});

export const readingFormat = {
  version: 1,
  schema: buildSliceSchema({
    positions: buildArraySchema(
      v.object({
        summary: newsletterSummarySchema,
        anchor: anchorSchema.nullable(),
        progress: v.number(),
        readingMinutes: v.number(),
        isDismissed: v.boolean(),
      }),
    ),
  }),
};
