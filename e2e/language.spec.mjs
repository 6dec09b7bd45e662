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

  test('shows a long topic on one line at a width of 320', async ({
    app,
    page,
  }) => {
    await page.setViewportSize({width: 320, height: 568});
    await app.launch();

    await page.getByRole('searchbox').click();

    await expect(page.getByTestId('topic').getByText('Gemeinschaft')).toHaveCSS(
      'height',
      '20px',
    );
  });
});

test.describe('a Finnish phone', () => {
  test.use({locale: 'fi-FI'});
  test.beforeEach(({app}) => app.launch());

  for (const [tab, expectedText] of [
    ['news', 'The slow art of a well-made pot of tea'],
    ['calendar', 'Members’ gathering at the Orangery'],
    ['testimonials', 'One cup by the window'],
  ]) {
    test(`shows content on the ${tab} tab`, async ({app}) => {
      await app.openTab(app.strings.tabs[tab]);

      await expect(app.getText(expectedText)).toBeVisible();
    });
  }

  test('shows content in Advice', async ({app}) => {
    await app.openMoreEntry(app.strings.advice.title);

    await expect(app.getText('How should I store loose tea?')).toBeVisible();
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
