import {screen} from '@testing-library/react-native';
import {
  captureCard,
  listCardFiles,
  queryCardTiles,
  shareCard,
} from '../../../../../test/support/keptCards';
import {rejectOnce} from '../../../../../test/support/rejectOnce';
import {
  chooseCardLanguage,
  openStudioAsMember,
  restartInStudio,
  typeInField,
} from '../../../../../test/support/studio';
import {setUpTestApp} from '../../../../../test/support/testApp';
import {advanceTime} from '../../../../../test/support/time';
import {
  findRole,
  findText,
  openTab,
  pressButton,
} from '../../../../../test/support/user';

const app = setUpTestApp();

const KEEP_FAILURE = /^This card couldn’t be kept/;

const restartInMyCards = async () => {
  await restartInStudio(app);
  await openTab('My cards');
};

beforeEach(() => openStudioAsMember(app));

it.each(['Save', 'Share', 'Share link'])('"%s" keeps the card', async label => {
  await captureCard();

  await pressButton(label);

  await restartInMyCards();
  expect(queryCardTiles()).toHaveLength(1);
});

it('keeps nothing when the card is only previewed', async () => {
  await captureCard();

  await pressButton('Close');
  await openTab('My cards');

  expect(await findText('No cards yet')).toBeOnTheScreen();
});

it('leads from the empty state to the editor', async () => {
  await openTab('My cards');

  await pressButton('Create a card');

  expect(screen.getByRole('tab', {name: 'Create'})).toBeSelected();
});

it('keeps the same card once, also across a restart', async () => {
  await shareCard();
  await restartInStudio(app);

  await shareCard();

  await openTab('My cards');
  expect(queryCardTiles()).toHaveLength(1);
});

it('lists a changed card before the earlier one', async () => {
  await shareCard();
  await advanceTime(1000);
  await typeInField('Personal message', 'Hello');

  await shareCard();

  await restartInMyCards();
  expect(queryCardTiles()).toHaveLength(2);
  expect(queryCardTiles()[0]).toHaveAccessibleName('Invitation, Hello, 8 June');
});

it('tags a card whose language is not the app’s', async () => {
  await chooseCardLanguage('German');
  await shareCard();

  await openTab('My cards');

  expect(queryCardTiles()[0]).toHaveTextContent(/Deutsch/);
});

it.each(['importFile', 'writeText'])(
  'leaves no file when %s fails',
  async functionName => {
    await captureCard();
    rejectOnce(app.adapters.fileStorage, functionName);

    await pressButton('Share');

    await findRole('alert', KEEP_FAILURE);
    expect(listCardFiles(app)).toEqual([]);
  },
);

it('shares a card that could not be kept', async () => {
  await captureCard();
  rejectOnce(app.adapters.fileStorage, 'importFile');

  await pressButton('Share');

  expect(app.adapters.shareSheet.sharedImageUris).toHaveLength(1);
});

it('removes an image that a terminated process left behind', async () => {
  app.adapters.fileStorage.files.set('cards/orphan.png', 'pixels');

  await openTab('My cards');

  await findText('No cards yet');
  expect(listCardFiles(app)).toEqual([]);
});

it('lists the other cards beside a file of the wrong shape', async () => {
  await shareCard();
  app.adapters.fileStorage.files.set(
    'cards/a.json',
    '{"version":2,"data":{"card":null}}',
  );

  await restartInMyCards();

  expect(queryCardTiles()).toHaveLength(1);
});

it('lists the cards after a failed read and Retry', async () => {
  await shareCard();
  await restartInStudio(app);
  rejectOnce(app.adapters.fileStorage, 'listFileNames');
  await openTab('My cards');
  await findText('Your cards couldn’t be opened.');

  await pressButton('Retry');

  expect(queryCardTiles()).toHaveLength(1);
});

it('names the limit instead of evicting one of 100 cards', async () => {
  await shareCard();
  const {files} = app.adapters.fileStorage;
  for (const path of listCardFiles(app)) {
    for (let index = 1; index < 100; index++) {
      files.set(path.replace('.', `${index}.`), files.get(path));
    }
  }
  const keptFiles = listCardFiles(app);
  await restartInStudio(app);
  await typeInField('Personal message', 'Hello');
  await captureCard();

  await pressButton('Share');

  await findRole('alert', /^My cards holds up to 100 cards/);
  expect(listCardFiles(app)).toEqual(keptFiles);
});
