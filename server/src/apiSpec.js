import {readFileSync} from 'node:fs';
import {parse} from 'yaml';

export const API_SPEC = parse(
  readFileSync(new URL('../openapi.yaml', import.meta.url), 'utf8'),
);

const {schemas, parameters} = API_SPEC.components;

export const LANGUAGE_CODES = schemas.LanguageCode.enum;
export const ID_PATTERN = new RegExp(schemas.Id.pattern);
export const MEMBER_ID_PATTERN = new RegExp(schemas.MemberId.pattern);
export const SUBDOMAIN_PATTERN = new RegExp(schemas.Subdomain.pattern);
export const SEARCH_MIN_LENGTH = parameters.SearchQuery.schema.minLength;
export const SEARCH_MAX_LENGTH = parameters.SearchQuery.schema.maxLength;
