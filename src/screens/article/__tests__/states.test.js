import {screen} from '@testing-library/react-native';
import {
  launchAndDownload,
  launchOnArticle,
} from '../../../../test/support/articles';
import {buildNewsletter} from '../../../../test/support/builders';
import {setUpTestApp} from '../../../../test/support/testApp';
import {waitUntil} from '../../../../test/support/time';
import {
  findRole,
  findText,
  pressButton,
  pressRole,
} from '../../../../test/support/user';

const app = setUpTestApp();

describe('an article that was not prefetched', () => {
  beforeEach(async () => {
    app.backend.content.newsletters = [
      ...Array.from({length: 5}, () => buildNewsletter({title: 'Prefetched'})),
      buildNewsletter({title: 'Harvest', bodyMarkdown: 'Body text'}),
    ];
    await app.launch();
    await findText('Harvest');
  });

  it('shows the title before the body arrives', async () => {
    app.backend.delayMs = 60_000;

    await pressButton('Harvest');

    expect(await findRole('heading', 'Harvest')).toBeOnTheScreen();
  });

  it('shows "Connect to read" offline without a download', async () => {
    await app.setAirplaneMode(true);

    await pressButton('Harvest');

    expect(await findText('Connect to read')).toBeOnTheScreen();
  });

  it('says that Tilia cannot be reached when the phone is online', async () => {
    app.backend.isOffline = true;

    await pressButton('Harvest');

    await findText('Connect to read');
    expect(screen.getByText(/can’t be reached/)).toBeOnTheScreen();
  });

  it('loads the body when the connection returns', async () => {
    await app.setAirplaneMode(true);
    await pressButton('Harvest');
    await findText('Connect to read');
    await waitUntil(() =>
      expect(screen.getByRole('button', {name: 'Retry'})).not.toBeBusy(),
    );

    await app.setAirplaneMode(false);

    expect(await findText('Body text')).toBeOnTheScreen();
  });

  it('loads the body on Retry after a server error', async () => {
    app.backend.failureStatus = 500;
    await pressButton('Harvest');
    await findText('Something went wrong');

    app.backend.failureStatus = null;
    await pressButton('Retry');

    expect(await findText('Body text')).toBeOnTheScreen();
  });

  it('says that a withdrawn article is no longer available', async () => {
    app.backend.content.newsletters.pop();

    await pressButton('Harvest');

    expect(await findText('No longer available')).toBeOnTheScreen();
  });

  it('removes a withdrawn article from News', async () => {
    app.backend.content.newsletters.pop();
    await pressButton('Harvest');
    await findText('No longer available');

    await pressButton('Back');

    await findRole('searchbox');
    expect(screen.queryByText('Harvest')).not.toBeOnTheScreen();
  });
});

it('lets the user remove a withdrawn article from the saved ones', async () => {
  await launchOnArticle(app);
  await pressButton('Save for later');
  app.backend.content.newsletters = [];
  await app.returnToForeground();
  await findText('No longer available');

  await pressButton('Remove from saved');
  await pressRole('checkbox', 'Saved');

  expect(await findText('Nothing saved yet')).toBeOnTheScreen();
});

describe('an open article when the server becomes unreachable', () => {
  beforeEach(async () => {
    await launchOnArticle(app, {bodyMarkdown: 'Body text'});
    app.backend.isOffline = true;
    await app.returnToForeground();
    await findText('Offline');
  });

  it('keeps its text', () => {
    expect(screen.getByText('Body text')).toBeOnTheScreen();
  });

  it('says that Tilia cannot be reached', () => {
    expect(screen.getByText(/can’t be reached/)).toBeOnTheScreen();
  });
});

it('loads the photos of an open download on Retry after an outage', async () => {
  await launchAndDownload(app, {
    title: 'Harvest',
    bodyMarkdown: '![Barn](/media/a.jpg)',
  });
  app.backend.isOffline = true;
  await app.restart();
  await pressButton('Harvest');
  await findText('Offline');

  app.backend.isOffline = false;
  await pressButton('Retry');

  expect(await findRole('button', 'Enlarge photo Barn')).toBeOnTheScreen();
});
