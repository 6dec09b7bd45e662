import {createNewsletter} from '../../server/test/support/factories.js';

// English, and the languages of the screenshots.
const LANGUAGES = ['en', 'de', 'fi', 'el'];

/** Publishes the newest article of News. With `id`, it corrects that article. */
export const publishArticle = (
  server,
  {title = 'Harvest', bodyMarkdown, ...fields},
) =>
  createNewsletter(server, {
    ...fields,
    versions: LANGUAGES.map(lang => ({lang, title, bodyMarkdown})),
  });

/** The list of the uppermost reader. */
export const getArticleBody = page => page.getByTestId('article-body').last();

/** Scrolls the open article to `fraction` of its range, once its body has loaded. */
export const scrollArticle = async ({app, page}, fraction) => {
  const [, readingTimeSuffix] = app.strings.article.readingTime.split('}}');
  await getArticleBody(page).getByText(readingTimeSuffix).first().waitFor();
  await getArticleBody(page).evaluate(async (list, targetFraction) => {
    // The range is an estimate until the blocks near the target have rendered.
    let previousHeight;
    while (previousHeight !== list.scrollHeight) {
      previousHeight = list.scrollHeight;
      list.scrollTop = (list.scrollHeight - list.clientHeight) * targetFraction;
      await new Promise(resolve => setTimeout(resolve, 300));
    }
  }, fraction);
};
