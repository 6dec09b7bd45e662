import {expect, test} from './support/fixtures.mjs';

for (const locale of ['de-DE', 'it-IT', 'ru-RU', 'el-GR']) {
  test.describe(locale, () => {
    test.use({locale});

    test('the disclaimer shows its whole button without scrolling', async ({
      app,
      page,
    }) => {
      await page.goto('/');

      await expect(
        page.getByRole('button', {name: app.strings.disclaimer.accept}),
      ).toBeInViewport({ratio: 1});
    });
  });
}
