import {Platform} from 'react-native';
import notifee, {EventType} from 'react-native-notify-kit';
import {localNotifications} from '../localNotifications';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const IDENTITY = {id: 'notification-1', topic: 'news', contentId: 'article-1'};

/** Returns the notification as the library received it. */
const displayNotification = async texts => {
  await localNotifications.displayNotification({
    ...IDENTITY,
    title: 'Harvest',
    body: 'The valley blossoms.',
    ...texts,
  });
  return notifee.displayNotification.mock.lastCall[0];
};

/** Returns the listener that was subscribed when the event was emitted. */
const emitEvent = async (subscriptionMethod, type) => {
  const listener = jest.fn();
  localNotifications.onPress(listener);
  const [handleEvent] = notifee[subscriptionMethod].mock.lastCall;
  await handleEvent({
    type,
    detail: {notification: await displayNotification()},
  });
  return listener;
};

it("displays a notification in its topic's Android channel", async () => {
  await localNotifications.createChannels({news: 'Neuigkeiten'});

  const {android} = await displayNotification();

  expect(notifee.createChannels.mock.lastCall[0]).toMatchObject([
    {id: android.channelId, name: 'Neuigkeiten'},
  ]);
});

it('escapes HTML on Android only', async () => {
  const text = 'Tea & <b>honey</b>';

  const notification = await displayNotification({title: text, body: text});

  const expectedText = Platform.select({
    ios: text,
    android: 'Tea &amp; &lt;b&gt;honey&lt;/b&gt;',
  });
  expect(notification).toMatchObject({
    title: expectedText,
    body: expectedText,
    android: {style: {text: expectedText}},
  });
});

it('omits the expandable style for an empty body', async () => {
  const {android} = await displayNotification({body: ''});

  expect(android).not.toHaveProperty('style');
});

it.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'reports a tap from %s',
  async subscriptionMethod => {
    const listener = await emitEvent(subscriptionMethod, EventType.PRESS);

    expect(listener).toHaveBeenCalledWith(IDENTITY);
  },
);

it('ignores a dismissal', async () => {
  const listener = await emitEvent('onBackgroundEvent', EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

it('reads the notification that started the app', async () => {
  notifee.getInitialNotification.mockResolvedValue({
    notification: await displayNotification(),
  });

  expect(await localNotifications.getInitialNotification()).toEqual(IDENTITY);
});

it('reads no initial notification after an ordinary launch', async () => {
  notifee.getInitialNotification.mockResolvedValue(null);

  expect(await localNotifications.getInitialNotification()).toBeNull();
});
