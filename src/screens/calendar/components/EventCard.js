import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import DateArch from '../../../components/DateArch';
import {SPACE} from '../../../constants/tokens';
import {describeStart} from '../eventSchedule';
import EventActions from './EventActions';
import EventDetails from './EventDetails';
import RegistrationLinks from './RegistrationLinks';

/** @param {{event: import('../../../services/api/types').Event}} props */
const EventCard = ({event, isNearest, now}) => {
  const {t} = useTranslation();
  const {startsAt} = event;

  return (
    <Card corner="xl">
      <View style={styles.content}>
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
        <EventDetails event={event} />
        <RegistrationLinks
          links={event.registrationLinks}
          isPrimary={isNearest}
        />
      </View>
      <EventActions event={event} />
    </Card>
  );
};

const styles = StyleSheet.create({
  content: {gap: SPACE.md, padding: SPACE.lg},
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACE.lg},
  titles: {flex: 1, gap: SPACE.xs},
});

export default EventCard;
