import {screen} from '@testing-library/react-native';
import {
  correctNewsletter,
  launchOnArticle,
  LONG_BODY,
  scrollArticleTo,
  waitForArticleRequest,
} from '../../../../test/support/articles';
import {buildNewsletter} from '../../../../test/support/builders';
import {setUpTestApp} from '../../../../test/support/testApp';
import {advanceTime} from '../../../../test/support/time';
import {
  findRole,
  findText,
  pressButton,
  waitForTextRemoval,
} from '../../../../test/support/user';

const app = setUpTestApp();

// LONG_BODY scrolls by 2,300 dp.
const HALFWAY_OFFSET = 1150;

let newsletter;

const leaveAt = async offset => {
  await scrollArticleTo(offset);
  await pressButton('Back');
  await advanceTime(1000);
};

const queryCard = () =>
  screen.queryByRole('button', {name: 'Continue reading'});

beforeEach(async () => {
  newsletter = await launchOnArticle(app, {
    title: 'Harvest',
    bodyMarkdown: LONG_BODY,
  });
  await advanceTime(500);
});

it('offers a half-read article with the minutes left', async () => {
  await leaveAt(HALFWAY_OFFSET);

  expect(queryCard()).toHaveTextContent('Continue reading3 min leftHarvest');
});

it.each([
  {percent: 9, offset: 207},
  {percent: 91, offset: 2093},
])('does not offer an article that is $percent% read', async ({offset}) => {
  await leaveAt(offset);

  expect(queryCard()).not.toBeOnTheScreen();
});

it('stays closed after a restart', async () => {
  await leaveAt(HALFWAY_OFFSET);
  await pressButton('Close');

  await app.restart();

  await findText('Harvest');
  expect(queryCard()).not.toBeOnTheScreen();
});

it('is hidden offline without a download', async () => {
  await leaveAt(HALFWAY_OFFSET);

  await app.setAirplaneMode(true);

  expect(queryCard()).not.toBeOnTheScreen();
});

it('offers a download offline', async () => {
  await pressButton('Download');
  await leaveAt(HALFWAY_OFFSET);

  await app.setAirplaneMode(true);

  expect(queryCard()).toBeOnTheScreen();
});

it('disappears when the article is withdrawn', async () => {
  await leaveAt(HALFWAY_OFFSET);
  await findText('Continue reading');
  app.backend.content.newsletters = [buildNewsletter({title: 'Other'})];

  await app.returnToForeground();

  await waitForTextRemoval('Continue reading');
  expect(await findText('Other')).toBeOnTheScreen();
});

describe('after 20 newer articles and a restart', () => {
  beforeEach(async () => {
    await leaveAt(HALFWAY_OFFSET);
    correctNewsletter(newsletter, {title: 'Corrected title'});
    app.backend.content.newsletters.unshift(
      ...Array.from({length: 20}, () =>
        buildNewsletter({title: 'Newer', publishedAt: '2027-06-05T07:00:00Z'}),
      ),
    );
    app.backend.requests.length = 0;
    await app.restart();
    await waitForArticleRequest(app, newsletter);
  });

  it('opens without waiting for the server', async () => {
    app.backend.delayMs = 60_000;

    await pressButton('Continue reading');

    expect(await findText(/^Paragraph 12 /)).toBeOnTheScreen();
  });

  it('shows the corrected title', async () => {
    expect(await findRole('button', 'Continue reading')).toHaveTextContent(
      /Corrected title/,
    );
  });
});
