import {act, screen} from '@testing-library/react-native';
import {rejectOnce} from '../../../../../test/support/rejectOnce';
import {
  addProducts,
  emitImageEvents,
  layOutOffscreenCard,
  openExport,
  openStudioAsMember,
} from '../../../../../test/support/studio';
import {setUpTestApp} from '../../../../../test/support/testApp';
import {advanceTime, waitUntil} from '../../../../../test/support/time';
import {
  findText,
  pressButton,
  pressRole,
} from '../../../../../test/support/user';

const app = setUpTestApp();

const FIRST_CAPTURE_URI = 'file:///caches/card-1.png';
const DENIED_NOTE = 'Photo access is off, but you can still share your card.';
const MISSING_IMAGES_WARNING = /Some pictures didn’t load/;

const getCaptureSizes = () => [...app.adapters.viewCapture.sizesByUri.values()];

const querySaveButton = () => screen.queryByRole('button', {name: 'Save'});

describe('a card without images', () => {
  beforeEach(() =>
    openStudioAsMember(app, {
      profile: {referralUrl: 'https://shop.example/r/1'},
    }),
  );

  it.each([
    ['Square · Post', 1080],
    ['Portrait · Story', 1920],
  ])('in the format %s is captured at 1080 × %d', async (format, height) => {
    await pressRole('radio', format);

    await openExport();

    expect(getCaptureSizes()).toEqual([{width: 1080, height}]);
  });

  it('says where its QR code leads', async () => {
    await openExport();

    expect(screen.getByText('Opens shop.example/r/1')).toBeOnTheScreen();
  });

  it('is saved to the photo library', async () => {
    await openExport();

    await pressButton('Save');

    await findText('Saved to your photos');
    expect(app.adapters.photoLibrary.savedUris).toEqual([FIRST_CAPTURE_URI]);
  });

  it('is shared as an image', async () => {
    await openExport();

    await pressButton('Share');

    expect(app.adapters.shareSheet.sharedImageUris).toEqual([
      FIRST_CAPTURE_URI,
    ]);
  });

  it('is shared as a link', async () => {
    await openExport();

    await pressButton('Share link');

    expect(app.adapters.shareSheet.sharedLinks).toEqual([
      {title: 'Take a look at Tilia', url: 'https://shop.example/r/1'},
    ]);
  });

  it('can only be shared when photo access was denied earlier', async () => {
    app.adapters.photoLibrary.isDenied = true;

    await openExport();

    await findText(DENIED_NOTE);
    expect(querySaveButton()).not.toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Share'})).toBeEnabled();
  });

  it('can only be shared once the permission is denied', async () => {
    await openExport();
    app.adapters.photoLibrary.isDenied = true;

    await pressButton('Save');

    await findText(DENIED_NOTE);
    expect(querySaveButton()).not.toBeOnTheScreen();
  });

  it.each([
    ['Save', 'photoLibrary', 'saveImage', /^Couldn’t save/],
    ['Share', 'shareSheet', 'shareImage', /^Sharing didn’t work/],
    ['Share link', 'shareSheet', 'shareLink', /^Sharing didn’t work/],
  ])(
    'reports a failure of "%s"',
    async (label, adapterName, functionName, message) => {
      rejectOnce(app.adapters[adapterName], functionName);
      await openExport();

      await pressButton(label);

      expect(await findText(message)).toBeOnTheScreen();
    },
  );

  it('is captured again after a failure and Retry', async () => {
    rejectOnce(app.adapters.viewCapture, 'captureView');
    await openExport();
    await findText(/We couldn’t create your card/);

    await pressButton('Retry');
    await layOutOffscreenCard();

    expect(querySaveButton()).toBeEnabled();
  });

  it('leaves no file after the screen closes', async () => {
    await openExport();

    await pressButton('Close');

    await waitUntil(() => expect(getCaptureSizes()).toEqual([]));
  });

  it('leaves no file when the screen closes during the capture', async () => {
    const {viewCapture} = app.adapters;
    let finishCapture;
    viewCapture.captureView = () =>
      new Promise(resolve => (finishCapture = resolve));
    const removeCapture = jest.spyOn(viewCapture, 'removeCapture');
    await openExport();
    await pressButton('Close');
    await advanceTime(2000);

    await act(async () => finishCapture(FIRST_CAPTURE_URI));

    expect(removeCapture).toHaveBeenCalledWith(FIRST_CAPTURE_URI);
  });
});

describe('a card with two images', () => {
  beforeEach(async () => {
    await openStudioAsMember(app, {
      profile: {photoUrl: '/media/anna.jpg'},
      products: [{name: 'Tea'}],
    });
    await addProducts('Tea');
    await openExport();
  });

  it('is not captured while one is loading', async () => {
    await emitImageEvents('load');

    expect(getCaptureSizes()).toEqual([]);
    expect(querySaveButton()).toBeDisabled();
  });

  it('is captured once when both have loaded', async () => {
    await emitImageEvents('load', 'load');

    expect([...app.adapters.viewCapture.sizesByUri.keys()]).toEqual([
      FIRST_CAPTURE_URI,
    ]);
  });

  it('warns instead of offering Save when one fails', async () => {
    await emitImageEvents('load', 'error');

    expect(
      screen.getByRole('alert', {name: MISSING_IMAGES_WARNING}),
    ).toBeOnTheScreen();
    expect(querySaveButton()).not.toBeOnTheScreen();
  });

  it('warns when one has not loaded after 15 seconds', async () => {
    await emitImageEvents('load');

    await advanceTime(15_000);

    expect(screen.getByText(MISSING_IMAGES_WARNING)).toBeOnTheScreen();
  });

  it('can be saved without the image that failed', async () => {
    await emitImageEvents('load', 'error');

    await pressButton('Use anyway');
    await pressButton('Save');

    expect(app.adapters.photoLibrary.savedUris).toEqual([FIRST_CAPTURE_URI]);
  });

  it('is saved from a new capture after Retry', async () => {
    await emitImageEvents('load', 'error');

    await pressButton('Retry');
    await layOutOffscreenCard();
    await emitImageEvents('load', 'load');
    await pressButton('Save');

    expect(app.adapters.photoLibrary.savedUris).toEqual([
      'file:///caches/card-2.png',
    ]);
  });
});

it('waits for the cover that replaces the failed photo of a business card', async () => {
  await openStudioAsMember(app, {profile: {photoUrl: '/media/anna.jpg'}});
  await pressRole('radio', 'Business card');
  await openExport();

  await emitImageEvents('error');
  expect(getCaptureSizes()).toHaveLength(0);

  await emitImageEvents('load');
  expect(getCaptureSizes()).toHaveLength(1);
});
