import sharp from 'sharp';
import {readPixel} from './support/cardImages.mjs';
import {performGesture} from './support/performGesture.mjs';
import {expect, test} from './support/studioFixtures.mjs';

const [RED, GREEN, BLUE] = ['#FE0000', '#00FF01', '#0000FE'];

// A centered crop shows the green stripe in the middle of the frame, between the others.
const STRIPES = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="600">
  <rect width="500" height="600" fill="${RED}" />
  <rect x="500" width="200" height="600" fill="${GREEN}" />
  <rect x="700" width="500" height="600" fill="${BLUE}" />
</svg>`;

// The photo of a square business card spans x 86 to 526.
const readPhotoPixel = (png, left) => readPixel(png, left, 400);

const getStageCenter = async page => {
  const stage = page.getByRole('img', {name: 'Your photo'});
  await stage.hover();
  const {x, y, width, height} = await stage.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
};

test.beforeEach(async ({app, page, studio}) => {
  await studio.open({type: 'business', memberId: 'TL48201'});
  await studio.openAdjustPhoto();
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressButton('Change photo');
  await (
    await fileChooser
  ).setFiles({
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: await sharp(Buffer.from(STRIPES)).png().toBuffer(),
  });
  await page.waitForFunction(() =>
    localStorage.studioDraft.includes('studio-photo'),
  );
});

test('a dragged photo is exported as it was placed, also after a restart', async ({
  app,
  page,
  studio,
}) => {
  const {x, y} = await getStageCenter(page);

  await performGesture(
    page,
    [0, 30, 90, 150].map(distance => [{x: x + distance, y}]),
  );
  await app.pressButton('Done');

  await page.waitForFunction(() =>
    localStorage.studioDraft.includes('centerX'),
  );
  await page.reload();
  await app.openTab('Studio');
  expect(await readPhotoPixel(await studio.exportCard(), 306)).toBe(RED);
});

test('a pinched photo is exported enlarged', async ({app, page, studio}) => {
  const {x, y} = await getStageCenter(page);

  await performGesture(
    page,
    [15, 25, 35, 70, 110, 150].map(distance => [
      {x: x - distance, y},
      {x: x + distance, y},
    ]),
  );
  await app.pressButton('Done');

  expect(await readPhotoPixel(await studio.exportCard(), 160)).toBe(GREEN);
});
