import assert from 'node:assert/strict';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import supertest from 'supertest';
import {API_SPEC} from '../../src/apiSpec.js';

const ajv = addFormats(new Ajv({strict: false})).addSchema(API_SPEC, 'openapi');

const findOperation = (method, url) => {
  const [path] = url.split('?');
  const route = Object.keys(API_SPEC.paths).find(template =>
    new RegExp(`^${template.replace(/{\w+}/g, '[^/]+')}$`).test(path),
  );
  return API_SPEC.paths[route]?.[method];
};

const resolveResponse = response =>
  API_SPEC.components.responses[response?.$ref?.split('/').at(-1)] ?? response;

const assertResponseMatches = (
  {operationId, responses},
  {status, type, body},
) => {
  const definition = resolveResponse(
    responses[status] ?? responses[`${Math.floor(status / 100)}XX`],
  );
  if (status === 304 || !definition.content) {
    return;
  }
  assert.ok(
    definition.content[type],
    `${operationId} does not define ${status} as ${type}.`,
  );
  const {schema} = definition.content[type];
  assert.ok(
    !schema || ajv.validate(`openapi${schema.$ref}`, body),
    `${operationId}: ${ajv.errorsText()}`,
  );
};

/** A supertest client that fails on an API response that violates openapi.yaml. */
export const createApiClient = app => {
  const createMethod = method => url => {
    const operation = findOperation(method, url);
    const request = supertest(app)[method](url);
    return operation
      ? request.expect(response => assertResponseMatches(operation, response))
      : request;
  };
  return Object.fromEntries(
    ['get', 'post', 'put', 'delete'].map(method => [
      method,
      createMethod(method),
    ]),
  );
};
