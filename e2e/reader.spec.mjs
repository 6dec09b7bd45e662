import {scrollArticle} from './support/articles.mjs';
import {expect, test} from './support/fixtures.mjs';
import {performGesture} from './support/performGesture.mjs';

const ARTICLE_TITLE = 'Ten days in June';
const ARTICLE_TEXT = 'You notice the scent first';
const DAY_MS = 86_400_000;

// The progress of a gesture in each of its frames, from 0 to 1.
const PROGRESS_STEPS = Array.from({length: 11}, (_, index) => index / 10);

test.beforeEach(async ({app}) => {
  await app.launch();
  await app.pressRow(ARTICLE_TITLE);
});

test.describe('a downloaded article in airplane mode', () => {
  test.beforeEach(async ({app}) => {
    await app.pressButton('Download');
    await app.getText('Read it offline until').waitFor();
    await app.goBack();
    await app.setAirplaneMode(true);
  });

  test('opens its text with image placeholders', async ({app}) => {
    await app.pressRow(ARTICLE_TITLE);

    await expect(app.getText(ARTICLE_TEXT)).toBeVisible();
    await expect(
      app.getText('Connect to see this photo').first(),
    ).toBeVisible();
  });

  test('shows "Connect to read" 31 days later', async ({app, page}) => {
    await page.clock.setSystemTime(Date.now() + 31 * DAY_MS);

    await app.pressRow(ARTICLE_TITLE);

    await expect(app.getText('Connect to read')).toBeVisible();
  });
});

test('a saved article opens in airplane mode', async ({app}) => {
  await app.pressButton('Save for later');
  await app.getText('Read it offline until').waitFor();
  await app.goBack();
  await app.setAirplaneMode(true);

  await app.pressRow(ARTICLE_TITLE);

  await expect(app.getText(ARTICLE_TEXT)).toBeVisible();
});

test('Read next opens another article', async ({app, page}) => {
  await scrollArticle({app, page}, 1);

  await app.pressRow('The slow art');

  await expect(page.getByRole('heading', {name: 'The slow art'})).toBeVisible();
});

test('Undo restores a deleted download', async ({app}) => {
  await app.pressButton('Download');
  await app.goBack();
  await app.openMoreEntry('Downloaded articles');
  await app.pressRow(`Delete “${ARTICLE_TITLE}`);

  await app.pressButton('Undo');

  await expect(app.getText(ARTICLE_TITLE)).toBeVisible();
});

test.describe('after two presses on "Aa"', () => {
  test.beforeEach(async ({app}) => {
    await app.pressButton('Text size');
    await app.pressButton('Text size');
  });

  test('the article has the large font', async ({app}) => {
    await expect(app.getText(ARTICLE_TEXT)).toHaveCSS('font-size', '21.25px');
  });

  test('an advice answer has the large font', async ({app}) => {
    await app.goBack();
    await app.openMoreEntry('Advice');

    await app.pressRow('How should I store loose tea?');

    await expect(app.getText('Keep it in its tin')).toHaveCSS(
      'font-size',
      '21.25px',
    );
  });
});

test.describe('the photo viewer', () => {
  test.beforeEach(async ({app}) => {
    await app.pressButton('Enlarge photo Pressed linden from last autumn');
    await app.getText('Pinch to zoom').waitFor();
  });

  test('zooms on a pinch', async ({page}) => {
    const getPhotoWidth = async () =>
      (await page.getByTestId('zoomable-photo').first().boundingBox()).width;
    await expect.poll(getPhotoWidth).toBe(390);

    await performGesture(
      page,
      PROGRESS_STEPS.map(progress => [
        {id: 0, x: 175 - 120 * progress, y: 420},
        {id: 1, x: 215 + 120 * progress, y: 420},
      ]),
    );

    await expect.poll(getPhotoWidth).toBeGreaterThan(390 * 1.5);
  });

  test('closes on a swipe down', async ({app, page}) => {
    await page.getByTestId('zoomable-photo').first().waitFor();

    await performGesture(
      page,
      PROGRESS_STEPS.map(progress => [{x: 195, y: 300 + 400 * progress}]),
    );

    await expect(app.getText('Pinch to zoom')).toBeHidden();
  });
});

test('closing a photo returns to the same position', async ({app, page}) => {
  const photo = page.getByRole('button', {name: 'Enlarge photo The first cup'});
  await scrollArticle({app, page}, 0.8);
  await photo.scrollIntoViewIfNeeded();
  const box = await photo.boundingBox();
  await photo.click();
  // The article is detached once the viewer's transition has ended.
  await page.waitForTimeout(1000);

  await app.pressButton('Close');

  await expect.poll(() => photo.boundingBox()).toEqual(box);
});

test('plays the video inside the article', async ({app, page}) => {
  await app.pressButton('Play video');

  await expect
    .poll(() => page.locator('video').evaluate(video => video.currentTime))
    .toBeGreaterThan(0);
});
