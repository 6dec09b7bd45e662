import {
  getSite,
  getSiteHeading,
  openCheckout,
  pressSiteButton,
  pressSiteLink,
} from './support/companySite.mjs';
import {expect, test} from './support/fixtures.mjs';

test.beforeEach(async ({app, page}) => {
  await app.launch();
  await app.openTab('Shop');
  await getSiteHeading(page, 'The summer range').waitFor();
});

test('a checkout passes through the bank and returns', async ({page}) => {
  await openCheckout(page);
  await getSite(page).getByLabel('Street').fill('Lipová 7');
  await getSite(page).getByLabel('City').fill('Brno');

  await pressSiteButton(page, 'Continue to payment');
  await pressSiteButton(page, 'Approve payment');

  await expect(getSiteHeading(page, 'Thank you for your order')).toBeVisible();
});

test('a typed address survives tab, theme, language and connectivity changes', async ({
  app,
  page,
}) => {
  await openCheckout(page);
  await getSite(page).getByLabel('Street').fill('Lipová 7');

  await app.openTab('Office');
  await app.pressButton('Switch to light theme');
  await app.openMoreEntry('Language');
  await page.getByRole('radio', {name: /^Deutsch/}).click();
  await page.getByRole('radio', {name: /^English/}).click();
  await app.goBack();
  await app.goBack();
  await app.setAirplaneMode(true);
  await app.openTab('Shop');
  await app.setAirplaneMode(false);

  await expect(getSite(page).getByLabel('Street')).toHaveValue('Lipová 7');
});

test('Previous page returns from a new window', async ({app, page}) => {
  await pressSiteLink(page, 'Privacy');
  await getSiteHeading(page, 'Your privacy').waitFor();

  await app.pressButton('Previous page');

  await expect(getSiteHeading(page, 'The summer range')).toBeVisible();
});

test('Retry loads the page that failed offline', async ({app, page}) => {
  await app.setAirplaneMode(true);
  await pressSiteLink(page, 'See all');
  await app.getText('Can’t load this page').waitFor();
  await app.setAirplaneMode(false);

  await app.pressButton('Retry');

  await expect(getSiteHeading(page, 'Catalog')).toBeVisible();
});

test('Retry sends a request after a reload failed offline', async ({
  app,
  page,
}) => {
  await pressSiteLink(page, 'See all');
  await getSiteHeading(page, 'Catalog').waitFor();
  await app.setAirplaneMode(true);
  await app.pressButton('Reload page');
  await app.getText('Can’t load this page').waitFor();
  await app.setAirplaneMode(false);
  await page.route('**/catalog', route =>
    route.fulfill({contentType: 'text/html', body: '<h1>New catalog</h1>'}),
  );

  await app.pressButton('Retry');

  await expect(getSiteHeading(page, 'New catalog')).toBeVisible();
});

test('a tap on the active tab leads to the start page', async ({app, page}) => {
  await pressSiteLink(page, 'See all');
  await getSiteHeading(page, 'Catalog').waitFor();

  await app.openTab('Shop');
  await app.pressButton('Go to the start page');

  await expect(getSiteHeading(page, 'The summer range')).toBeVisible();
});

test('View in Shop opens the same product a second time', async ({
  app,
  page,
}) => {
  const viewProductInShop = async () => {
    await app.openTab('Testimonials');
    await page.getByRole('button', {name: 'Evening Tea'}).first().click();
    await app.pressRow('Evening Tea View in Shop');
  };
  await viewProductInShop();
  await pressSiteButton(page, 'Add to cart');
  await getSiteHeading(page, 'Your cart').waitFor();

  await viewProductInShop();

  await expect(getSiteHeading(page, 'Evening Tea')).toBeVisible();
});
