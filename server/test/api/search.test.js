import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {createNewsletter} from '../support/factories.js';
import {readCases} from '../support/readCases.js';
import {assertProblem, fetchFieldValues} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

const {matches, mismatches} = readCases('searchCases.json');

const buildSearchUrl = q =>
  `/newsletters?${new URLSearchParams({lang: 'en', q})}`;

describe('search', () => {
  const server = setUpTestServer();
  const searchTitles = query =>
    fetchFieldValues(server, buildSearchUrl(query), 'title');

  for (const {query, text} of matches) {
    it(`finds "${text}" for "${query}"`, async () => {
      await createNewsletter(server, {title: 'June', bodyMarkdown: text});

      assert.deepEqual(await searchTitles(query), ['June']);
    });
  }

  for (const {query, text} of mismatches) {
    it(`does not find "${text}" for "${query}"`, async () => {
      await createNewsletter(server, {title: 'June', bodyMarkdown: text});

      assert.deepEqual(await searchTitles(query), []);
    });
  }

  it('combines terms from the title and the body', async () => {
    await createNewsletter(server, {title: 'June', bodyMarkdown: 'Ladders'});

    assert.deepEqual(await searchTitles('ladders june'), ['June']);
  });

  it('rejects a query under 2 characters after normalization', async () => {
    const response = await server.client.get(buildSearchUrl("é-' "));

    assertProblem(response, {
      status: 400,
      code: 'invalid_request',
      detail: /at least 2/,
    });
  });

  it('counts an emoji as one character', async () => {
    const response = await server.client.get(buildSearchUrl('🌿?'));

    assertProblem(response, {
      status: 400,
      code: 'invalid_request',
      detail: /at least 2/,
    });
  });

  it('rejects a query over 100 characters', async () => {
    const response = await server.client.get(buildSearchUrl('a'.repeat(101)));

    assertProblem(response, {
      status: 400,
      code: 'invalid_request',
      detail: /100/,
    });
  });

  it('ignores a NUL character', async () => {
    await createNewsletter(server, {title: 'June'});

    assert.deepEqual(await searchTitles('ju\0ne'), ['June']);
  });
});
