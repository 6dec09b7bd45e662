import {expect, test} from './support/fixtures.mjs';

const TAP_INTERVAL_MS = 150;
const TRANSITION_DURATION_MS = 1000;

/** The touches carry their own timestamps, so a slow machine cannot separate them. */
const doubleTap = async locator => {
  const page = locator.page();
  await locator.tap({trial: true});
  const {x, y, width, height} = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const startTime = Date.now();

  for (const time of [startTime, startTime + TAP_INTERVAL_MS]) {
    const sendTouch = (type, touchPoints) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints,
        timestamp: time / 1000,
      });
    await sendTouch('touchStart', [{x: x + width / 2, y: y + height / 2}]);
    await sendTouch('touchEnd', []);
    await page.waitForTimeout(TAP_INTERVAL_MS);
  }
  await page.waitForTimeout(TRANSITION_DURATION_MS);
};

test('a double tap on "I understand" leaves the notification question open', async ({
  page,
}) => {
  await page.goto('/');

  await doubleTap(page.getByRole('button', {name: 'I understand'}));

  await expect(page.getByRole('button', {name: 'Not now'})).toBeVisible();
});

test('a double tap on Back closes one screen', async ({app, page}) => {
  await app.launch();
  await app.openMoreEntry('Help');

  await doubleTap(page.getByRole('button', {name: 'Back', exact: true}));

  await expect(page.getByRole('heading', {name: 'More'})).toBeVisible();
});

test('a double tap on Close leaves the photo and keeps the article', async ({
  app,
  page,
}) => {
  const cover = page
    .getByRole('button', {name: app.strings.media.enlargePhoto})
    .first();
  await app.launch();
  await app.openListItem(0);
  await cover.click();

  await doubleTap(page.getByRole('button', {name: 'Close', exact: true}));

  await expect(cover).toBeVisible();
});

test('a double tap on "Aa" selects the large font', async ({app, page}) => {
  await app.launch();
  await app.openMoreEntry('Advice');

  await doubleTap(app.getText(/^Aa$/));

  await expect(page.getByRole('radio', {name: 'Large'})).toBeChecked();
});

test('a double tap on Delete removes one download', async ({app, page}) => {
  await app.launch();
  for (const title of ['Ten days in June', 'The slow art']) {
    await app.pressRow(title);
    await app.pressButton('Download');
    await app.goBack();
  }
  await app.openMoreEntry('Downloaded articles');
  const deleteButtons = page.getByRole('button', {name: 'Delete “'});

  await doubleTap(deleteButtons.first());

  await expect(deleteButtons).toHaveCount(1);
});
