import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import sharp from 'sharp';
import {saveMedia} from '../../src/resources/media/repository.js';
import {
  getText,
  listTexts,
  setUpSignedInBrowser,
} from '../support/backOffice.js';
import {
  buildImage,
  createMedia,
  createNewsletter,
  createProduct,
  createProfile,
  createTestimonial,
} from '../support/factories.js';
import {listMediaEntries} from '../support/mediaDirectory.js';
import {buildFileTypeBox, buildMp4} from '../support/mp4.js';
import {setUpTestServer} from '../support/testServer.js';

const photo = await buildImage({width: 800, height: 600})
  .withExif({IFD3: {GPSLatitude: '50/1 5/1 0/1'}})
  .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">GPSLatitude 50,5N</x:xmpmeta>')
  .jpeg()
  .toBuffer();

describe('the media library', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);
  const uploadMedia = (content, fileName) =>
    browser.uploadFile('/admin/media', {content, fileName});
  const listNames = async (query = '') =>
    listTexts(
      await browser.openPage(`/admin/media?${query}`),
      '.media-tile strong',
    );

  it('lists an upload under its own name', async () => {
    await uploadMedia(photo, 'Lípa v květu.jpg');

    assert.deepEqual(await listNames(), ['Lípa v květu.jpg']);
  });

  for (const rendition of ['path', 'thumbnailPath']) {
    it(`serves the ${rendition} of a photo without GPS data`, async () => {
      const {body: media} = await uploadMedia(photo);

      const {body} = await server.client.get(media[rendition]).expect(200);

      const {exif, xmp} = await sharp(body).metadata();
      assert.deepEqual([exif, xmp], [undefined, undefined]);
    });
  }

  it('answers a refused upload with the reason', async () => {
    const page = await uploadMedia(buildFileTypeBox('heic'), 'IMG_0042.jpg');

    assert.equal(page.status, 422);
    assert.match(
      getText(page, '[data-message]'),
      /HEIC photos are not supported/,
    );
  });

  it('keeps nothing of a refused upload', async () => {
    await uploadMedia(photo.subarray(0, -500));

    assert.deepEqual(await listMediaEntries(server), []);
  });

  for (const [query, expectedName] of [
    ['q=lipa', 'Lípa.jpg'],
    ['kind=video', 'Dusk.mp4'],
  ]) {
    it(`finds ${expectedName} with ${query}`, async () => {
      await uploadMedia(photo, 'Lípa.jpg');
      await uploadMedia(buildMp4(), 'Dusk.mp4');

      assert.deepEqual(await listNames(query), [expectedName]);
    });
  }

  it('deletes an unused file with its thumbnail', async () => {
    const {path} = await createMedia(server, {content: photo});

    await browser.submitForm(`/admin${path}/delete`);

    assert.deepEqual(
      [await listNames(), await listMediaEntries(server)],
      [[], []],
    );
  });

  it('keeps a thumbnail that another entry shares', async () => {
    const media = await createMedia(server, {content: photo});
    await saveMedia(
      server.pool,
      {...media, path: '/media/other.jpg'},
      server.clock.now(),
    );

    await browser.submitForm(`/admin${media.path}/delete`);

    assert.equal((await server.client.get(media.thumbnailPath)).status, 200);
  });

  it('names every use that keeps a file from being deleted', async () => {
    const {path} = await createMedia(server);
    await createNewsletter(server, {title: 'As cover', coverPath: path});
    await createNewsletter(server, {
      title: 'In a draft',
      bodyMarkdown: `![](${path})`,
      publishedAt: null,
    });
    await createProfile(server, {
      displayName: 'Anna',
      photoUrl: `https://tilia.example${path}`,
    });
    await createProduct(server, {name: 'Tea', imagePath: path});
    await createTestimonial(server, {text: 'Lovely', photoPaths: [path]});

    const page = await browser.submitForm(`/admin${path}/delete`);

    assert.deepEqual(listTexts(page, '.usage-list li'), [
      'Anna Member',
      'As cover Newsletter',
      'In a draft Newsletter',
      'Tea Product',
      'Lovely Testimonial',
    ]);
    await server.client.get(path).expect(200);
  });
});
