import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {
  buildImage,
  createMedia,
  createNewsletter,
  createProduct,
  createTestimonial,
} from '../support/factories.js';
import {readSample} from '../support/mediaSamples.js';
import {fetchItems} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

describe('the media fields of the API', () => {
  const server = setUpTestServer();
  const createPhoto = async size =>
    createMedia(server, {content: await buildImage(size).jpeg().toBuffer()});
  const fetchBodyMedia = async ({path}) => {
    await createNewsletter(server, {bodyMarkdown: `![](${path})`});
    const [{id}] = await fetchItems(server, '/newsletters?lang=en');
    return (await server.client.get(`/newsletters/${id}`)).body.media;
  };

  it('give a cover at display size', async () => {
    const {path, displayPath} = await createPhoto({width: 1600, height: 900});
    await createNewsletter(server, {coverPath: path});

    const [summary] = await fetchItems(server, '/newsletters?lang=en');

    assert.equal(summary.coverDisplayUrl, displayPath);
  });

  it('describe a photo of a body', async () => {
    const photo = await createPhoto({width: 1600, height: 900});

    assert.deepEqual(await fetchBodyMedia(photo), [
      {
        url: photo.path,
        displayUrl: photo.displayPath,
        width: 1600,
        height: 900,
      },
    ]);
  });

  it('describe a rotated video of a body as displayed', async () => {
    const video = await createMedia(server, {
      content: readSample('rotated-with-location.mov'),
    });

    assert.deepEqual(await fetchBodyMedia(video), [
      {url: video.path, displayUrl: video.path, width: 90, height: 160},
    ]);
  });

  it('give a testimonial’s photos at display size, in their order', async () => {
    const older = await createPhoto({width: 1200, height: 100});
    const newer = await createPhoto({width: 1200, height: 200});
    await createTestimonial(server, {photoPaths: [newer.path, older.path]});

    const [testimonial] = await fetchItems(server, '/testimonials?lang=en');

    assert.deepEqual(testimonial.photoDisplayUrls, [
      newer.displayPath,
      older.displayPath,
    ]);
  });

  it('give the geometry of a product’s image', async () => {
    const {path} = await createPhoto({width: 60, height: 40});
    await createProduct(server, {imagePath: path});

    const [product] = await fetchItems(server, '/products');

    assert.deepEqual(product.imageGeometry, {
      width: 60,
      height: 40,
      isOpaque: true,
      contentBox: {left: 0, top: 0, width: 60, height: 40},
    });
  });
});
