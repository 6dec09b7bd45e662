import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import Icon from '../../../../components/Icon';
import RetryButton from '../../../../components/list/RetryButton';
import Notice from '../../../../components/Notice';
import OfflineBanner from '../../../../components/OfflineBanner';
import Skeleton, {SkeletonBlock} from '../../../../components/Skeleton';
import {CORNER, SPACE} from '../../../../constants/tokens';
import EventOption from './EventOption';
import UpcomingEvent from './UpcomingEvent';
import {useUpcomingEvents} from './useUpcomingEvents';

const MAX_HEIGHT_RATIO = 0.62;
const OPTION_HEIGHT = 88;

const EmptyListStatus = ({list}) => {
  const {t} = useTranslation();
  if (list.isKnown) {
    return (
      <Notice icon="calendar-blank-outline" text={t('calendar.emptyTitle')} />
    );
  }
  if (list.isLoading) {
    return (
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock height={OPTION_HEIGHT} borderRadius={CORNER.lg} />
        <SkeletonBlock height={OPTION_HEIGHT} borderRadius={CORNER.lg} />
      </Skeleton>
    );
  }
  return (
    list.hasFailed && (
      <>
        <Notice severity="warning" text={t('errors.load')} />
        <RetryButton isBusy={list.isRefreshing} onPress={list.refresh} />
      </>
    )
  );
};

/** Passes the chosen event to `onSelect`, or null for a general invitation. */
const EventPicker = ({selectedId, cardLanguage, onSelect}) => {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const list = useUpcomingEvents(cardLanguage);

  return (
    <ScrollView
      style={{maxHeight: height * MAX_HEIGHT_RATIO}}
      contentContainerStyle={styles.content}>
      {list.isOffline && (
        <OfflineBanner onRetry={list.refresh} style={styles.banner} />
      )}
      {!list.isOffline && list.items.length === 0 && (
        <EmptyListStatus list={list} />
      )}
      {list.items.map(event => (
        <UpcomingEvent
          key={event.id}
          event={event}
          isSelected={event.id === selectedId}
          onPress={() => onSelect(event)}
        />
      ))}
      <EventOption
        leading={
          <Icon name="email-heart-outline" size={22} color="onSurfaceVariant" />
        }
        title={t('studio.event.none')}
        detail={t('studio.event.noneDetail')}
        isSelected={!selectedId}
        onPress={() => onSelect(null)}
      />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {gap: SPACE.sm, paddingHorizontal: SPACE.lg},
  banner: {marginHorizontal: 0, marginBottom: 0},
  skeleton: {gap: SPACE.sm},
});

export default EventPicker;
