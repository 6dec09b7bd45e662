import {screen, within} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {setUpTestApp} from '../../test/support/testApp';
import {findRole, findText, pressButton} from '../../test/support/user';
import {PALETTES} from '../constants/tokens';

const app = setUpTestApp();

it('shows the disclaimer on the first launch', async () => {
  await app.launch({isFirstLaunch: true});

  expect(await findText(/not a medical device/)).toBeOnTheScreen();
});

it('keeps "I understand" outside the scrolling text', async () => {
  await app.launch({isFirstLaunch: true});
  await findRole('button', 'I understand');

  const scrollView = within(screen.UNSAFE_getByType(ScrollView));

  expect(scrollView.queryByText('I understand')).toBeNull();
});

it('does not show an accepted disclaimer again', async () => {
  await app.launch({isFirstLaunch: true});
  await pressButton('I understand');

  await app.restart({isFirstLaunch: true});

  await findRole('button', 'Not now');
  expect(screen.getByRole('heading')).not.toHaveTextContent(/Welcome/);
});

it('keeps the splash screen until the settings are read', async () => {
  app.adapters.keyValueStorage.getItem = () => new Promise(() => {});

  await app.launch();

  expect(app.adapters.splashScreen.isVisible).toBe(true);
});

it('hides the splash screen without waiting for the server', async () => {
  app.backend.delayMs = 60_000;

  await app.launch();

  expect(app.adapters.splashScreen.isVisible).toBe(false);
});

it('requests nothing for a hidden tab', async () => {
  await app.launch();

  await findText('No newsletters yet');
  expect(app.backend.requests).toEqual(['GET /newsletters?lang=en']);
});

it('starts in the dark theme', async () => {
  await app.launch();

  expect(await findText('Tilia')).toHaveStyle({color: PALETTES.dark.onSurface});
});

it('starts in the light theme once it is chosen', async () => {
  await app.launch();
  await pressButton('Switch to light theme');

  await app.restart();

  expect(screen.getByText('Tilia')).toHaveStyle({
    color: PALETTES.light.onSurface,
  });
});

it("applies the theme to the system's own controls", async () => {
  await app.launch();

  await pressButton('Switch to light theme');

  expect(app.adapters.systemAppearance.themeName).toBe('light');
});
