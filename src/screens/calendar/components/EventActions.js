import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Separator from '../../../components/Separator';
import Touchable from '../../../components/Touchable';
import {BAR_MAX_FONT_SCALE, SPACE} from '../../../constants/tokens';
import {useConfig} from '../../../context/RuntimeContext';
import {useOpenCardEditor} from '../../../hooks/useOpenCardEditor';
import {useOpenLink} from '../../../hooks/useOpenLink';
import {useShareContent} from '../../../hooks/useShareContent';
import {selectLanguage} from '../../../store/settingsSlice';
import {invitationStarted} from '../../../store/studio/studioDraftSlice';
import {buildCalendarFileUrl} from '../../../utils/sharedLinks';

const Action = ({icon, label, onPress}) => (
  <Touchable
    hitSlop={0}
    isRepeatable={false}
    onPress={onPress}
    style={styles.action}>
    <Icon name={icon} color="onSurfaceVariant" />
    <AppText
      variant="bodySmall"
      color="onSurfaceVariant"
      maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      style={styles.label}>
      {label}
    </AppText>
  </Touchable>
);

const EventActions = ({event}) => {
  const {t} = useTranslation();
  const {apiUrl} = useConfig();
  const dispatch = useDispatch();
  const lang = useSelector(selectLanguage);
  const openCardEditor = useOpenCardEditor();
  const openLink = useOpenLink();
  const {shareEvent} = useShareContent();

  // iOS imports a calendar file from the in-app browser, but not from Linking or the share sheet.
  const addToCalendar = () =>
    openLink(buildCalendarFileUrl({apiUrl, eventId: event.id, lang}));

  const startInvitation = () => {
    dispatch(invitationStarted(event));
    openCardEditor();
  };

  return (
    <>
      <Separator />
      <View style={styles.actions}>
        <Action
          icon="calendar-plus-outline"
          label={t('calendar.add')}
          onPress={addToCalendar}
        />
        <Action
          icon="email-heart-outline"
          label={t('calendar.invite')}
          onPress={startInvitation}
        />
        <Action
          icon="share-variant-outline"
          label={t('common.share')}
          onPress={() => shareEvent(event)}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  actions: {flexDirection: 'row'},
  action: {
    flex: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: 60,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 10,
  },
  label: {textAlign: 'center'},
});

export default EventActions;
