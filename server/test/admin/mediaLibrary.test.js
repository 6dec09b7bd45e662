import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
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
import {fetchMetadata} from '../support/images.js';
import {
  listMediaEntries,
  withFileSystemError,
} from '../support/mediaDirectory.js';
import {readSample} from '../support/mediaSamples.js';
import {setUpTestServer} from '../support/testServer.js';

const photo = await buildImage({width: 1200, height: 900})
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

  for (const rendition of ['path', 'displayPath', 'thumbnailPath']) {
    it(`serves the ${rendition} of a photo without GPS data`, async () => {
      const {body: media} = await uploadMedia(photo);

      const {exif, xmp} = await fetchMetadata(server, media[rendition]);
      assert.equal(exif, undefined);
      assert.equal(xmp, undefined);
    });
  }

  it('responds to a rejected upload with the reason', async () => {
    const page = await uploadMedia(readSample('vp9.mp4'));

    assert.equal(page.status, 422);
    assert.match(getText(page, '[data-message]'), /Export it as MP4/);
  });

  it('keeps nothing of a rejected upload', async () => {
    await uploadMedia(photo.subarray(0, -500));

    assert.deepEqual(await listMediaEntries(server), []);
  });

  for (const [query, expectedName] of [
    ['q=lipa', 'Lípa.jpg'],
    ['kind=video', 'Dusk.mp4'],
  ]) {
    it(`finds ${expectedName} with ${query}`, async () => {
      await uploadMedia(photo, 'Lípa.jpg');
      await uploadMedia(readSample('fragmented.mp4'), 'Dusk.mp4');

      assert.deepEqual(await listNames(query), [expectedName]);
    });
  }

  it('logs why a damaged file could not be decoded', async () => {
    await uploadMedia(photo.subarray(0, -500));

    const entry = server.logEntries.find(
      ({msg}) => msg === 'upload not stored',
    );
    assert.match(entry.reason, /premature end/i);
  });

  for (const [code, state] of [
    ['EROFS', 'read-only'],
    ['ENOSPC', 'full'],
  ]) {
    it(`names a ${state} media directory as the cause of a failed upload`, async () => {
      const page = await withFileSystemError(
        {functionName: 'mkdtemp', code},
        () => uploadMedia(photo),
      );

      assert.match(
        getText(page, '[data-message]'),
        new RegExp(`media directory is ${state}`),
      );
    });
  }

  it('deletes an unused file with all its renditions', async () => {
    const {path} = await createMedia(server, {content: photo});

    await browser.submitForm(`/admin${path}/delete`);

    assert.deepEqual(await listNames(), []);
    assert.deepEqual(await listMediaEntries(server), []);
  });

  describe('on a read-only directory', () => {
    const deleteFile = ({path}) =>
      withFileSystemError({functionName: 'rm', code: 'EROFS'}, () =>
        browser.submitForm(`/admin${path}/delete`),
      );

    it('names the cause of a failed deletion', async () => {
      const page = await deleteFile(await createMedia(server));

      assert.match(getText(page, '[data-message]'), /is read-only/);
    });

    it('keeps listing a file that it could not delete', async () => {
      await deleteFile(await createMedia(server, {originalName: 'Anna.jpg'}));

      assert.deepEqual(await listNames(), ['Anna.jpg']);
    });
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
