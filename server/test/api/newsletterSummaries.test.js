import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {describe, it} from 'node:test';
import {
  createMedia,
  createNewsletter,
  unpublishItem,
} from '../support/factories.js';
import {assertProblem, fetchFieldValues} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

describe('newsletter summaries', () => {
  const server = setUpTestServer();
  const fetchIds = (lang = 'en') =>
    fetchFieldValues(server, `/newsletters?lang=${lang}`, 'id');
  const fetchSummaries = (query, field = 'title') =>
    fetchFieldValues(server, `/newsletter-summaries?${query}`, field);

  it('are those of the requested versions, in any language', async () => {
    await createNewsletter(server, {
      versions: [
        {lang: 'en', title: 'Harvest'},
        {lang: 'de', title: 'Ernte'},
        {lang: 'fr', title: 'Récolte'},
      ],
    });
    const ids = [...(await fetchIds('en')), ...(await fetchIds('de'))];

    const titles = await fetchSummaries(`ids=${ids}`);

    assert.deepEqual(titles.toSorted(), ['Ernte', 'Harvest']);
  });

  it('omit a withdrawn newsletter', async () => {
    const item = await createNewsletter(server);
    const ids = await fetchIds();

    await unpublishItem(server, item);

    assert.deepEqual(await fetchSummaries(`ids=${ids}`), []);
  });

  it('omit a version that is back in progress', async () => {
    const {id} = await createNewsletter(server, {
      versions: [{lang: 'en'}, {lang: 'de'}],
    });
    const ids = await fetchIds('de');

    await createNewsletter(server, {
      id,
      versions: [{lang: 'en'}, {lang: 'de', isReady: false}],
    });

    assert.deepEqual(await fetchSummaries(`ids=${ids}`), []);
  });

  it('are searched in their bodies', async () => {
    await createNewsletter(server, {title: 'May', bodyMarkdown: 'Quince jam'});
    await createNewsletter(server, {title: 'June', bodyMarkdown: 'Linden tea'});
    const ids = await fetchIds();

    assert.deepEqual(await fetchSummaries(`ids=${ids}&q=quince`), ['May']);
  });

  for (const [change, buildFields] of [
    ['text', async () => ({bodyMarkdown: 'Corrected'})],
    ['cover', async () => ({coverPath: (await createMedia(server)).path})],
  ]) {
    it(`have the time of a change to the ${change} as updatedAt`, async () => {
      const publishedAt = server.clock.now();
      const {id} = await createNewsletter(server, {publishedAt});
      const ids = await fetchIds();
      server.clock.setTime('2027-06-09T08:00:00Z');

      await createNewsletter(server, {
        id,
        publishedAt,
        ...(await buildFields()),
      });

      assert.deepEqual(await fetchSummaries(`ids=${ids}`, 'updatedAt'), [
        '2027-06-09T08:00:00.000Z',
      ]);
    });
  }

  it('are limited to 50 IDs', async () => {
    const ids = Array.from({length: 51}, () => randomUUID());

    assertProblem(await server.client.get(`/newsletter-summaries?ids=${ids}`), {
      status: 400,
      code: 'invalid_request',
      detail: /50/,
    });
  });
});
