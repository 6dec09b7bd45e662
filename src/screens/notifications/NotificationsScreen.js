import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import MenuGroup from '../../components/MenuGroup';
import ScrollContent from '../../components/ScrollContent';
import StackScreen from '../../components/StackScreen';
import {NOTIFICATION_TOPICS} from '../../constants/api';
import {
  consentChanged,
  selectNotificationPrefs,
  selectOsPermission,
  topicToggled,
} from '../../store/notifications/notificationsSlice';
import {requestOsPermission} from '../../store/notifications/notificationThunks';
import {translateTopics} from '../../utils/translateTopics';
import PermissionBanner from './components/PermissionBanner';
import QuietHours from './components/QuietHours';
import SwitchRow from './components/SwitchRow';
import SyncFailureBanner from './components/SyncFailureBanner';

const ICONS_BY_TOPIC = {
  news: 'newspaper-variant-outline',
  events: 'calendar-blank-outline',
  advice: 'chat-question-outline',
};

const NotificationsScreen = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {consent, topics} = useSelector(selectNotificationPrefs);
  const osPermission = useSelector(selectOsPermission);
  const namesByTopic = translateTopics(t);

  const toggleConsent = () => {
    dispatch(consentChanged(!consent));
    if (!consent) {
      dispatch(requestOsPermission());
    }
  };

  return (
    <StackScreen title={t('more.notifications')}>
      <ScrollContent>
        {osPermission === 'denied' && <PermissionBanner />}
        <MenuGroup>
          <SwitchRow
            icon="bell-outline"
            label={t('notifications.allow')}
            isOn={consent}
            onPress={toggleConsent}
          />
        </MenuGroup>
        <MenuGroup title={t('notifications.topicsTitle')}>
          {NOTIFICATION_TOPICS.map(topic => (
            <SwitchRow
              key={topic}
              icon={ICONS_BY_TOPIC[topic]}
              label={namesByTopic[topic]}
              isOn={topics[topic]}
              isDisabled={!consent}
              onPress={() => dispatch(topicToggled(topic))}
            />
          ))}
        </MenuGroup>
        <MenuGroup title={t('notifications.scheduleTitle')}>
          <QuietHours />
        </MenuGroup>
      </ScrollContent>
      {/* Above the switches, the banner would move them between two taps. */}
      <SyncFailureBanner />
    </StackScreen>
  );
};

export default NotificationsScreen;
