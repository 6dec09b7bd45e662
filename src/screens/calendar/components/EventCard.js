import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import DateArch from '../../../components/DateArch';
import Icon from '../../../components/Icon';
import {SPACE} from '../../../constants/tokens';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {useOpenLink} from '../../../hooks/useOpenLink';
import {countDaysUntil} from '../eventSchedule';

const describeStart = (t, {startsAt, isNearest, now}) => {
  if (Date.parse(startsAt) <= now) {
    return t('calendar.running');
  }
  const count = countDaysUntil(startsAt, now);
  const namedDays = [t('calendar.today'), t('calendar.tomorrow')];
  const day = namedDays[count] ?? t('calendar.inDays', {count});
  return isNearest ? `${t('calendar.nextUp')} · ${day}` : day;
};

const EventDetail = ({icon, text}) => (
  <View style={styles.detail}>
    <Icon name={icon} size={18} color="primary" />
    <AppText variant="bodyMedium" style={styles.detailText}>
      {text}
    </AppText>
  </View>
);

/** @param {{event: import('../../../services/api/types').Event}} props */
const EventCard = ({event, isNearest, now}) => {
  const {t} = useTranslation();
  const {formatTimeRange} = useDateFormatter();
  const openLink = useOpenLink();
  const {startsAt, endsAt, location, description, registrationLinks} = event;
  const firstLinkVariant = isNearest ? 'filled' : 'tonal';

  return (
    <Card corner="xl" style={styles.card}>
      <View style={styles.header}>
        <DateArch time={startsAt} isFilled={isNearest} />
        <View style={styles.titles}>
          <AppText
            variant="labelSmall"
            color={isNearest ? 'primary' : 'onSurfaceVariant'}>
            {describeStart(t, {startsAt, isNearest, now})}
          </AppText>
          <AppText role="heading" variant="headlineSmall">
            {event.title}
          </AppText>
        </View>
      </View>
      <View style={styles.details}>
        <EventDetail
          icon="clock-outline"
          text={formatTimeRange(startsAt, endsAt)}
        />
        <EventDetail
          icon={location ? 'map-marker-outline' : 'video-outline'}
          text={location ?? t('calendar.online')}
        />
      </View>
      {description !== '' && (
        <AppText color="onSurfaceVariant">{description}</AppText>
      )}
      {registrationLinks.length > 0 && (
        <View style={styles.links}>
          {registrationLinks.map(({label, url}, index) => (
            <Button
              key={index}
              role="link"
              label={label}
              icon="open-in-new"
              variant={index === 0 ? firstLinkVariant : 'outlined'}
              isCompact
              onPress={() => openLink(url)}
              style={styles.link}
            />
          ))}
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACE.md, padding: SPACE.lg},
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACE.lg},
  titles: {flex: 1, gap: SPACE.xs},
  details: {gap: SPACE.sm},
  detail: {flexDirection: 'row', gap: SPACE.sm},
  detailText: {flex: 1},
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.sm,
    marginTop: SPACE.xs,
  },
  link: {flexGrow: 1},
});

export default EventCard;
