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
import {getListKey, isPaged, MAX_STORED_ITEM_COUNT} from './listQuery';

const DIRECTORY = 'lists';

// Format version 1 has one list of events for every language.
const SHARED_EVENT_LIST = {resource: 'events'};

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

const getFileName = list => `${getListKey(list)}.json`;

const getFilePath = list => `${DIRECTORY}/${getFileName(list)}`;

const readItems = (fileStorage, list) =>
  readJsonFile(
    fileStorage,
    getFilePath(list),
    FORMATS_BY_RESOURCE[list.resource],
  );

const replacesSharedEventList = ({resource, lang}) =>
  resource === 'events' && Boolean(lang);

/** Resolves to null when `list` is not stored. */
export const readListFile = async (fileStorage, list) => {
  const items = await readItems(fileStorage, list);
  return !items && replacesSharedEventList(list)
    ? readItems(fileStorage, SHARED_EVENT_LIST)
    : items;
};

export const removeListFiles = async (fileStorage, lists) => {
  const fileNames = await fileStorage.listFileNames(DIRECTORY);
  await Promise.all(
    lists
      .filter(list => fileNames.includes(getFileName(list)))
      .map(list => fileStorage.removeFile(getFilePath(list))),
  );
};

export const writeListFile = async (fileStorage, list, items) => {
  await writeJsonFile(
    fileStorage,
    getFilePath(list),
    FORMATS_BY_RESOURCE[list.resource],
    isPaged(list) ? items.slice(0, MAX_STORED_ITEM_COUNT) : items,
  );
  if (replacesSharedEventList(list)) {
    await removeListFiles(fileStorage, [SHARED_EVENT_LIST]);
  }
};
