import {screen} from '@testing-library/react-native';
import {
  openNotificationSettings,
  setUpNotificationTestApp,
} from '../../../test/support/notifications';
import {tapRole} from '../../../test/support/touch';
import {
  findRole,
  findText,
  openMoreEntry,
  pressButton,
} from '../../../test/support/user';

const app = setUpNotificationTestApp();

describe('a tap on the button that replaced "I understand"', () => {
  beforeEach(async () => {
    await app.launch({isFirstLaunch: true});
    await tapRole('button', 'I understand', {pageY: 800});
  });

  it('is ignored as the second half of a double tap', async () => {
    await tapRole('button', 'Not now', {delayMs: 150, pageY: 805});

    expect(screen.getByRole('button', {name: 'Not now'})).toBeOnTheScreen();
  });

  it('counts half a second later', async () => {
    await tapRole('button', 'Not now', {delayMs: 500, pageY: 805});

    expect(await findText('No newsletters yet')).toBeOnTheScreen();
  });

  it('counts at once at another position', async () => {
    await tapRole('button', 'Not now', {delayMs: 150, pageY: 700});

    expect(await findText('No newsletters yet')).toBeOnTheScreen();
  });
});

it('closes one screen for a double tap on Back', async () => {
  await app.launch();
  await openMoreEntry('Help');

  await tapRole('button', 'Back');
  await tapRole('button', 'Back', {delayMs: 150});

  expect(await findRole('heading', 'More')).toBeOnTheScreen();
});

it('opens a link once for a double tap', async () => {
  await app.launch();
  await pressButton('More');

  await tapRole('link', 'Catalog');
  await tapRole('link', 'Catalog', {delayMs: 150});

  expect(app.adapters.browser.openedUrls).toEqual([
    'https://www.example/catalog',
  ]);
});

it('counts both quick taps on a switch', async () => {
  await app.launchRegistered();
  await openNotificationSettings();

  await tapRole('switch', 'Events');
  await tapRole('switch', 'Events', {delayMs: 150});

  expect(screen.getByRole('switch', {name: 'Events'})).toBeChecked();
});
