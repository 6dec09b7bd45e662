import {screen} from '@testing-library/react-native';
import {buildNewsletter} from '../../../test/support/builders';
import {setUpTestApp} from '../../../test/support/testApp';
import {
  findText,
  openTab,
  pressButton,
  pressRole,
} from '../../../test/support/user';

const app = setUpTestApp();

const NEWSLETTER = buildNewsletter({bodyMarkdown: 'The valley blossoms.'});

const openNotification = async () => {
  await app.tapNotification('news', NEWSLETTER);
  await findText('The valley blossoms.');
};

beforeEach(async () => {
  app.backend.content.newsletters = [NEWSLETTER];
  await app.launch();
});

describe('a notification that is tapped while a sheet is open', () => {
  beforeEach(async () => {
    await openTab('Studio');
    await pressButton(/^Event/);
    await findText('Choose an event');
    await openNotification();
  });

  it('hides the sheet', () => {
    // A native modal covers every screen, even when its own screen is hidden.
    expect(
      screen.queryByText('Choose an event', {includeHiddenElements: true}),
    ).toBeNull();
  });

  it('returns to the sheet on Back', async () => {
    await pressButton('Back');

    expect(await findText('Choose an event')).toBeOnTheScreen();
  });
});

it('closes the in-app browser when a notification is tapped', async () => {
  await pressButton('More');
  await pressRole('link', 'Catalog');

  await openNotification();

  expect(app.adapters.browser.isOpen).toBe(false);
});
