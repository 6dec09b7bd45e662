import {buildImage, createMedia} from '../server/test/support/factories.js';
import {readSample} from '../server/test/support/mediaSamples.js';
import {publishArticle} from './support/articles.mjs';
import {expect, test} from './support/fixtures.mjs';
import {respondNever} from './support/routeHandlers.mjs';

const publishWithMedia = async (server, content) => {
  const media = await createMedia(server, {content});
  await publishArticle(server, {
    bodyMarkdown: `![Poster](${media.path})\n\nText below`,
  });
};

const openArticle = async app => {
  await app.launch();
  await app.openListItem(0);
};

const measureFrameRatio = async page => {
  const {width, height} = await page.getByTestId('media-frame').boundingBox();
  return width / height;
};

test.describe('a portrait photo', () => {
  test.beforeEach(async ({server}) => {
    await publishWithMedia(
      server,
      await buildImage({width: 1400, height: 2100}).jpeg().toBuffer(),
    );
  });

  test('has its proportions before it loads', async ({app, page}) => {
    await page.route('**/media/**', respondNever);

    await openArticle(app);

    expect(await measureFrameRatio(page)).toBeCloseTo(2 / 3);
  });

  test('loads at the width of a phone in the article', async ({app, page}) => {
    await openArticle(app);

    await expect(
      page.getByTestId('article-photo').locator('img'),
    ).toHaveJSProperty('naturalWidth', 1080);
  });

  test('loads at full size in the viewer', async ({app, page}) => {
    await openArticle(app);

    await app.pressButton('Enlarge photo Poster');

    await expect(
      page.getByTestId('full-size-photo').locator('img'),
    ).toHaveJSProperty('naturalWidth', 1400);
  });
});

test('an upright phone video has a portrait frame', async ({
  app,
  page,
  server,
}) => {
  await publishWithMedia(server, readSample('rotated-with-location.mov'));

  await openArticle(app);

  expect(await measureFrameRatio(page)).toBeLessThan(1);
});
