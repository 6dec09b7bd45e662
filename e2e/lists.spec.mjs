import {expect, test} from './support/fixtures.mjs';

test.beforeEach(({app}) => app.launch());

test('finds a newsletter by a word in its body', async ({page}) => {
  await page.getByRole('searchbox').fill('ZUCCHINI');

  await expect(page.getByTestId('content-list').getByRole('button')).toHaveText(
    [/Notes from our weekend at the lake/],
  );
});

test('ignores the punctuation around a search term', async ({page}) => {
  await page.getByRole('searchbox').fill('“zucchini?”');

  await expect(page.getByTestId('content-list').getByRole('button')).toHaveText(
    [/Notes from our weekend at the lake/],
  );
});

test('a topic lists only its articles', async ({app, page}) => {
  await page.getByRole('searchbox').click();

  await app.pressButton('Kitchen');

  await expect(
    page
      .getByTestId('content-list')
      .getByText('Kitchen', {exact: true})
      .first(),
  ).toBeVisible();
  await expect(app.getText('Ten days in June')).toBeHidden();
});

test('a product filter lists only its testimonials', async ({app, page}) => {
  await app.openTab('Testimonials');

  await page.getByTestId('product-chips').hover();
  await page.getByRole('checkbox', {name: 'Body Wash'}).waitFor();
  await page.mouse.wheel(1000, 0);
  await page.getByRole('checkbox', {name: 'Room Mist'}).click();

  await expect(page.getByTestId('content-list').getByRole('button')).toHaveText(
    [/Room Mist/, /Room Mist/],
  );
});

test('"Original" shows the source text', async ({app, page}) => {
  await app.openTab('Testimonials');
  await app.pressRow('One cup by the window');

  await page.getByRole('radio', {name: 'Original'}).click();

  await expect(app.getText('Eine Tasse am Fenster')).toBeVisible();
});

test('Calendar shows the two nearest future events', async ({app, page}) => {
  await app.openTab('Calendar');

  await expect(
    page.getByTestId('content-list').getByRole('heading'),
  ).toHaveText([
    'Members’ gathering at the Orangery',
    'First steps: an evening for new members',
  ]);
});

test('transfers under 300 KB for the first News screen', async ({page}) => {
  await expect(page.getByTestId('content-list').locator('img')).toHaveCount(8);
  await page.waitForFunction(() =>
    [...document.images].every(image => image.complete),
  );

  const byteCount = await page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .filter(({name}) => /\/(newsletters|media)\b/.test(name))
      .reduce((sum, entry) => sum + entry.transferSize, 0),
  );

  expect(byteCount).toBeLessThan(300_000);
});
