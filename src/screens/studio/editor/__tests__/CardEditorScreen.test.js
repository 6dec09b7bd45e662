import {act, fireEvent, screen} from '@testing-library/react-native';
import {Dimensions, ScrollView, View} from 'react-native';
import {
  addProducts,
  chooseCardLanguage,
  getCardImages,
  getCardImageUris,
  openStudio,
  openStudioAsMember,
  pickPhoto,
  queryCardText,
  restartInStudio,
  typeInField,
  verifySubdomain,
} from '../../../../../test/support/studio';
import {setUpTestApp} from '../../../../../test/support/testApp';
import {
  findText,
  pressButton,
  pressRole,
} from '../../../../../test/support/user';
import german from '../../../../i18n/locales/de.json';

const app = setUpTestApp();

it('restores the whole draft after a restart', async () => {
  await openStudioAsMember(app, {
    profile: {verifiedSubdomain: 'garden'},
    products: [{name: 'Tea'}],
  });
  await verifySubdomain('garden');
  await pickPhoto(app, 'me.jpg');
  await addProducts('Tea');
  for (const name of ['Business card', 'Dark', 'Portrait · Story']) {
    await pressRole('radio', name);
  }
  await typeInField('Personal message', 'Hello');

  await restartInStudio(app);

  await findText('Verified');
  await findText('Tea');
  expect(queryCardText('Hello')).not.toBeNull();
  expect(getCardImageUris()).toContain('file:///documents/me.jpg');
  expect(
    screen.getAllByRole('radio', {
      name: /Business card|Dark|Portrait/,
      checked: true,
    }),
  ).toHaveLength(3);
});

it('loads the preview’s images again after an outage and Retry', async () => {
  await openStudioAsMember(app, {products: [{name: 'Tea'}]});
  await addProducts('Tea');
  app.backend.isOffline = true;
  await restartInStudio(app);
  await findText(/We can’t reach your profile/);
  await act(async () => fireEvent(getCardImages()[0], 'error'));
  app.backend.isOffline = false;

  await pressButton('Retry');

  await findText('Anna Berg');
  expect(getCardImages()).toHaveLength(1);
});

it.each(['Invitation', 'Product card', 'Business card'])(
  '%s says that the member is independent',
  async type => {
    await openStudioAsMember(app);

    await pressRole('radio', type);

    expect(queryCardText(/^INDEPENDENT MEMBER/)).not.toBeNull();
  },
);

it('prints the card in the card’s language', async () => {
  await openStudio(app);

  await chooseCardLanguage('German');

  expect(queryCardText(german.card.catalog)).not.toBeNull();
});

it('keeps the app’s language when the card’s language changes', async () => {
  await openStudio(app);

  await chooseCardLanguage('German');

  expect(screen.getByText('Card type')).toBeOnTheScreen();
});

describe('scrolling', () => {
  const emitEditorEvent = (eventName, nativeEvent) =>
    act(async () =>
      fireEvent(screen.getByTestId('studio-editor'), eventName, {nativeEvent}),
    );

  beforeEach(async () => {
    Dimensions.set({window: {width: 390, height: 844, scale: 3, fontScale: 1}});
    await openStudio(app);
    await emitEditorEvent('scroll', {contentOffset: {y: 200}});
  });

  it('pins a strip that counts the steps to finish', async () => {
    await pressRole('radio', 'Product card');

    expect(screen.getByText('2 steps to finish')).toBeOnTheScreen();
  });

  it('counts an invalid field as a step to fix', async () => {
    await typeInField('Member ID', '123');

    expect(screen.getByText('1 step to fix')).toBeOnTheScreen();
  });

  it('brings the focused field above the keyboard', async () => {
    const stepFrame = {top: 700, height: 100};
    View.prototype.measureLayout.mockImplementation((ancestor, onSuccess) =>
      onSuccess(0, stepFrame.top, 358, stepFrame.height),
    );
    fireEvent(screen.getByLabelText('Personal message'), 'focus');

    await emitEditorEvent('layout', {layout: {height: 300}});

    const [{y: offset}] = ScrollView.prototype.scrollTo.mock.lastCall;
    expect(offset + 300).toBe(stepFrame.top + stepFrame.height + 8);
  });

  it('hides the strip when the keyboard leaves room for the field only', async () => {
    await emitEditorEvent('layout', {layout: {height: 170}});

    expect(screen.queryByText('1 step to finish')).not.toBeOnTheScreen();
  });
});
