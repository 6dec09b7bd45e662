import {screen} from '@testing-library/react-native';
import {
  getExportButton,
  getQrLink,
  openStudio,
  openStudioAsMember,
  typeInField,
  verifySubdomain,
} from '../../../../../test/support/studio';
import {setUpTestApp} from '../../../../../test/support/testApp';
import {findText} from '../../../../../test/support/user';

const app = setUpTestApp();

describe('the subdomain', () => {
  const REFERRAL_URL = 'https://shop.example/r/AB1234';

  beforeEach(() =>
    openStudioAsMember(app, {
      profile: {
        memberId: 'AB1234',
        verifiedSubdomain: 'garden',
        referralUrl: REFERRAL_URL,
      },
    }),
  );

  it.each(['Garden ', 'https://garden.members.example/shop?x=1'])(
    '%j is verified as "garden"',
    async text => {
      await verifySubdomain(text);

      await findText('Verified');
      expect(screen.getByLabelText('Subdomain')).toHaveDisplayValue('garden');
    },
  );

  it.each([
    'my_garden',
    'https://garden.other.example',
    'https://other.example/garden.members.example',
  ])('%j is a format error', async text => {
    await typeInField('Subdomain', text);

    expect(
      screen.getByRole('alert', {
        name: 'Use 3–30 lowercase letters, digits or hyphens.',
      }),
    ).toBeOnTheScreen();
    expect(getExportButton()).toBeDisabled();
  });

  describe('of another member', () => {
    beforeEach(async () => {
      await verifySubdomain('clara');
      await findText('Not verified. Your card won’t use this link.');
    });

    it('leaves the referral link on the card', () => {
      expect(getQrLink()).toBe(REFERRAL_URL);
    });

    it('does not block the export', () => {
      expect(getExportButton()).toBeEnabled();
    });
  });

  it('is not called unverified when it could not be checked', async () => {
    app.backend.failureStatus = 500;

    await verifySubdomain('meadow');

    await findText(/^We couldn’t check this link/);
    expect(screen.queryByText(/^Not verified/)).not.toBeOnTheScreen();
  });

  it('is verified when the profile gained it after the lookup', async () => {
    app.backend.content.profiles[0].verifiedSubdomain = 'meadow';

    await verifySubdomain('meadow');

    expect(await findText('Verified')).toBeOnTheScreen();
  });

  it.each([
    ['Member ID', 'ab1234'],
    ['Subdomain', 'GARDEN'],
  ])('loses its verification when "%s" is edited', async (label, text) => {
    await verifySubdomain('garden');

    await typeInField(label, text);

    expect(screen.queryByText('Verified')).not.toBeOnTheScreen();
    expect(getQrLink()).toBe(REFERRAL_URL);
  });

  it('loses a stored verification that the profile does not confirm', async () => {
    await verifySubdomain('garden');
    await app.quit();

    await openStudio(app, {
      profiles: [
        {
          memberId: 'AB1234',
          verifiedSubdomain: null,
          referralUrl: REFERRAL_URL,
        },
      ],
    });

    await findText(/^Not verified/);
    expect(getQrLink()).toBe(REFERRAL_URL);
  });
});
