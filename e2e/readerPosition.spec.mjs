import {
  getArticleBody,
  publishArticle,
  scrollArticle,
} from './support/articles.mjs';
import {expect, test} from './support/fixtures.mjs';

const TOOLBAR_HEIGHT = 56;
// The paragraphs differ in length, so the list cannot estimate their offsets.
const BODY = Array.from(
  {length: 400},
  (_, index) =>
    `Paragraph ${index}. ${'Linden tea. '.repeat(8 + (index % 7) * 6)}`,
).join('\n\n');

/** Returns 41.5 when the toolbar's edge crosses the middle of paragraph 41. */
const readPosition = page =>
  getArticleBody(page)
    .getByText(/^Paragraph/)
    .evaluateAll((texts, y) => {
      const paragraphs = texts.map(text => ({
        number: Number(text.textContent.match(/\d+/)),
        box: text.parentElement.getBoundingClientRect(),
      }));
      const [first] = paragraphs
        .filter(({box}) => box.bottom > y)
        .sort((a, b) => a.box.top - b.box.top);
      return first && first.number + (y - first.box.top) / first.box.height;
    }, TOOLBAR_HEIGHT);

let article;
let position;

/** The tolerance is a fifth of a paragraph, about one line. */
const expectSamePosition = async page => {
  await getArticleBody(page)
    .getByText(/^Paragraph/)
    .first()
    .waitFor();
  // The list adjusts its estimates for a moment after it has scrolled.
  await page.waitForTimeout(1000);
  await expect
    .poll(async () => Math.abs((await readPosition(page)) - position))
    .toBeLessThan(0.2);
};

test.beforeEach(async ({app, page, server}) => {
  article = await publishArticle(server, {bodyMarkdown: BODY});
  await app.launch();
  await app.openListItem(0);
  await scrollArticle({app, page}, 0.5);
  position = await readPosition(page);
  expect(position).toBeGreaterThan(30);
});

test.describe('after a restart', () => {
  test.beforeEach(async ({app, page}) => {
    await app.goBack();
    await page.waitForFunction(() =>
      localStorage.reading.includes('Paragraph'),
    );
  });

  test('Continue reading returns to the position', async ({app, page}) => {
    await page.reload();

    await app.pressRow('Continue reading');

    await expectSamePosition(page);
  });

  test('a body that arrives late opens at the position', async ({
    app,
    page,
  }) => {
    await page.route('**/newsletters/*', async route => {
      await getArticleBody(page).waitFor();
      await route.continue();
    });
    await page.reload();

    await app.pressRow('Continue reading');

    await expectSamePosition(page);
  });

  test('a smaller font keeps the position', async ({app, page}) => {
    await page.reload();
    await app.pressRow('Continue reading');
    await app.pressButton('Text size');

    await page.getByRole('radio', {name: 'Small'}).click();

    await expectSamePosition(page);
  });
});

test('a larger font keeps the position', async ({app, page}) => {
  await app.pressButton('Text size');

  await app.pressButton('Text size');

  await expect(app.getText('Paragraph').first()).toHaveCSS(
    'font-size',
    '21.25px',
  );
  await expectSamePosition(page);
});

test('a correction above the position does not move the text', async ({
  app,
  page,
  server,
}) => {
  await publishArticle(server, {
    id: article.id,
    bodyMarkdown:
      'Inserted.\n\n'.repeat(9) + BODY.replaceAll('\n\n', 'Corrected.\n\n'),
  });

  // The server caches an article for a few seconds.
  await expect(async () => {
    await app.returnToForeground();
    await app.getText('Corrected.').first().waitFor({timeout: 1000});
  }).toPass();

  await expectSamePosition(page);
});
