import {act, screen} from '@testing-library/react-native';
import {buildNewsletter} from '../../../../test/support/builders';
import {
  buildNotification,
  setUpPollingTestApp,
} from '../../../../test/support/notifications';
import {advanceTime} from '../../../../test/support/time';
import {findText} from '../../../../test/support/user';

const app = setUpPollingTestApp();

const NEWSLETTER = buildNewsletter({bodyMarkdown: 'The valley blossoms.'});
const NOTIFICATION = buildNotification({contentId: NEWSLETTER.id});

const pressNotification = () =>
  act(async () =>
    app.adapters.localNotifications.pressNotification(NOTIFICATION),
  );

beforeEach(() => {
  app.backend.content.newsletters = [NEWSLETTER];
});

it('opens the article for a tap while the app runs', async () => {
  await app.launch();

  await pressNotification();

  expect(await findText('The valley blossoms.')).toBeOnTheScreen();
});

it('opens the article for a tap that started the app', async () => {
  app.adapters.localNotifications.initialNotification = NOTIFICATION;

  await app.launch();

  expect(await findText('The valley blossoms.')).toBeOnTheScreen();
});

it('opens News when Android restores the task of an opened notification', async () => {
  app.adapters.localNotifications.initialNotification = NOTIFICATION;
  await app.launch();
  await findText('The valley blossoms.');

  await app.restart();
  await advanceTime(1000);

  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
});

it('opens the article when the opened IDs cannot be read', async () => {
  app.adapters.localNotifications.initialNotification = NOTIFICATION;
  app.failStorage('getItem', 'openedNotificationIds');

  await app.launch();

  expect(await findText('The valley blossoms.')).toBeOnTheScreen();
});

it('holds a tap until there is a subscriber', async () => {
  const {pushService} = app.adapters;
  const handleOpen = jest.fn();
  await pressNotification();

  pushService.onOpen(handleOpen);

  expect(handleOpen).toHaveBeenCalledWith({
    topic: 'news',
    contentId: NEWSLETTER.id,
  });
});

it('reports a tap once when it is also the initial notification', async () => {
  app.adapters.localNotifications.initialNotification = NOTIFICATION;
  const {pushService} = app.adapters;
  const handleOpen = jest.fn();
  await pressNotification();

  pushService.onOpen(handleOpen);
  await advanceTime(0);

  expect(handleOpen).toHaveBeenCalledTimes(1);
});

it('does not repeat a tap to the next subscriber', async () => {
  const {pushService} = app.adapters;
  const handleOpen = jest.fn();
  const unsubscribe = pushService.onOpen(() => {});
  await pressNotification();
  unsubscribe();

  pushService.onOpen(handleOpen);

  expect(handleOpen).not.toHaveBeenCalled();
});
