import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import DateArch from '../../../components/DateArch';
import Notice from '../../../components/Notice';
import Sprig from '../../../components/Sprig';
import {CORNER, SPACE} from '../../../constants/tokens';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {hasEventEnded} from '../../../utils/hasEventEnded';
import {describeStart} from '../eventSchedule';
import EventActions from './EventActions';
import EventDetails from './EventDetails';
import RegistrationLinks from './RegistrationLinks';

/** The large form of EventCard, which also shows an event that has ended. */
const EventPoster = ({event, now}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const hasEnded = hasEventEnded(event, now);

  return (
    <Card corner="xl">
      <View style={styles.circle} />
      <View style={styles.sprig}>
        <Sprig width={196} />
      </View>
      <View style={styles.content}>
        <DateArch time={event.startsAt} isFilled={!hasEnded} />
        <View style={styles.titles}>
          {hasEnded ? (
            <Notice
              severity="warning"
              icon="calendar-remove-outline"
              text={t('calendar.ended')}
            />
          ) : (
            <AppText variant="labelSmall" color="primary">
              {describeStart(t, {startsAt: event.startsAt, now})}
            </AppText>
          )}
          <AppText role="heading" variant="headlineLarge">
            {event.title}
          </AppText>
        </View>
        <EventDetails event={event} />
        {!hasEnded && (
          <RegistrationLinks links={event.registrationLinks} isPrimary />
        )}
      </View>
      {!hasEnded && <EventActions event={event} />}
    </Card>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    circle: {
      position: 'absolute',
      top: -46,
      right: -52,
      width: 208,
      height: 208,
      borderRadius: CORNER.pill,
      backgroundColor: colors.secondaryContainer,
    },
    sprig: {position: 'absolute', top: 0, right: 0},
    content: {gap: SPACE.md, padding: SPACE.lg, paddingTop: 68},
    titles: {gap: SPACE.xs, marginVertical: SPACE.xs},
  });

export default EventPoster;
