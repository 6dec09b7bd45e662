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

it('displays only the latest 20 of a backlog', async () => {
  publishNumberedNotifications(300);

  await app.runBackgroundFetch();
  await app.runBackgroundFetch();

  expect(app.listDisplayedTitles()).toHaveLength(20);
  expect(app.listDisplayedTitles()[0]).toBe('No. 281');
});

it('stores at most 200 IDs', async () => {
  for (let fetchIndex = 0; fetchIndex < 11; fetchIndex++) {
    publishNumberedNotifications(20);
    await app.runBackgroundFetch();
  }

  const storedIds = app.adapters.keyValueStorage.values.get(STORAGE_KEY);
  expect(app.listDisplayedTitles()).toHaveLength(220);
  expect(storedIds.split(',')).toHaveLength(200);
});
