import {
  createNewsletter,
  createTestimonial,
  deleteItem,
  unpublishItem,
} from '../server/test/support/contentFactories.js';
import {expect, test} from './support/fixtures.mjs';

const HOUR_MS = 3_600_000;

const readCacheFile = (page, listName) =>
  page.evaluate(
    async filePath => (await (await caches.match(filePath))?.text()) ?? '',
    `/lists/${listName}.json`,
  );

test('relaunches after the first article is unpublished', async ({
  app,
  page,
  server,
}) => {
  const item = await createNewsletter(server, {title: 'Published by mistake'});
  await app.launch();
  await expect
    .poll(() => readCacheFile(page, 'newsletters.en'))
    .toContain('by mistake');

  await unpublishItem(server, item);
  // The server caches a first page for a few seconds.
  await expect
    .poll(async () => (await page.request.get('/newsletters?lang=en')).text())
    .not.toContain('by mistake');
  await page.reload();

  await expect(app.getText('Ten days in June')).toBeVisible();
  await expect(app.getText('Published by mistake')).toBeHidden();
});

test.describe('with 70 older testimonials loaded', () => {
  let items;

  test.beforeEach(async ({app, page, server}) => {
    items = [];
    for (let number = 1; number <= 70; number++) {
      const publishedAt = new Date(Date.parse('2020-01-01') - number * HOUR_MS);
      items.push(
        await createTestimonial(server, {
          text: `Story ${number}.`,
          publishedAt,
        }),
      );
    }
    await app.launch();
    await app.openTab('Testimonials');
    await app.getText('One cup by the window').hover();
    await expect(async () => {
      await page.mouse.wheel(0, 10_000);
      await expect(app.getText('Story 70.')).toBeInViewport({timeout: 500});
    }).toPass();
  });

  test('a refresh removes a deleted one and keeps the scroll position', async ({
    app,
    server,
  }) => {
    await deleteItem(server, items[68]);

    await app.returnToForeground();

    await expect(app.getText('Story 69.')).toBeHidden();
    await expect(app.getText('Story 70.')).toBeInViewport();
  });
});
