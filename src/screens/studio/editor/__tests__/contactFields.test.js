import {screen} from '@testing-library/react-native';
import {
  getExportButton,
  openStudioAsMember,
  queryCardText,
  typeInField,
} from '../../../../../test/support/studio';
import {setUpTestApp} from '../../../../../test/support/testApp';
import {pressRole} from '../../../../../test/support/user';

const app = setUpTestApp();

beforeEach(async () => {
  await openStudioAsMember(app);
  await pressRole('radio', 'Business card');
});

it.each([
  ['Phone', '+49 (0) 171 / 123‑45', '+49 (0) 171 / 123-45'],
  ['Phone', '\u202A+420\u00A0555 010 482\u202C ', '+420 555 010 482'],
  ['Phone', '06.12.34.56.78', '06.12.34.56.78'],
  [
    'Email',
    ' mailto:Anna.Berg+tea@example.co.uk',
    'Anna.Berg+tea@example.co.uk',
  ],
])('%s %j is printed as %s', async (label, text, expectedText) => {
  await typeInField(label, text);

  expect(queryCardText(expectedText)).not.toBeNull();
});

it.each([
  ['Phone', 'call me', 'Check your phone number.'],
  ['Email', 'anna@example', 'Check your email address.'],
])('%s %j is an error that blocks the export', async (label, text, error) => {
  await typeInField(label, text);

  expect(screen.getByRole('alert', {name: error})).toBeOnTheScreen();
  expect(getExportButton()).toBeDisabled();
});

it('lets another card type be exported despite an invalid phone', async () => {
  await typeInField('Phone', 'call me');

  await pressRole('radio', 'Invitation');

  expect(getExportButton()).toBeEnabled();
});
