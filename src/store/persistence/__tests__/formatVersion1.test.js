// Phones hold data in this format, so later releases must open it. Never edit the fixture.
import {screen} from '@testing-library/react-native';
import {setUpTestApp} from '../../../../test/support/testApp';
import {
  findText,
  openTab,
  pressButton,
  pressRole,
} from '../../../../test/support/user';
import {selectNotificationPrefs} from '../../notifications/notificationsSlice';
import {files, slices} from './formatVersion1.json';

const app = setUpTestApp();

// redux-persist encodes each field of a slice separately.
const encodeSlice = fields =>
  JSON.stringify(
    Object.fromEntries(
      Object.entries(fields).map(([name, value]) => [
        name,
        JSON.stringify(value),
      ]),
    ),
  );

beforeEach(async () => {
  for (const [key, fields] of Object.entries(slices)) {
    app.adapters.keyValueStorage.values.set(
      key,
      encodeSlice({...fields, _persist: {version: 1, rehydrated: true}}),
    );
  }
  for (const [path, content] of Object.entries(files)) {
    app.adapters.fileStorage.files.set(path, JSON.stringify(content));
  }
  await app.setAirplaneMode(true);
  await app.launch({isFirstLaunch: true});
});

it('opens the cached list', async () => {
  expect(await findText('Cached article')).toBeOnTheScreen();
});

it('opens the saved articles', async () => {
  await pressRole('checkbox', 'Saved');

  expect(await findText('Saved article')).toBeOnTheScreen();
});

it('opens a download in the stored font size', async () => {
  await pressButton('Downloaded article');

  expect(await findText('Stored body')).toHaveStyle({fontSize: 21.25});
});

it('opens the Studio draft', async () => {
  await openTab('Studio');

  expect(screen.getByDisplayValue('Join me for tea')).toBeOnTheScreen();
});

it('opens the notification preferences', () => {
  expect(selectNotificationPrefs(app.store.getState())).toEqual(
    slices.notifications.prefs,
  );
});
