import {readFile, writeFile} from 'node:fs/promises';
import generateTypes, {astToString} from 'openapi-typescript';
import {format, resolveConfig} from 'prettier';
import {parse} from 'yaml';
import {printSchemas} from './printSchemas.mjs';

const HEADER =
  '// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.';

const writeGeneratedFile = async (filepath, source) => {
  const options = {...(await resolveConfig(filepath)), filepath};
  await writeFile(filepath, await format(`${HEADER}\n\n${source}`, options));
};

const spec = parse(await readFile('server/openapi.yaml', 'utf8'));
const {schemas, parameters} = spec.components;

await writeGeneratedFile(
  'src/constants/api.js',
  `export const LANGUAGE_CODES = ${JSON.stringify(schemas.LanguageCode.enum)};
   export const NOTIFICATION_TOPICS = ${JSON.stringify(schemas.NotificationTopic.enum)};
   export const MEMBER_ID_PATTERN = /${schemas.MemberId.pattern}/;
   export const SUBDOMAIN_PATTERN = /${schemas.Subdomain.pattern}/;
   export const SEARCH_MIN_LENGTH = ${parameters.SearchQuery.schema.minLength};
   export const SEARCH_MAX_LENGTH = ${parameters.SearchQuery.schema.maxLength};`,
);
await writeGeneratedFile('src/services/api/schemas.js', printSchemas(spec));
await writeGeneratedFile(
  'src/services/api/types.d.ts',
  astToString(
    await generateTypes(spec, {rootTypes: true, rootTypesNoSchemaPrefix: true}),
  ),
);
