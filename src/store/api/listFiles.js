import * as v from '@badrap/valita';
import identity from 'lodash-es/identity';
import {
  adviceEntrySchema,
  eventSchema,
  newsletterSummarySchema,
  productSchema,
  testimonialSchema,
  topicSchema,
} from '../../services/api/schemas';
import {
  migrateEvent,
  migrateNewsletterSummary,
  migrateProduct,
  migrateTestimonial,
} from '../persistence/contentMigrations';
import {readJsonFile, writeJsonFile} from '../persistence/jsonFiles';
import {buildArraySchema} from '../persistence/storageSchemas';

const MAX_STORED_ITEM_COUNT = 200;

const buildListFormat = (itemSchema, migrateItem = identity) => ({
  version: 2,
  migrations: {2: items => items.map(migrateItem)},
  schema: buildArraySchema(itemSchema),
});

const FORMATS_BY_RESOURCE = {
  newsletters: buildListFormat(
    newsletterSummarySchema,
    migrateNewsletterSummary,
  ),
  testimonials: buildListFormat(testimonialSchema, migrateTestimonial),
  advice: buildListFormat(adviceEntrySchema),
  products: buildListFormat(productSchema, migrateProduct),
  events: buildListFormat(eventSchema, migrateEvent),
  topics: buildListFormat(topicSchema),
  'claim-terms': buildListFormat(v.string()),
};

export const getListKey = ({resource, lang}) =>
  lang ? `${resource}.${lang}` : resource;

const getFilePath = list => `lists/${getListKey(list)}.json`;

export const readListFile = (fileStorage, list) =>
  readJsonFile(
    fileStorage,
    getFilePath(list),
    FORMATS_BY_RESOURCE[list.resource],
  );

export const writeListFile = (fileStorage, list, items) =>
  writeJsonFile(
    fileStorage,
    getFilePath(list),
    FORMATS_BY_RESOURCE[list.resource],
    items.slice(0, MAX_STORED_ITEM_COUNT),
  );
