import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildNewsletter} from './builders';
import {listStoredPaths} from './storage';
import {advanceTime, waitUntil} from './time';
import {findRole, findText, pressButton} from './user';

/** Launches `app` with one newsletter, opens it in the reader, and returns it. */
export const launchOnArticle = async (app, fields) => {
  const newsletter = buildNewsletter(fields);
  app.backend.content.newsletters = [newsletter];
  await app.launch();
  await pressButton(newsletter.title);
  await findText(/min read/);
  return newsletter;
};

/** Like `launchOnArticle`, and then downloads the newsletter. */
export const launchAndDownload = async (app, fields) => {
  const newsletter = await launchOnArticle(app, fields);
  await pressButton('Download');
  await findRole('button', /Download again/);
  return newsletter;
};

/** Like `launchOnArticle`, and then saves the newsletter. */
export const launchAndSave = async (app, fields) => {
  const newsletter = await launchOnArticle(app, fields);
  await pressButton('Save for later');
  return newsletter;
};

/** Changes a newsletter of the fake backend as an editor's save does. */
export const correctNewsletter = (newsletter, changes) =>
  Object.assign(newsletter, changes, {updatedAt: new Date().toISOString()});

export const listDownloadFiles = app => listStoredPaths(app, 'downloads');

// FlashList's Jest setup measures every item and every list with these heights.
const BLOCK_HEIGHT = 100;
const LIST_HEIGHT = 900;

/** 30 paragraphs of 40 words, which take 6 minutes to read. */
export const LONG_BODY = Array.from(
  {length: 30},
  (_, index) => `Paragraph ${index + 1}${' tea'.repeat(38)}`,
).join('\n\n');

export const scrollArticleTo = offset => {
  const blockCount = screen.UNSAFE_getAllByProps({testID: 'article-body'})[0]
    .props.data.length;
  return act(async () =>
    fireEvent.scroll(screen.getByTestId('article-body'), {
      nativeEvent: {
        contentOffset: {y: offset},
        contentSize: {height: blockCount * BLOCK_HEIGHT},
        layoutMeasurement: {height: LIST_HEIGHT},
      },
    }),
  );
};

export const waitForArticleRequest = async (app, {id}) => {
  await waitUntil(() =>
    expect(app.backend.requests).toContain(`GET /newsletters/${id}`),
  );
  await advanceTime(100);
};
