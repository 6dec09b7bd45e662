import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {
  createMedia,
  createNewsletter,
  unpublishItem,
} from '../support/factories.js';
import {
  assertProblem,
  fetchFieldValues,
  fetchItems,
} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

describe('newsletters', () => {
  const server = setUpTestServer();
  const fetchTitles = (lang = 'en') =>
    fetchFieldValues(server, `/newsletters?lang=${lang}`, 'title');
  const fetchFirstSummary = async () =>
    (await fetchItems(server, '/newsletters?lang=en'))[0];

  it('lists the version in the requested language', async () => {
    await createNewsletter(server, {
      versions: [
        {lang: 'en', title: 'Harvest'},
        {lang: 'de', title: 'Ernte'},
      ],
    });

    assert.deepEqual(await fetchTitles('de'), ['Ernte']);
  });

  it('lists the newest first', async () => {
    await createNewsletter(server, {
      title: 'May',
      publishedAt: new Date('2027-05-01'),
    });
    await createNewsletter(server, {
      title: 'June',
      publishedAt: new Date('2027-06-01'),
    });
    await createNewsletter(server, {
      title: 'April',
      publishedAt: new Date('2027-04-01'),
    });

    assert.deepEqual(await fetchTitles(), ['June', 'May', 'April']);
  });

  it('lists no draft', async () => {
    await createNewsletter(server, {publishedAt: null});

    assert.deepEqual(await fetchTitles(), []);
  });

  it('lists no scheduled item before its time', async () => {
    await createNewsletter(server, {
      publishedAt: new Date('2027-07-01T09:00:00Z'),
    });
    server.clock.setTime('2027-07-01T08:59:59Z');

    assert.deepEqual(await fetchTitles(), []);
  });

  it('lists a scheduled item from its time', async () => {
    await createNewsletter(server, {
      title: 'July',
      publishedAt: new Date('2027-07-01T09:00:00Z'),
    });
    server.clock.setTime('2027-07-01T09:00:00Z');

    assert.deepEqual(await fetchTitles(), ['July']);
  });

  it('omits bodies from the list', async () => {
    await createNewsletter(server, {bodyMarkdown: 'A long body'});

    assert.equal('bodyMarkdown' in (await fetchFirstSummary()), false);
  });

  it('gives the cover and its thumbnail as media paths', async () => {
    const cover = await createMedia(server);
    await createNewsletter(server, {coverPath: cover.path});

    const {coverUrl, thumbnailUrl} = await fetchFirstSummary();

    assert.equal(coverUrl, cover.path);
    assert.equal(thumbnailUrl, cover.thumbnailPath);
  });

  it('rejects an unsupported language', async () => {
    const response = await server.client.get('/newsletters?lang=ja');

    assertProblem(response, {
      status: 400,
      code: 'invalid_request',
      detail: /lang/,
    });
  });

  it('returns one newsletter with its body', async () => {
    await createNewsletter(server, {bodyMarkdown: '## Picked by hand'});
    const {id} = await fetchFirstSummary();

    const response = await server.client.get(`/newsletters/${id}`);

    assert.equal(response.body.bodyMarkdown, '## Picked by hand');
  });

  it('lists the videos of the body in videoUrls', async () => {
    await createNewsletter(server, {
      bodyMarkdown: '![](/media/a.jpg) ![](/media/b.mp4)',
    });
    const {id} = await fetchFirstSummary();

    const response = await server.client.get(`/newsletters/${id}`);

    assert.deepEqual(response.body.videoUrls, ['/media/b.mp4']);
  });

  it('responds with newsletter_not_found for a withdrawn newsletter', async () => {
    const item = await createNewsletter(server);
    const {id} = await fetchFirstSummary();
    await unpublishItem(server, item);

    const response = await server.client.get(`/newsletters/${id}`);

    assertProblem(response, {status: 404, code: 'newsletter_not_found'});
  });

  it('responds with newsletter_not_found for a malformed id', async () => {
    const response = await server.client.get(
      '/newsletters/99999999999999999999%00',
    );

    assertProblem(response, {status: 404, code: 'newsletter_not_found'});
  });

  it('keeps the id of a corrected version', async () => {
    const item = await createNewsletter(server, {title: 'Harvset'});
    const {id} = await fetchFirstSummary();
    await createNewsletter(server, {...item, title: 'Harvest'});

    const response = await server.client.get(`/newsletters/${id}`);

    assert.equal(response.body.title, 'Harvest');
  });
});
