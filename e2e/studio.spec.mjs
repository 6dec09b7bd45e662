import ICAL from 'ical.js';
import {readCard, readPixel} from './support/cardImages.mjs';
import {performGesture} from './support/performGesture.mjs';
import {abortRequest} from './support/routeHandlers.mjs';
import {buildSiteUrl, expect, test} from './support/studioFixtures.mjs';

const DARK_BACKGROUND = '#10241A';

test('a dark portrait card with an unverified subdomain is saved with the referral link', async ({
  app,
  studio,
}) => {
  await studio.open({memberId: 'TL73055', subdomain: 'daniel'});
  await studio.verifySubdomain();
  await studio.fillSteps({format: 'portrait', style: 'dark'});

  const png = await studio.exportCard();

  await expect(app.getText('Saved to your photos')).toBeVisible();
  const {width, height, link} = await readCard(png);
  expect(width).toBe(1080);
  expect(height).toBe(1920);
  expect(link).toBe(buildSiteUrl('/r/TL73055'));
  expect(await readPixel(png, 10, 1910)).toBe(DARK_BACKGROUND);
});

test('a kept card is saved unchanged after a restart without the server', async ({
  app,
  page,
  studio,
}) => {
  await studio.open({memberId: 'TL48201'});
  const png = await studio.keepCard();
  await page.route('**/profiles/*', abortRequest);
  await page.reload();
  await app.openTab('Studio');

  await studio.openKeptCard('invitation');

  expect((await studio.saveCard()).equals(png)).toBe(true);
});

for (const name of ['Олександра Щербатюк', 'Κωνσταντίνα Παπαδοπούλου']) {
  test(`the contact code on the screen scans as the vCard of ${name}`, async ({
    app,
    page,
    server,
    studio,
  }) => {
    await server.pool.query('UPDATE profiles SET display_name = $1', [name]);
    await studio.open({
      type: 'business',
      memberId: 'TL48201',
      phone: '+420 555 010 482',
      email: 'clara@example.com',
    });
    await studio.openExport();
    await app.pressButton('Show code');

    await page.getByRole('radio', {name: 'Contact'}).click();

    const {link: vCard} = await readCard(
      await page.getByRole('img', {name: 'QR code'}).screenshot(),
    );
    expect(ICAL.Component.fromString(vCard).getFirstPropertyValue('fn')).toBe(
      name,
    );
  });
}

test('a card made offline opens the catalog', async ({app, studio}) => {
  await studio.open();
  await app.setAirplaneMode(true);
  await studio.fillSteps({memberId: 'TL48201'});

  const png = await studio.exportCard();

  expect(await readCard(png)).toMatchObject({link: buildSiteUrl('/catalog')});
});

test('dragging the product picker down closes it', async ({page, studio}) => {
  await studio.open();
  await studio.checkProducts(['Evening Tea']);
  const {x, y} = await page
    .getByRole('heading', {name: 'Choose products'})
    .boundingBox();

  await performGesture(page, [[{x, y}], [{x, y: y + 200}]]);

  await expect(page.getByRole('dialog')).toBeHidden();
});
