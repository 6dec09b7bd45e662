import escapeHtml from 'lodash-es/escape';
import {Platform} from 'react-native';
import notifee, {AndroidStyle, EventType} from 'react-native-notify-kit';
import {PALETTES} from '../../constants/tokens';

// On Android, the library parses a notification's texts as HTML.
const encodeText = text =>
  Platform.OS === 'android' ? escapeHtml(text) : text;

const parseNotification = ({id, data: {topic, contentId}}) => ({
  id,
  topic,
  contentId,
});

export const localNotifications = {
  /** Creates or renames one Android channel for each topic. It does nothing on iOS. */
  createChannels: namesByTopic =>
    notifee.createChannels(
      Object.entries(namesByTopic).map(([id, name]) => ({
        id,
        name,
        sound: 'default',
      })),
    ),

  /** @param {import('../api/types').Notification} notification */
  displayNotification: ({id, topic, contentId, title, body}) =>
    notifee.displayNotification({
      id,
      title: encodeText(title),
      body: encodeText(body),
      data: {topic, contentId},
      android: {
        channelId: topic,
        smallIcon: 'ic_notification',
        color: PALETTES.light.primary,
        showTimestamp: true,
        // The library rejects an expandable style without text.
        ...(body && {
          style: {type: AndroidStyle.BIGTEXT, text: encodeText(body)},
        }),
      },
      ios: {sound: 'default', threadId: topic},
    }),

  /**
   * Calls `listener({id, topic, contentId})` for each tap. Call it while the
   * bundle is evaluated: a tap can arrive before any component mounts.
   */
  onPress: listener => {
    const handleEvent = async ({type, detail}) => {
      if (type === EventType.PRESS) {
        listener(parseNotification(detail.notification));
      }
    };
    notifee.onBackgroundEvent(handleEvent);
    notifee.onForegroundEvent(handleEvent);
  },

  /** Resolves to the notification whose tap started the app, or to null. */
  getInitialNotification: async () => {
    const event = await notifee.getInitialNotification();
    return event ? parseNotification(event.notification) : null;
  },
};
