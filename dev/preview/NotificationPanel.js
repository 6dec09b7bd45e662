import {useEffect, useState} from 'react';
import {createRoot} from 'react-dom/client';
import {
  backgroundFetch,
  incomingLinks,
  localNotifications,
  notificationPermission,
} from './adapters/notifications';
import './notificationPanel.css';

const MIN_WINDOW_WIDTH = 960;
const REFRESH_INTERVAL_MS = 250;
const RESOURCES_BY_TOPIC = {
  news: 'newsletters',
  events: 'events',
  advice: 'advice',
};

const readPhoneState = async () => ({
  isPanelVisible: innerWidth >= MIN_WINDOW_WIDTH,
  permission: await notificationPermission.getStatus(),
  notifications: localNotifications.displayedNotifications,
});

const fetchNewestItem = async (topic, lang) => {
  const response = await fetch(`/${RESOURCES_BY_TOPIC[topic]}?lang=${lang}`);
  return (await response.json()).items[0];
};

const displaySampleNotification = async (topic, lang) => {
  const item =
    (await fetchNewestItem(topic, lang)) ??
    (await fetchNewestItem(topic, 'en'));
  if (item) {
    await localNotifications.displayNotification({
      id: crypto.randomUUID(),
      topic,
      contentId: item.id,
      title: item.title ?? item.question,
    });
  }
};

const NotificationPanel = ({i18n}) => {
  const [phoneState, setPhoneState] = useState(null);

  useEffect(() => {
    const timer = setInterval(
      () => readPhoneState().then(setPhoneState),
      REFRESH_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  if (!phoneState?.isPanelVisible) {
    return null;
  }
  return (
    <aside className="notification-panel">
      <h2>Phone</h2>
      <label>
        Notification permission
        <select
          value={phoneState.permission}
          onChange={({target}) => {
            notificationPermission.setStatus(target.value);
            // The user returns to the app from the phone's settings.
            document.dispatchEvent(new Event('visibilitychange'));
          }}>
          <option>undetermined</option>
          <option>granted</option>
          <option>denied</option>
        </select>
      </label>
      <button onClick={backgroundFetch.runScheduledTask}>
        Run background fetch
      </button>
      {Object.keys(RESOURCES_BY_TOPIC).map(topic => (
        <button
          key={topic}
          onClick={() => displaySampleNotification(topic, i18n.language)}>
          Add a sample: {topic}
        </button>
      ))}
      <form action={fields => incomingLinks.emit(fields.get('url'))}>
        <label>
          Open a shared link
          <input name="url" type="url" required />
        </label>
      </form>
      <h2>Notification center</h2>
      {phoneState.notifications.length === 0 && 'No notifications'}
      {phoneState.notifications.map(notification => (
        <button
          key={notification.id}
          onClick={({currentTarget}) => {
            currentTarget.disabled = true;
            localNotifications.pressNotification(notification);
          }}>
          {notification.title}
        </button>
      ))}
    </aside>
  );
};

/** Shows the operating system's side of notifications and links beside the phone, in a wide window. */
export const mountNotificationPanel = i18n => {
  const container = document.createElement('div');
  // The body is the phone's screen.
  document.documentElement.append(container);
  createRoot(container).render(<NotificationPanel i18n={i18n} />);
};
