import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {
  buildImage,
  createMedia,
  createNewsletter,
} from '../support/factories.js';
import {assertProblem, fetchFieldValues} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

describe('topics', () => {
  const server = setUpTestServer();
  const fetchTopics = field =>
    fetchFieldValues(server, '/topics?lang=en', field);
  const fetchTitles = query =>
    fetchFieldValues(
      server,
      `/newsletters?${new URLSearchParams({lang: 'en', ...query})}`,
      'title',
    );
  const publishOn = (date, fields) =>
    createNewsletter(server, {publishedAt: new Date(date), ...fields});

  it('are listed by their newest newsletter', async () => {
    await publishOn('2027-03-01', {topic: 'Recipes'});
    await publishOn('2027-04-01', {topic: 'Garden'});
    await publishOn('2027-05-01', {topic: 'Recipes'});

    assert.deepEqual(await fetchTopics('topic'), ['Recipes', 'Garden']);
  });

  it('count only the newsletters that readers of the language see', async () => {
    await publishOn('2027-05-01', {topic: 'Garden'});
    await publishOn('2027-05-02', {topic: 'Garden'});
    await publishOn('2027-05-03', {topic: 'Garden', lang: 'de'});
    await publishOn('2027-05-04', {
      originalLang: 'de',
      versions: [{lang: 'de'}, {lang: 'en', topic: 'Garden', isReady: false}],
    });
    await publishOn('2028-01-01', {topic: 'Garden'});

    assert.deepEqual(await fetchTopics('articleCount'), [2]);
  });

  it('omit the empty topic', async () => {
    await createNewsletter(server, {topic: ''});

    assert.deepEqual(await fetchTopics('topic'), []);
  });

  it('have the thumbnail of their newest cover', async () => {
    const olderCover = await createMedia(server);
    const cover = await createMedia(server, {
      content: await buildImage({width: 90}).jpeg().toBuffer(),
    });
    await publishOn('2027-03-01', {topic: 'Tea', coverPath: olderCover.path});
    await publishOn('2027-04-01', {topic: 'Tea', coverPath: cover.path});
    await publishOn('2027-05-01', {topic: 'Tea', coverPath: null});

    assert.deepEqual(await fetchTopics('thumbnailUrl'), [cover.thumbnailPath]);
  });

  for (const topic of ['Tea & honey, 100%', 'Ύπνος', '[New] A+B/C?']) {
    it(`filter newsletters by "${topic}"`, async () => {
      await createNewsletter(server, {title: 'Match', topic});
      await createNewsletter(server, {title: 'Other', topic: 'Tea'});

      assert.deepEqual(await fetchTitles({topic}), ['Match']);
    });
  }

  it('filter a search', async () => {
    await createNewsletter(server, {title: 'Linden tea', topic: 'Recipes'});
    await createNewsletter(server, {title: 'Linden tree', topic: 'Garden'});
    await createNewsletter(server, {title: 'Lemonade', topic: 'Recipes'});

    assert.deepEqual(await fetchTitles({topic: 'Recipes', q: 'linden'}), [
      'Linden tea',
    ]);
  });

  it('reject a NUL character', async () => {
    const response = await server.client.get('/newsletters?lang=en&topic=a%00');

    assertProblem(response, {status: 400, code: 'invalid_request'});
  });
});
