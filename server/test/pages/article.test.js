import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {load} from 'cheerio';
import {
  buildImage,
  createMedia,
  createNewsletter,
} from '../support/factories.js';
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
  const createLargePhoto = async () =>
    createMedia(server, {
      content: await buildImage({width: 2000, height: 200}).jpeg().toBuffer(),
    });

  it('has the title as text in its Open Graph tag', async () => {
    const $ = await publishAndLoadPage({title: 'Tea "and" <honey>'});

    assert.equal(
      $('[property="og:title"]').attr('content'),
      'Tea "and" <honey>',
    );
  });

  it("has the absolute URL of the cover's link preview in its Open Graph tag", async () => {
    const cover = await createLargePhoto();

    const $ = await publishAndLoadPage({coverPath: cover.path});

    assert.equal(
      $('[property="og:image"]').attr('content'),
      `https://news.example${cover.previewPath}`,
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

  it("shows a body's photo at about a phone's width", async () => {
    const photo = await createLargePhoto();

    const $ = await publishAndLoadPage({bodyMarkdown: `![](${photo.path})`});

    assert.equal($('article img').attr('src'), photo.displayPath);
  });

  it('has a link preview image without a cover', async () => {
    const $ = await publishAndLoadPage({coverPath: null});
    const {pathname} = new URL($('[property="og:image"]').attr('content'));

    assert.equal((await server.client.get(pathname)).type, 'image/jpeg');
  });

  it("has the date in the editors' time zone", async () => {
    const $ = await publishAndLoadPage({
      publishedAt: new Date('2027-06-01T00:30:00+02:00'),
      timeZone: 'Europe/Prague',
    });

    assert.equal($('.reader-meta').text().trim(), '1 June 2027');
  });
});
