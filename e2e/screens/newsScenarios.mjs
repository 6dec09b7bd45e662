import {fetchItems} from '../support/fetchItems.mjs';
import {
  abortRequest,
  respondNever,
  respondWithEmptyList,
  respondWithServerError,
} from '../support/routeHandlers.mjs';
import {downloadArticle} from './readerScenarios.mjs';

const LIST_URL = '**/newsletters?*';

const launchWithRoute =
  (url, handler) =>
  async ({app, page}) => {
    await page.route(url, handler);
    await app.launch();
  };

export const NEWS_SCENARIOS = {
  disclaimer: ({page}) => page.goto('/'),

  news: ({app}) => app.launch(),
  'news-loading': launchWithRoute(LIST_URL, respondNever),
  'news-empty': launchWithRoute(LIST_URL, respondWithEmptyList),
  'news-failed': launchWithRoute(LIST_URL, respondWithServerError),
  'news-unreachable': launchWithRoute(LIST_URL, abortRequest),
  'news-topics': async ({app, page}) => {
    await app.launch();
    await page.getByRole('searchbox').focus();
    await app.getText(app.strings.news.topicsTitle).waitFor();
  },
  'news-topic': async ({app, page}) => {
    await app.launch();
    await page.getByRole('searchbox').focus();
    await page.getByTestId('topic').first().click();
  },
  'news-no-results': async ({app, page}) => {
    await app.launch();
    await page.getByRole('searchbox').fill('liquorice');
    await page.getByRole('heading', {name: 'liquorice'}).waitFor();
  },
  'news-search-failed': async ({app, page, server}) => {
    await page.route('**/newsletters?*q=*', respondWithServerError);
    await app.launch();
    const [{title}] = await fetchItems(
      server,
      `/newsletters?lang=${app.language}`,
    );
    await page.getByRole('searchbox').fill(title);
    await app.getText(app.strings.search.offlineText).waitFor();
  },
  'news-nothing-saved': async ({app, page}) => {
    await app.launch();
    await page.getByRole('checkbox').click();
  },
  'news-saved': async ({app, page}) => {
    await app.launch();
    await app.pressButton(app.strings.news.save);
    await page.getByRole('checkbox').click();
  },
  'news-offline': async ({app, page}) => {
    await downloadArticle({app, page});
    await app.setAirplaneMode(true);
  },
};
