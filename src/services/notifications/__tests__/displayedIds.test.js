import {setUpPollingTestApp} from '../../../../test/support/notifications';
import {waitForPromise} from '../../../../test/support/time';

const app = setUpPollingTestApp();

const STORAGE_KEY = 'displayedNotificationIds';

const publishNumberedNotifications = count =>
  app.publishNotifications(
    ...Array.from({length: count}, (_, index) => ({title: `No. ${index + 1}`})),
  );

beforeEach(() => app.launchRegistered());

it('displays only what is new in a second fetch', async () => {
  app.publishNotifications({title: 'Harvest'});
  await app.runBackgroundFetch();
  app.publishNotifications({title: 'Honey'});

  await app.runBackgroundFetch();

  expect(app.listDisplayedTitles()).toEqual(['Harvest', 'Honey']);
});

it('displays a notification once when two fetches overlap', async () => {
  const {runScheduledTask} = app.adapters.backgroundFetch;
  app.publishNotifications({title: 'Harvest'});
  const heldRequests = app.holdRequests('GET');
  const firstTask = runScheduledTask();
  await heldRequests.waitForRequest();

  const secondTask = runScheduledTask();
  heldRequests.release();
  await waitForPromise(Promise.all([firstTask, secondTask]));

  expect(app.listDisplayedTitles()).toEqual(['Harvest']);
});

it('has stored the ID at the moment the background task finishes', async () => {
  const {backgroundFetch, keyValueStorage} = app.adapters;
  app.publishNotifications({id: '0b0e7a52-3f0c-4d53-9f0a-6a1c2b3d4e5f'});

  const storedIds = await waitForPromise(
    backgroundFetch
      .runScheduledTask()
      .then(() => keyValueStorage.values.get(STORAGE_KEY)),
  );

  expect(storedIds).toBe('0b0e7a52-3f0c-4d53-9f0a-6a1c2b3d4e5f');
});

it('repeats nothing when the displayed IDs cannot be read', async () => {
  app.publishNotifications({title: 'Harvest'});
  await app.runBackgroundFetch();
  app.failStorage('getItem', STORAGE_KEY);

  await app.runBackgroundFetch();

  expect(app.listDisplayedTitles()).toEqual(['Harvest']);
});

it('displays a notification once when the first write of its ID fails', async () => {
  app.publishNotifications({title: 'Harvest'});
  const storageSpy = app.failStorage('setItem', STORAGE_KEY);
  await app.runBackgroundFetch();
  storageSpy.mockRestore();

  await app.runBackgroundFetch();

  expect(app.listDisplayedTitles()).toEqual(['Harvest']);
});

it('retries a notification that the system failed to display', async () => {
  app.publishNotifications({title: 'Harvest'});
  jest
    .spyOn(app.adapters.localNotifications, 'displayNotification')
    .mockRejectedValueOnce(new Error('Display failed.'));
  await app.runBackgroundFetch();

  await app.runBackgroundFetch();

  expect(app.listDisplayedTitles()).toEqual(['Harvest']);
});

it('displays only the newest five of a backlog', async () => {
  publishNumberedNotifications(300);

  await app.runBackgroundFetch();
  await app.runBackgroundFetch();

  expect(app.listDisplayedTitles()).toEqual([
    'No. 296',
    'No. 297',
    'No. 298',
    'No. 299',
    'No. 300',
  ]);
});

it('does not display a dropped notification when a newer one is withdrawn', async () => {
  publishNumberedNotifications(6);
  await app.runBackgroundFetch();
  app.backend.content.notifications.pop();

  await app.runBackgroundFetch();

  expect(app.listDisplayedTitles()).not.toContain('No. 1');
});

it('does not repeat a notification in another language', async () => {
  app.publishNotifications({title: 'Harvest'});
  await app.runBackgroundFetch();
  app.adapters.phoneLocale.changeSettings({languageTags: ['de-DE']});
  app.backend.content.notifications[0].title = 'Ernte';

  await app.returnToForeground();
  await app.runBackgroundFetch();

  expect(app.listDisplayedTitles()).toEqual(['Harvest']);
});

it('does not repeat the notifications that version 1.0.0 recorded', async () => {
  app.publishNotifications(
    {title: 'Harvest'},
    {title: 'Honey'},
    {title: 'Tea'},
  );
  const [harvest, honey] = app.backend.content.notifications;
  app.adapters.keyValueStorage.values.set(
    STORAGE_KEY,
    `${harvest.id},${honey.id}`,
  );

  await app.runBackgroundFetch();

  expect(app.listDisplayedTitles()).toEqual(['Tea']);
});

it('stores at most 200 IDs', async () => {
  for (let fetchIndex = 0; fetchIndex < 11; fetchIndex++) {
    publishNumberedNotifications(20);
    await app.runBackgroundFetch();
  }

  const storedIds = app.adapters.keyValueStorage.values.get(STORAGE_KEY);
  expect(storedIds.split(',')).toHaveLength(200);
});
