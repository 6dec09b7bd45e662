import {createMedia} from '../../server/test/support/factories.js';
import {readSample} from '../../server/test/support/mediaSamples.js';
import {publishArticle, scrollArticle} from '../support/articles.mjs';
import {
  abortRequest,
  createNotFoundHandler,
  respondNever,
  respondWithEmptyList,
  serveArticleBody,
} from '../support/routeHandlers.mjs';

const ARTICLE_URL = '**/newsletters/*';
const DAY_MS = 86_400_000;
const TABLE_MARKDOWN = `
| Tea | Water | Time |
| - | - | - |
| Evening Tea | 95 °C | 7 minutes |
| Green Blend | 75 °C | 2 minutes |

1. Warm the pot.
2. Add the leaves.

[Brewing card](https://example.com)`;

const openArticle = async ({app}) => {
  await app.launch();
  await app.openListItem(0);
};

const openArticleWithRoute = handler => async fixtures => {
  await fixtures.page.route(ARTICLE_URL, handler);
  await openArticle(fixtures);
};

const openArticleWithSample =
  fileName =>
  async ({app, server}) => {
    const media = await createMedia(server, {content: readSample(fileName)});
    await publishArticle(server, {
      bodyMarkdown: `![The poster](${media.path})`,
    });
    await openArticle({app});
  };

const waitForToastRemoval = async page => {
  await page.getByRole('alert').waitFor();
  await page.getByRole('alert').waitFor({state: 'detached'});
};

export const downloadArticle = async ({app, page}) => {
  await openArticle({app});
  await app.pressButton(app.strings.article.download);
  await waitForToastRemoval(page);
  await app.goBack();
};

const openDownloads = async ({app, page}) => {
  await downloadArticle({app, page});
  await app.openMoreEntry(app.strings.downloads.title);
};

export const READER_SCENARIOS = {
  'news-continue-reading': async ({app, page}) => {
    await openArticle({app});
    await scrollArticle({app, page}, 0.4);
    await app.goBack();
    await app
      .getText(app.strings.news.continueReading)
      .scrollIntoViewIfNeeded();
  },
  'news-saved-withdrawn': async ({app, page}) => {
    await app.launch();
    await app.pressButton(app.strings.news.save);
    await waitForToastRemoval(page);
    await page.route('**/newsletter-summaries?*', respondWithEmptyList);
    await page.getByRole('checkbox').click();
    await app.returnToForeground();
    await app.getText(app.strings.article.withdrawnTitle).waitFor();
  },

  article: openArticle,
  'article-end': async ({app, page}) => {
    await openArticle({app});
    await scrollArticle({app, page}, 1);
  },
  'article-tall-photo': openArticleWithSample('tall.png'),
  'article-portrait-video': openArticleWithSample('rotated-with-location.mov'),
  'article-unreachable': openArticleWithRoute(abortRequest),
  'article-loading': openArticleWithRoute(respondNever),
  'article-withdrawn': openArticleWithRoute(
    createNotFoundHandler('newsletter_not_found'),
  ),
  'article-size-bar': async ({app, page}) => {
    await openArticle({app});
    await page.getByRole('separator').nth(1).scrollIntoViewIfNeeded();
    await app.pressButton(app.strings.fontSize.label);
    await app.pressButton(app.strings.fontSize.label);
  },
  'article-table': async ({app, page}) => {
    await serveArticleBody(page, TABLE_MARKDOWN);
    await openArticle({app});
    await app.getText('Brewing card').scrollIntoViewIfNeeded();
  },
  'article-photo-viewer': async ({app, page}) => {
    await openArticle({app});
    await page
      .getByRole('button', {name: app.strings.media.enlargePhoto})
      .nth(1)
      .click();
  },
  'article-offline': async ({app, page}) => {
    await downloadArticle({app, page});
    await app.setAirplaneMode(true);
    await app.openListItem(0);
  },
  'article-not-downloaded': async ({app, page}) => {
    await app.launch();
    await page
      .getByTestId('content-list')
      .getByRole('button')
      .first()
      .waitFor();
    await app.setAirplaneMode(true);
    await app.openListItem(0);
  },

  downloads: openDownloads,
  'downloads-expiring': async ({app, page}) => {
    await downloadArticle({app, page});
    await page.clock.setSystemTime(Date.now() + 28 * DAY_MS);
    await page.reload();
    await app.openMoreEntry(app.strings.downloads.title);
  },
  'downloads-confirmation': async ({app, page}) => {
    await openDownloads({app, page});
    await app.pressButton(app.strings.downloads.deleteAll);
  },
  'downloads-undo': async ({app, page}) => {
    await openDownloads({app, page});
    const namePattern = app.strings.downloads.delete.replace('{{title}}', '.+');
    await app.pressRow(new RegExp(namePattern));
    await page.getByRole('alert').waitFor();
  },
  'downloads-empty': async ({app}) => {
    await app.launch();
    await app.openMoreEntry(app.strings.downloads.title);
  },
};
