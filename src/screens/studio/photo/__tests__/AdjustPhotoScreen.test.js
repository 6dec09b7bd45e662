import {act, fireEvent, screen} from '@testing-library/react-native';
import {Dimensions, Image} from 'react-native';
import {createGestureController} from 'react-native-gesture-handler/jest-utils';
import {
  getCardImages,
  getCardImageUris,
  openAdjustPhoto,
  openStudioAsMember,
  pickPhoto,
} from '../../../../../test/support/studio';
import {setUpTestApp} from '../../../../../test/support/testApp';
import {
  findRole,
  findText,
  pressButton,
  pressRole,
} from '../../../../../test/support/user';

const app = setUpTestApp();

const PROFILE_PHOTO_URL = 'https://photos.example/anna.jpg';

const performGesture = (testId, startEvent, event) =>
  act(async () => {
    const gesture = createGestureController(testId);
    gesture.begin();
    gesture.activate(startEvent);
    gesture.update(event);
    gesture.end(event);
  });

const getCardPhoto = () => getCardImages()[0];

/** A length of the photo in exported pixels. The live preview is 240 dp wide. */
const getPhotoPixels = name => (getCardPhoto().props.style[name] * 1080) / 240;

beforeEach(async () => {
  Dimensions.set({window: {width: 390, height: 844, scale: 3, fontScale: 1}});
  await openStudioAsMember(app, {profile: {photoUrl: PROFILE_PHOTO_URL}});
  await pressRole('radio', 'Business card');
});

describe('the photo', () => {
  it('is the picked one instead of the profile’s', async () => {
    await pickPhoto(app, 'me.jpg');

    expect(getCardImageUris()).toEqual(['file:///documents/me.jpg']);
  });

  it('stays, without an error, when the picker is cancelled', async () => {
    await pickPhoto(app, null);

    expect(getCardImageUris()).toEqual([PROFILE_PHOTO_URL]);
    expect(screen.queryByText(/couldn’t be added/)).not.toBeOnTheScreen();
  });

  it('reports a failure of the picker', async () => {
    app.adapters.photoPicker.pickPhoto = () =>
      Promise.reject(new Error('others'));
    await openAdjustPhoto();

    await pressButton('Change photo');

    expect(
      await findText('This photo couldn’t be added. Try another one.'),
    ).toBeOnTheScreen();
  });

  it('keeps only the file that was picked last', async () => {
    await pickPhoto(app, 'first.jpg');

    await pickPhoto(app, 'second.jpg');

    expect([...app.adapters.photoPicker.fileNames]).toEqual(['second.jpg']);
  });

  it('is the profile’s again when the picked one is removed', async () => {
    await pickPhoto(app, 'me.jpg');
    await openAdjustPhoto();

    await pressButton('Remove photo');

    expect(getCardImageUris()).toEqual([PROFILE_PHOTO_URL]);
  });

  it('is replaced by the cover when it is removed', async () => {
    await openAdjustPhoto();

    await pressButton('Remove photo');

    expect(getCardImageUris()).toEqual([
      expect.stringContaining('cover-linden-bloom'),
    ]);
  });

  it('can be taken from the profile again', async () => {
    await openAdjustPhoto();
    await pressButton('Remove photo');

    await pressButton('Use profile photo');

    expect(getCardImageUris()).toEqual([PROFILE_PHOTO_URL]);
  });

  it('can be adjusted after a failure and Retry', async () => {
    jest
      .spyOn(Image, 'getSize')
      .mockImplementationOnce((uri, onSuccess, onFailure) => onFailure());
    await openAdjustPhoto();
    await findText('This photo didn’t load.');

    await pressButton('Retry');

    expect(await findRole('button', 'Done')).toBeEnabled();
  });
});

// The card's frame is 440 × 540, and the screen shows it 264 wide.
describe('the crop of a photo that is twice as wide as high', () => {
  beforeEach(() => openAdjustPhoto());

  it('follows a drag', async () => {
    await performGesture('photo-pan', {translationX: 0}, {translationX: 60});

    await pressButton('Done');

    expect(getPhotoPixels('left')).toBeCloseTo(-320 + 100);
  });

  it('stops at the edge of the photo', async () => {
    await performGesture('photo-pan', {translationX: 0}, {translationX: 900});

    await pressButton('Done');

    expect(getPhotoPixels('left')).toBeCloseTo(0);
  });

  it('follows a pinch', async () => {
    await performGesture('photo-pinch', {scale: 1}, {scale: 2});

    await pressButton('Done');

    expect(getPhotoPixels('height')).toBeCloseTo(1080);
  });

  it('follows the zoom button', async () => {
    await pressButton('Zoom in');

    await pressButton('Done');

    expect(getPhotoPixels('height')).toBeCloseTo(540 * 1.25);
  });

  it('follows a screen reader’s action', async () => {
    fireEvent(
      screen.getByRole('img', {name: 'Your photo'}),
      'accessibilityAction',
      {nativeEvent: {actionName: 'moveLeft'}},
    );

    await pressButton('Done');

    expect(getPhotoPixels('left')).toBeCloseTo(-320 - 40);
  });

  it('is discarded by Close', async () => {
    await pressButton('Zoom in');

    await pressButton('Close');

    expect(getCardPhoto()).toHaveStyle({height: '100%'});
  });

  it('does not apply to the next photo', async () => {
    await pressButton('Zoom in');
    await pressButton('Done');

    await pickPhoto(app, 'me.jpg');

    expect(getPhotoPixels('height')).toBeCloseTo(540);
  });
});
