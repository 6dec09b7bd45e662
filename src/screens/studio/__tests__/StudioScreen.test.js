import {act, fireEvent, screen} from '@testing-library/react-native';
import {Dimensions, ScrollView, View} from 'react-native';
import {
  addProducts,
  getCardImageUris,
  openStudio,
  openStudioAsMember,
  queryCardText,
  typeInField,
  verifySubdomain,
} from '../../../../test/support/studio';
import {setUpTestApp} from '../../../../test/support/testApp';
import {
  findText,
  openTab,
  pressButton,
  pressRole,
} from '../../../../test/support/user';

const app = setUpTestApp();

const pickPhoto = fileName => {
  app.adapters.photoPicker.nextFileName = fileName;
  return pressButton(/^(Choose|Change) photo$/);
};

it('restores the whole draft after a restart', async () => {
  await openStudioAsMember(app, {
    profile: {verifiedSubdomain: 'garden'},
    products: [{name: 'Tea'}],
  });
  await verifySubdomain('garden');
  await pickPhoto('me.jpg');
  await typeInField('Personal message', 'Hello');
  await addProducts('Tea');
  for (const name of ['Business card', 'Dark', 'Portrait']) {
    await pressRole('radio', name);
  }

  await app.restart();
  await openTab('Studio');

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

describe('the message', () => {
  it('counts its characters against the limit of 80', async () => {
    await openStudio(app);

    await typeInField('Personal message', 'Hello');

    expect(screen.getByText('5 / 80')).toBeOnTheScreen();
    expect(screen.getByLabelText('Personal message')).toHaveProp(
      'maxLength',
      80,
    );
  });

  it('shows markup as it was typed', async () => {
    await openStudio(app);

    await typeInField('Personal message', '<accent>{{id}}');

    expect(queryCardText('<accent>{{id}}')).not.toBeNull();
  });
});

describe('the photo', () => {
  const PROFILE_PHOTO_URL = 'https://photos.example/anna.jpg';

  beforeEach(() =>
    openStudioAsMember(app, {profile: {photoUrl: PROFILE_PHOTO_URL}}),
  );

  it('is the picked one instead of the profile’s', async () => {
    await pickPhoto('me.jpg');

    expect(getCardImageUris()).toEqual(['file:///documents/me.jpg']);
  });

  it('stays, without an error, when the picker is cancelled', async () => {
    await pickPhoto(null);

    expect(getCardImageUris()).toEqual([PROFILE_PHOTO_URL]);
    expect(screen.queryByText(/couldn’t be added/)).not.toBeOnTheScreen();
  });

  it('reports a failure of the picker', async () => {
    app.adapters.photoPicker.pickPhoto = () =>
      Promise.reject(new Error('others'));

    await pressButton('Change photo');

    expect(
      await findText('This photo couldn’t be added. Try another one.'),
    ).toBeOnTheScreen();
  });

  it('keeps only the file that was picked last', async () => {
    await pickPhoto('first.jpg');

    await pickPhoto('second.jpg');

    expect([...app.adapters.photoPicker.fileNames]).toEqual(['second.jpg']);
  });

  it('is the profile’s again when the picked one is removed', async () => {
    await pickPhoto('me.jpg');

    await pressButton('Remove photo');

    expect(getCardImageUris()).toEqual([PROFILE_PHOTO_URL]);
  });

  it('gives way to the cover on a business card when it is removed', async () => {
    await pressRole('radio', 'Business card');

    await pressButton('Remove photo');

    expect(getCardImageUris()).toEqual([
      expect.stringContaining('cover-linden-bloom'),
    ]);
  });

  it('can be taken from the profile again', async () => {
    await pressButton('Remove photo');

    await pressButton('Use profile photo');

    expect(getCardImageUris()).toEqual([PROFILE_PHOTO_URL]);
  });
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
