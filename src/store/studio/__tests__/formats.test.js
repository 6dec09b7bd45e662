// Phones hold data in these formats, so later releases must open them. Never edit the fixtures.
import {queryCardTiles} from '../../../../test/support/keptCards';
import {storeSlice} from '../../../../test/support/storage';
import {setUpTestApp} from '../../../../test/support/testApp';
import {openTab} from '../../../../test/support/user';
import version1 from '../../persistence/__tests__/formatVersion1.json';
import {selectDraft} from '../studioDraftSlice';
import version2 from './formatVersion2.json';

const app = setUpTestApp();

it('opens a draft of version 1, with its message on its own card type', async () => {
  const {message, ...otherFields} = version1.slices.studioDraft;
  storeSlice(app, 'studioDraft', version1.slices.studioDraft, 1);

  await app.launch();

  expect(selectDraft(app.store.getState())).toMatchObject({
    ...otherFields,
    messages: {invitation: '', product: '', business: message},
  });
});

it('opens a draft of version 2 unchanged', async () => {
  storeSlice(app, 'studioDraft', version2.studioDraft, 2);

  await app.launch();

  expect(selectDraft(app.store.getState())).toMatchObject(version2.studioDraft);
});

it('lists a kept card of version 2', async () => {
  app.adapters.fileStorage.files
    .set('cards/a.png', 'pixels')
    .set('cards/a.json', JSON.stringify(version2.keptCardFile));
  await app.launch();

  await openTab('Studio');
  await openTab('My cards');

  expect(queryCardTiles()[0]).toHaveAccessibleName(
    'Invitation, Verkostung, Tea, Komm mit, 5 June, Deutsch',
  );
});
