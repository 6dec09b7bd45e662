import {screen, within} from '@testing-library/react-native';
import ICAL from 'ical.js';
import QRCode from 'react-native-qrcode-svg';
import {
  captureCard,
  openKeptCard,
  shareCard,
} from '../../../../../test/support/keptCards';
import {
  openStudioAsMember,
  restartInStudio,
  typeInField,
} from '../../../../../test/support/studio';
import {setUpTestApp} from '../../../../../test/support/testApp';
import {pressButton, pressRole} from '../../../../../test/support/user';

const app = setUpTestApp();

const readCode = () =>
  within(screen.getByRole('img', {name: 'QR code'})).UNSAFE_getByType(QRCode)
    .props.value;

const readContactField = name =>
  ICAL.Component.fromString(readCode()).getFirstPropertyValue(name);

const showContactCode = async ({
  displayName = 'Anna Berg',
  phone = '',
  email = '',
} = {}) => {
  await openStudioAsMember(app, {profile: {displayName}});
  await pressRole('radio', 'Business card');
  await typeInField('Phone', phone);
  await typeInField('Email', email);
  await captureCard();
  await pressButton('Show code');
  await pressRole('radio', 'Contact');
};

it('shows the link of a kept card offline after a restart', async () => {
  await openStudioAsMember(app, {
    profile: {referralUrl: 'https://shop.example/r/1'},
  });
  await shareCard();
  await app.setAirplaneMode(true);
  await restartInStudio(app);
  await openKeptCard();

  await pressButton('Show code');

  expect(readCode()).toBe('https://shop.example/r/1');
});

it.each([
  'Олександра Щербатюк',
  'Κωνσταντίνα Παπαδοπούλου',
  'Berg, Anna \\ Tea',
])('encodes the name %s for an independent vCard parser', async displayName => {
  await showContactCode({displayName});

  expect(readContactField('fn')).toBe(displayName);
});

it('encodes the phone as it is dialed', async () => {
  await showContactCode({phone: '+49 (0) 171 / 123-45'});

  expect(readContactField('tel')).toBe('+4917112345');
});

it('encodes the email address', async () => {
  await showContactCode({email: 'anna@example.com'});

  expect(readContactField('email')).toBe('anna@example.com');
});

it('shares the contact that it shows', async () => {
  await showContactCode();

  await pressButton('Share contact');

  expect(app.adapters.shareSheet.sharedContacts).toEqual([readCode()]);
});
