import {screen} from '@testing-library/react-native';
import {
  listCardFiles,
  openKeptCard,
  pressMenuItem,
  queryCardTiles,
  shareCard,
} from '../../../../../test/support/keptCards';
import {
  chooseEvent,
  getCardImageUris,
  openStudioAsMember,
  pickPhoto,
  queryCardText,
  restartInStudio,
  typeInField,
} from '../../../../../test/support/studio';
import {setUpTestApp} from '../../../../../test/support/testApp';
import {
  findText,
  openTab,
  pressButton,
  pressRole,
} from '../../../../../test/support/user';

const app = setUpTestApp();

const deleteKeptCard = async () => {
  await openKeptCard();
  await pressMenuItem('Delete');
  await pressButton('Delete');
};

beforeEach(() =>
  openStudioAsMember(app, {
    profile: {referralUrl: 'https://shop.example/r/1'},
    events: [{title: 'Tasting', startsAt: '2027-06-12T12:00:00.000Z'}],
  }),
);

describe('offline after a restart', () => {
  const readImages = uris =>
    uris.map(uri =>
      app.adapters.fileStorage.files.get(uri.replace('file:///documents/', '')),
    );

  beforeEach(async () => {
    await shareCard();
    app.adapters.shareSheet.sharedImageUris.length = 0;
    await app.setAirplaneMode(true);
    await restartInStudio(app);
    await openTab('My cards');
    await pressButton('Invitation, 8 June');
  });

  it('shares the captured image with the fourth tap from launch', async () => {
    await pressButton('Share');

    expect(readImages(app.adapters.shareSheet.sharedImageUris)).toEqual([
      'copy of file:///caches/card-1.png',
    ]);
  });

  it('saves the captured image', async () => {
    await pressButton('Save');

    expect(readImages(app.adapters.photoLibrary.savedUris)).toEqual([
      'copy of file:///caches/card-1.png',
    ]);
  });

  it('shares the member’s link', async () => {
    await pressMenuItem('Share link');

    expect(app.adapters.shareSheet.sharedLinks).toMatchObject([
      {url: 'https://shop.example/r/1'},
    ]);
  });
});

describe('"Edit a copy"', () => {
  beforeEach(async () => {
    await typeInField('Personal message', 'Come along');
    await pickPhoto(app, 'first.jpg');
    await shareCard();
  });

  const editCopy = async () => {
    await openKeptCard();
    await pressMenuItem('Edit a copy');
  };

  it('restores the card’s message', async () => {
    await pressRole('radio', 'Business card');
    await pickPhoto(app, 'second.jpg');

    await editCopy();

    await findText('Card type');
    expect(queryCardText('Come along')).not.toBeNull();
  });

  it('restores a photo that was replaced since', async () => {
    await pressRole('radio', 'Business card');
    await pickPhoto(app, 'second.jpg');

    await editCopy();

    await findText('Card type');
    expect(getCardImageUris()).toEqual(['file:///documents/first.jpg']);
  });

  it('keeps the fields of the other card types', async () => {
    await pressRole('radio', 'Business card');
    await typeInField('Phone', '555 010 482');

    await editCopy();

    await pressRole('radio', 'Business card');
    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('555 010 482');
  });

  it('asks before it replaces a message that is on no kept card', async () => {
    await typeInField('Personal message', 'New words');

    await editCopy();

    expect(await findText('Replace your message?')).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  beforeEach(async () => {
    await pickPhoto(app, 'first.jpg');
    await shareCard();
  });

  it('frees the card’s files', async () => {
    await deleteKeptCard();

    await findText('No cards yet');
    expect(listCardFiles(app)).toEqual([]);
  });

  it('frees a photo that only this card used', async () => {
    await pickPhoto(app, 'second.jpg');

    await deleteKeptCard();

    expect([...app.adapters.photoPicker.fileNames]).toEqual(['second.jpg']);
  });

  it('keeps a photo that the draft uses', async () => {
    await deleteKeptCard();

    expect([...app.adapters.photoPicker.fileNames]).toEqual(['first.jpg']);
  });

  it('keeps the card when its file cannot be removed', async () => {
    jest
      .spyOn(app.adapters.fileStorage, 'removeFile')
      .mockRejectedValueOnce(new Error('EIO'));

    await deleteKeptCard();

    await findText('This card couldn’t be deleted.');
    expect(queryCardTiles()).toHaveLength(1);
  });
});

describe('an invitation to an event', () => {
  beforeEach(async () => {
    await chooseEvent('Tasting');
    await shareCard();
  });

  it('is tagged once the event has ended', async () => {
    jest.setSystemTime(new Date('2027-06-13T00:00:00Z'));
    await restartInStudio(app);

    await openTab('My cards');

    expect(await findText('Event ended')).toBeOnTheScreen();
  });

  it('warns when the event was withdrawn', async () => {
    app.backend.content.events = [];
    await restartInStudio(app);

    await openKeptCard();

    expect(
      await findText('This event is no longer available.'),
    ).toBeOnTheScreen();
  });

  it('warns when the event has moved', async () => {
    app.backend.content.events[0].location = 'The barn';
    await restartInStudio(app);

    await openKeptCard();

    expect(
      await findText(/^The event’s time or place has changed/),
    ).toBeOnTheScreen();
  });
});
