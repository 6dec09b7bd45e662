import {screen} from '@testing-library/react-native';
import {shareCard} from '../../../../../test/support/keptCards';
import {
  openExport,
  openStudioAsMember,
  restartInStudio,
  verifySubdomain,
} from '../../../../../test/support/studio';
import {setUpTestApp} from '../../../../../test/support/testApp';
import {findText, pressButton} from '../../../../../test/support/user';

const app = setUpTestApp();

const queryMemberIdField = () => screen.queryByLabelText('Member ID');

beforeEach(async () => {
  await openStudioAsMember(app, {
    profile: {memberId: 'AB1234', verifiedSubdomain: 'garden'},
  });
  await verifySubdomain('garden');
});

it('does not replace the fields when the card is only previewed', async () => {
  await openExport();

  await pressButton('Close');

  await findText('Card type');
  expect(queryMemberIdField()).toBeOnTheScreen();
});

describe('after a card was shared', () => {
  beforeEach(() => shareCard());

  it('shows the member’s link in place of the fields', () => {
    expect(
      screen.getByRole('button', {name: 'garden.members.example'}),
    ).toBeOnTheScreen();
    expect(queryMemberIdField()).not.toBeOnTheScreen();
  });

  it('reopens the fields on Change', async () => {
    await pressButton('Change');

    expect(queryMemberIdField()).toHaveDisplayValue('AB1234');
  });

  it('reopens the fields when the lookup fails', async () => {
    app.backend.failureStatus = 500;

    await restartInStudio(app);

    await findText(/We can’t reach your profile/);
    expect(queryMemberIdField()).toBeOnTheScreen();
  });
});
