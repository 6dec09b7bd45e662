import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {parse} from 'yaml';

export const API_SPEC_PATH = fileURLToPath(
  new URL('../openapi.yaml', import.meta.url),
);

const {schemas, parameters} = parse(
  readFileSync(API_SPEC_PATH, 'utf8'),
).components;

export const LANGUAGE_CODES = schemas.LanguageCode.enum;
export const ID_PATTERN = new RegExp(schemas.Id.pattern);
export const MEMBER_ID_PATTERN = new RegExp(schemas.MemberId.pattern);
export const SUBDOMAIN_PATTERN = new RegExp(schemas.Subdomain.pattern);
export const SEARCH_MIN_LENGTH = parameters.SearchQuery.schema.minLength;
export const SEARCH_MAX_LENGTH = parameters.SearchQuery.schema.maxLength;
