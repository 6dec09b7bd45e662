import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {load} from 'cheerio';
import {createMedia, createNewsletter} from '../support/factories.js';
import {fetchItems} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

describe('public article page', () => {
  const server = setUpTestServer({PUBLIC_URL: 'https://news.example'});
  const publishAndLoadPage = async fields => {
    await createNewsletter(server, fields);
    const [{id}] = await fetchItems(server, '/newsletters?lang=en');
    const response = await server.client.get(`/articles/${id}`).expect(200);
    return load(response.text);
  };

  it('has the title as text in its Open Graph tag', async () => {
    const $ = await publishAndLoadPage({title: 'Tea "and" <honey>'});

    assert.equal(
      $('[property="og:title"]').attr('content'),
      'Tea "and" <honey>',
    );
  });

  it('has the absolute URL of the cover in its Open Graph tag', async () => {
    const cover = await createMedia(server);

    const $ = await publishAndLoadPage({coverPath: cover.path});

    assert.equal(
      $('[property="og:image"]').attr('content'),
      `https://news.example${cover.path}`,
    );
  });

  it('renders the Markdown body', async () => {
    const $ = await publishAndLoadPage({bodyMarkdown: '## Picked by hand'});

    assert.equal($('article h2').text(), 'Picked by hand');
  });

  it('renders an image whose target is a video as a video', async () => {
    const $ = await publishAndLoadPage({bodyMarkdown: '![Dusk](/media/a.mp4)'});

    assert.equal($('video').attr('src'), '/media/a.mp4');
  });

  it('keeps raw HTML as text', async () => {
    const $ = await publishAndLoadPage({
      bodyMarkdown: '<script>alert(1)</script>',
    });

    assert.equal($('article p').last().text(), '<script>alert(1)</script>');
  });

  it('creates no link for a scheme other than http, https, mailto and tel', async () => {
    const $ = await publishAndLoadPage({
      bodyMarkdown: '[a](sms:123) [b](tel:123)',
    });

    assert.equal($('article a').text(), 'b');
  });

  it('answers an unknown id with a 404 page', async () => {
    const response = await server.client.get('/articles/unknown').expect(404);

    assert.equal(load(response.text)('h1').text(), 'No longer available');
  });
});
