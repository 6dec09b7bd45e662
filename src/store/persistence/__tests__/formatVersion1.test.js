// Phones hold data in this format, so later releases must open it. Never edit the fixture.
import {screen} from '@testing-library/react-native';
import {storeJsonFiles, storeSlice} from '../../../../test/support/storage';
import {setUpTestApp} from '../../../../test/support/testApp';
import {waitUntil} from '../../../../test/support/time';
import {
  findText,
  openTab,
  pressButton,
  pressRole,
} from '../../../../test/support/user';
import {selectNotificationPrefs} from '../../notifications/notificationsSlice';
import {files, slices} from './formatVersion1.json';

const app = setUpTestApp();

beforeEach(async () => {
  for (const [key, fields] of Object.entries(slices)) {
    storeSlice(app, key, fields, 1);
  }
  storeJsonFiles(app, files);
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

  expect(screen.getByLabelText('Personal message')).toHaveTextContent(
    'Join me for tea',
  );
});

it('opens the notification preferences', () => {
  expect(selectNotificationPrefs(app.store.getState())).toEqual(
    slices.notifications.prefs,
  );
});

it('updates the stored registration without deleting it first', async () => {
  await app.setAirplaneMode(false);

  await waitUntil(() => expect(app.backend.prefsByDeviceId.size).toBe(1));
  expect(app.backend.requests).not.toContain('DELETE /devices/device-0001');
});
