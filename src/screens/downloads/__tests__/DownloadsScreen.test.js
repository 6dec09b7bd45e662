import {act, screen} from '@testing-library/react-native';
import {buildNewsletter} from '../../../../test/support/builders';
import {setUpTestApp} from '../../../../test/support/testApp';
import {advanceTime} from '../../../../test/support/time';
import {tapRole} from '../../../../test/support/touch';
import {
  findRole,
  findText,
  openMoreEntry,
  pressButton,
} from '../../../../test/support/user';
import {downloadArticle} from '../../../store/articles/downloadThunks';

const app = setUpTestApp();

/** Downloads the articles on 8 June, and opens the screen at `currentTime`. */
const openDownloads = async (titles, currentTime = '2027-06-08T11:00:00Z') => {
  await app.setAirplaneMode(true);
  await app.launch();
  for (const title of titles) {
    await act(() =>
      app.store.dispatch(
        downloadArticle(
          buildNewsletter({title, bodyMarkdown: `${title} body`}),
        ),
      ),
    );
  }
  jest.setSystemTime(new Date(currentTime));
  await openMoreEntry('Downloaded articles');
};

it('shows its empty state', async () => {
  await openDownloads([]);

  expect(await findText('No downloads yet')).toBeOnTheScreen();
});

it('leads from the empty state to News', async () => {
  await openDownloads([]);

  await pressButton('Read the news');

  expect(await findRole('searchbox', 'Search articles')).toBeOnTheScreen();
});

it('shows the days left and the expiry date', async () => {
  await openDownloads(['Harvest'], '2027-06-15T11:00:00Z');

  expect(await findRole('button', 'Harvest')).toHaveTextContent(
    '23daysHarvestUntil 8 July',
  );
});

it('warns in the last three days', async () => {
  await openDownloads(['Harvest'], '2027-07-06T11:00:00Z');

  expect(await findText('Expires soon · 8 July')).toBeOnTheScreen();
});

it('omits a download that expired after the launch', async () => {
  await openDownloads(['Harvest'], '2027-07-09T11:00:00Z');

  expect(await findText('No downloads yet')).toBeOnTheScreen();
});

it('opens a download', async () => {
  await openDownloads(['Harvest']);

  await pressButton('Harvest');

  expect(await findText('Harvest body')).toBeOnTheScreen();
});

it('deletes one download', async () => {
  await openDownloads(['First article', 'Second article']);

  await pressButton('Delete “First article”');

  expect(screen.getByText(/ article$/)).toHaveTextContent('Second article');
});

it('deletes one download on a double tap', async () => {
  await openDownloads(['First article', 'Second article']);

  await tapRole('button', 'Delete “First article”');
  await tapRole('button', 'Delete “Second article”', {delayMs: 150});

  expect(screen.getByText(/ article$/)).toHaveTextContent('Second article');
});

describe('Undo after deleting', () => {
  beforeEach(async () => {
    await openDownloads(['Harvest'], '2027-06-15T11:00:00Z');
    await pressButton('Delete “Harvest”');
    await pressButton('Undo');
  });

  it('restores the text', async () => {
    await pressButton('Harvest');

    expect(await findText('Harvest body')).toBeOnTheScreen();
  });

  it('keeps the expiry', async () => {
    expect(await findText('Until 8 July')).toBeOnTheScreen();
  });
});

it('shows 30 days for a download that was just renewed', async () => {
  await openDownloads(['Harvest'], '2027-06-15T11:00:00Z');
  await pressButton('Harvest');
  await findText('Harvest body');
  await advanceTime(1000);

  await pressButton(/Download again/);
  await pressButton('Back');

  expect(await findRole('button', 'Harvest')).toHaveTextContent(/^30days/);
});

it('deletes every file after the confirmation', async () => {
  await openDownloads(['First article', 'Second article']);
  await pressButton('Delete all');

  await pressButton('Delete');

  expect(await app.adapters.fileStorage.listFileNames('downloads')).toEqual([]);
});

it('deletes nothing when the confirmation is cancelled', async () => {
  await openDownloads(['Harvest']);
  await pressButton('Delete all');

  await pressButton('Cancel');

  expect(screen.getByText('Harvest')).toBeOnTheScreen();
});
