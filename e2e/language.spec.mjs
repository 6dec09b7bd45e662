import {expect, test} from './support/fixtures.mjs';

test.describe('a German phone', () => {
  test.use({locale: 'de-DE'});

  test('shows a German interface and German newsletters', async ({
    app,
    page,
  }) => {
    await app.launch();

    await expect(page.getByRole('tab', {name: 'Kalender'})).toBeVisible();
    await expect(
      app.getText('Zehn Tage im Juni: mitten in der Lindenernte'),
    ).toBeVisible();
  });
});

test.describe('a Japanese phone', () => {
  test.use({locale: 'ja-JP'});

  test('falls back to English', async ({app, page}) => {
    await app.launch();

    await expect(page.getByPlaceholder('Search articles')).toBeVisible();
  });
});

test("a manual choice outlasts a change of the phone's language", async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openMoreEntry('Language');
  await page.getByRole('radio', {name: 'Français'}).click();
  await page.waitForFunction(() => localStorage.settings.includes('fr'));

  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'languages', {value: ['de-DE']}),
  );
  await page.reload();

  await expect(page.getByRole('tab', {name: 'Agenda'})).toBeVisible();
});
