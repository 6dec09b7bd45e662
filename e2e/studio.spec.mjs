import sharp from 'sharp';
import {readCard, readPixel} from './support/cardImages.mjs';
import {buildSiteUrl, expect, test} from './support/studioFixtures.mjs';

const DARK_BACKGROUND = '#10241A';
const PHOTO_COLOR = '#808080';

test('a dark portrait card with an unverified subdomain is saved with the referral link', async ({
  app,
  studio,
}) => {
  await studio.open({memberId: 'TL73055', subdomain: 'daniel'});
  await studio.verifySubdomain();
  await studio.fillSteps({format: 'portrait', style: 'dark'});

  const png = await studio.exportCard();

  await expect(app.getText('Saved to your photos')).toBeVisible();
  expect(await readCard(png)).toEqual({
    width: 1080,
    height: 1920,
    link: buildSiteUrl('/r/TL73055'),
  });
  expect(await readPixel(png, 10, 1910)).toBe(DARK_BACKGROUND);
});

test('a picked photo is on the card after a restart', async ({
  app,
  page,
  studio,
}) => {
  const photo = sharp({
    create: {width: 300, height: 400, channels: 3, background: PHOTO_COLOR},
  });
  await studio.open({type: 'business', memberId: 'TL48201'});
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressButton('Change photo');
  await (
    await fileChooser
  ).setFiles({
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: await photo.png().toBuffer(),
  });
  await page.waitForFunction(() =>
    localStorage.studioDraft.includes('studio-photo'),
  );

  await page.reload();
  await app.openTab('Studio');
  const png = await studio.exportCard();

  expect(await readPixel(png, 306, 356)).toBe(PHOTO_COLOR);
});

test('a card made offline opens the catalog', async ({app, studio}) => {
  await studio.open();
  await app.setAirplaneMode(true);
  await studio.fillSteps({memberId: 'TL48201'});

  const png = await studio.exportCard();

  expect(await readCard(png)).toMatchObject({link: buildSiteUrl('/catalog')});
});

test('dragging the product picker down closes it', async ({
  context,
  page,
  studio,
}) => {
  const session = await context.newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints});
  await studio.open();
  await studio.checkProducts(['Evening Tea']);
  const {x, y} = await page
    .getByRole('heading', {name: 'Choose products'})
    .boundingBox();

  await dispatchTouch('touchStart', [{x, y}]);
  await dispatchTouch('touchMove', [{x, y: y + 200}]);
  await dispatchTouch('touchEnd', []);

  await expect(page.getByRole('dialog')).toBeHidden();
});
