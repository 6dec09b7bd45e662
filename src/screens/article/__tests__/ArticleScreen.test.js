import {fireEvent, screen} from '@testing-library/react-native';
import {launchOnArticle} from '../../../../test/support/articles';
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

describe('opening', () => {
  beforeEach(async () => {
    app.backend.content.newsletters = [
      buildNewsletter({
        title: 'Harvest',
        coverUrl: '/media/a.jpg',
        bodyMarkdown: 'Body text',
      }),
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
    app.backend.content.newsletters = [];

    await pressButton('Harvest');

    expect(await findText('No longer available')).toBeOnTheScreen();
  });

  it('lets the user remove a withdrawn article from the saved ones', async () => {
    await pressButton('Save for later');
    await pressRole('checkbox', 'Saved');
    app.backend.content.newsletters = [];
    await pressButton('Harvest');
    await findText('No longer available');

    await pressButton('Remove from saved');

    expect(await findText('Nothing saved yet')).toBeOnTheScreen();
  });
});

it('keeps an open article when the connection is lost', async () => {
  await launchOnArticle(app, {bodyMarkdown: 'Body text'});

  app.backend.isOffline = true;
  await app.returnToForeground();

  await findText('Offline');
  expect(screen.getByText('Body text')).toBeOnTheScreen();
});

it('shares the title and the public page', async () => {
  const {id} = await launchOnArticle(app, {title: 'Harvest'});

  await pressButton('Share');

  expect(app.adapters.shareSheet.sharedLinks).toEqual([
    {title: 'Harvest', url: `${app.backend.url}/articles/${id}`},
  ]);
});

describe('font size', () => {
  beforeEach(() => launchOnArticle(app, {bodyMarkdown: 'Body text'}));

  it.each([
    {pressCount: 1, fontSize: 17},
    {pressCount: 2, fontSize: 21.25},
    {pressCount: 3, fontSize: 15.3},
  ])(
    'is $fontSize after $pressCount presses on "Aa"',
    async ({pressCount, fontSize}) => {
      for (let index = 0; index < pressCount; index++) {
        await pressButton('Text size');
      }

      expect(screen.getByText('Body text')).toHaveStyle({fontSize});
    },
  );

  it('follows the choice in the size bar', async () => {
    await pressButton('Text size');

    await pressRole('radio', 'Small');

    expect(screen.getByText('Body text')).toHaveStyle({fontSize: 15.3});
  });

  it('closes its bar on scrolling', async () => {
    await pressButton('Text size');

    fireEvent(screen.getByTestId('article-body'), 'scrollBeginDrag');

    expect(screen.queryByText('Medium')).not.toBeOnTheScreen();
  });
});
