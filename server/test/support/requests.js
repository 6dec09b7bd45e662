import assert from 'node:assert/strict';

/** Requests the list at `url`, expects 200 and returns its items. */
export const fetchItems = async (server, url) => {
  const response = await server.client.get(url).expect(200);
  return response.body.items;
};

/** Returns `field` of each item of the list at `url`. */
export const fetchFieldValues = async (server, url, field) => {
  const items = await fetchItems(server, url);
  return items.map(item => item[field]);
};

export const assertProblem = (response, {status, code, detail = /./}) => {
  assert.equal(response.type, 'application/problem+json');
  assert.equal(response.status, status);
  assert.equal(response.body.code, code);
  assert.match(response.body.detail, detail);
};
