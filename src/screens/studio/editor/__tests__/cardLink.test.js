import {screen} from '@testing-library/react-native';
import {
  addProducts,
  getCardImageUris,
  getExportButton,
  getQrLink,
  openStudio,
  openStudioAsMember,
  pickPhoto,
  queryCardText,
  typeInField,
  verifySubdomain,
} from '../../../../../test/support/studio';
import {setUpTestApp} from '../../../../../test/support/testApp';
import {
  findText,
  pressButton,
  pressRole,
} from '../../../../../test/support/user';

const app = setUpTestApp();

const CARD_TYPES = ['Invitation', 'Business card', 'Product card'];
const UNREACHABLE_WARNING = /We can’t reach your profile/;

/** Prepares a card of `type` with two products, for the member AB1234. */
const prepareCard = async type => {
  await openStudio(app, {
    profiles: [
      {
        memberId: 'AB1234',
        displayName: 'Anna Berg',
        referralUrl: 'https://shop.example/r/AB1234',
        verifiedSubdomain: 'garden',
      },
    ],
    products: [
      {name: 'Balm', shopPath: '/p/balm'},
      {name: 'Tea', shopPath: '/p/tea'},
    ],
  });
  await pressRole('radio', type);
  await addProducts('Tea', 'Balm');
};

it.each([
  ['Invitation', 'https://garden.members.example'],
  ['Business card', 'https://garden.members.example'],
  ['Product card', 'https://shop.example/p/tea'],
])('%s with a verified subdomain opens %s', async (type, expectedLink) => {
  await prepareCard(type);

  await typeInField('Member ID', 'AB1234');
  await verifySubdomain('garden');

  await findText('Verified');
  expect(getQrLink()).toBe(expectedLink);
});

it.each([
  ['Invitation', 'https://shop.example/r/AB1234'],
  ['Business card', 'https://shop.example/r/AB1234'],
  ['Product card', 'https://shop.example/p/tea'],
])(
  '%s with a subdomain that was only typed opens %s',
  async (type, expectedLink) => {
    await prepareCard(type);

    await typeInField('Member ID', 'AB1234');
    await typeInField('Subdomain', 'garden');

    await findText('Anna Berg');
    expect(getQrLink()).toBe(expectedLink);
  },
);

it.each(CARD_TYPES)('%s cannot be exported for an unknown ID', async type => {
  await prepareCard(type);

  await typeInField('Member ID', 'ZZ9999');

  await findText('Profile not found. Check your member ID.');
  expect(getExportButton()).toBeDisabled();
});

it.each(CARD_TYPES)(
  '%s opens the catalog when the lookup fails',
  async type => {
    await prepareCard(type);
    app.backend.failureStatus = 500;

    await typeInField('Member ID', 'AB1234');

    await findText(UNREACHABLE_WARNING);
    expect(getQrLink()).toBe('https://www.example/catalog');
    expect(getExportButton()).toBeEnabled();
  },
);

it('adds the configured referral parameter to a product link', async () => {
  app.config.referralParameter = 'ref';
  await prepareCard('Product card');

  await typeInField('Member ID', 'ab1234');

  await findText('Anna Berg');
  expect(getQrLink()).toBe('https://shop.example/p/tea?ref=AB1234');
});

it('rejects a link that is too long for a QR code', async () => {
  await openStudio(app, {
    profiles: [
      {
        memberId: 'AB1234',
        referralUrl: 'https://shop.example/'.padEnd(501, 'a'),
      },
    ],
  });

  await typeInField('Member ID', 'AB1234');

  await findText(/too long for a QR code/);
  expect(getExportButton()).toBeDisabled();
});

it('keeps the member’s link when a later refresh fails', async () => {
  await openStudioAsMember(app, {
    profile: {referralUrl: 'https://shop.example/r/1'},
  });
  app.backend.failureStatus = 500;

  await verifySubdomain('garden');

  await findText(/^We couldn’t check this link/);
  expect(getQrLink()).toBe('https://shop.example/r/1');
});

describe('when the lookup is rate limited', () => {
  beforeEach(async () => {
    await prepareCard('Invitation');
    app.backend.failureStatus = 429;
    await typeInField('Member ID', 'AB1234');
    await findText(UNREACHABLE_WARNING);
  });

  it('prints "Browse the catalog" instead of the name', () => {
    expect(queryCardText('Browse the catalog')).not.toBeNull();
  });

  it('omits a picked photo from the card', async () => {
    await pickPhoto(app, 'me.jpg');

    expect(queryCardText('Browse the catalog')).not.toBeNull();
    expect(getCardImageUris()).not.toContain('file:///documents/me.jpg');
  });

  it('shows no toast beside the warning', () => {
    expect(screen.queryByText(/Couldn’t refresh/)).not.toBeOnTheScreen();
  });

  it('uses the profile after Retry', async () => {
    app.backend.failureStatus = null;

    await pressButton('Retry');

    await findText('Anna Berg');
    expect(getQrLink()).toBe('https://shop.example/r/AB1234');
  });
});
