import {screen} from '@testing-library/react-native';
import {setUpTestApp} from '../../../../test/support/testApp';
import {
  findRole,
  openMoreEntry,
  pressButton,
} from '../../../../test/support/user';

const app = setUpTestApp();

beforeEach(async () => {
  await app.launch();
  await openMoreEntry('Profile management');
});

it.each([
  ['Your profile', 'https://shop.example/account'],
  ['Privacy', 'https://shop.example/privacy'],
  ['Delete account', 'https://shop.example/account/delete'],
])('opens "%s" in the web view that holds the sign-in', async (label, url) => {
  await pressButton(label);

  expect(await findRole('heading', label)).toBeOnTheScreen();
  expect(screen.getByTestId('web-view').props.source.url).toBe(url);
});

it('returns to the list when a page is closed', async () => {
  await pressButton('Privacy');

  await pressButton('Close');

  expect(await findRole('heading', 'Profile management')).toBeOnTheScreen();
});
