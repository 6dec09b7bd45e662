import {readFile} from 'node:fs/promises';
import generateTypes, {astToString} from 'openapi-typescript';
import {parse} from 'yaml';
import {printSchemas} from './printSchemas.mjs';
import {writeGeneratedFile} from './writeGeneratedFile.mjs';

const ORIGIN = 'server/openapi.yaml by `npm run generate:api`';

const spec = parse(await readFile('server/openapi.yaml', 'utf8'));
const {schemas, parameters} = spec.components;
const summaryIdsParameter = spec.paths[
  '/newsletter-summaries'
].get.parameters.find(({name}) => name === 'ids');

await writeGeneratedFile(
  'src/constants/api.js',
  ORIGIN,
  `export const LANGUAGE_CODES = ${JSON.stringify(schemas.LanguageCode.enum)};
   export const NOTIFICATION_TOPICS = ${JSON.stringify(schemas.NotificationTopic.enum)};
   export const MEMBER_ID_PATTERN = /${schemas.MemberId.pattern}/;
   export const SUBDOMAIN_PATTERN = /${schemas.Subdomain.pattern}/;
   export const SEARCH_MIN_LENGTH = ${parameters.SearchQuery.schema.minLength};
   export const SEARCH_MAX_LENGTH = ${parameters.SearchQuery.schema.maxLength};
   export const MAX_PAGE_SIZE = ${parameters.Limit.schema.maximum};
   export const MAX_SUMMARY_COUNT = ${summaryIdsParameter.schema.maxItems};`,
);
await writeGeneratedFile(
  'src/services/api/schemas.js',
  ORIGIN,
  printSchemas(spec),
);
await writeGeneratedFile(
  'src/services/api/types.d.ts',
  ORIGIN,
  astToString(
    await generateTypes(spec, {rootTypes: true, rootTypesNoSchemaPrefix: true}),
  ),
);
