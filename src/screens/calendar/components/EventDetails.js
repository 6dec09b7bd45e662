import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import {SPACE} from '../../../constants/tokens';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {useOpenLocation} from '../useOpenLocation';

// Extends one line of text to a 48 dp target.
const LOCATION_HIT_SLOP = 15;

const DetailRow = ({icon, children}) => (
  <View style={styles.row}>
    <Icon name={icon} size={18} color="primary" />
    {children}
  </View>
);

const DetailText = ({style, ...textProps}) => (
  <AppText variant="bodyMedium" style={[styles.text, style]} {...textProps} />
);

const LocationLink = ({location}) => {
  const openLocation = useOpenLocation();
  return (
    <Touchable
      role="link"
      hitSlop={LOCATION_HIT_SLOP}
      onPress={() => openLocation(location)}
      style={styles.link}>
      <DetailText color="primary" style={styles.underlined}>
        {location}
      </DetailText>
      <Icon name="arrow-top-right" size={14} color="primary" />
    </Touchable>
  );
};

/** The time, location and description of `event`. */
const EventDetails = ({event: {startsAt, endsAt, location, description}}) => {
  const {t} = useTranslation();
  const {formatTimeRange} = useDateFormatter();

  return (
    <>
      <View style={styles.rows}>
        <DetailRow icon="clock-outline">
          <DetailText>{formatTimeRange(startsAt, endsAt)}</DetailText>
        </DetailRow>
        {location ? (
          <DetailRow icon="map-marker-outline">
            <LocationLink location={location} />
          </DetailRow>
        ) : (
          <DetailRow icon="video-outline">
            <DetailText>{t('calendar.online')}</DetailText>
          </DetailRow>
        )}
      </View>
      {description !== '' && (
        <AppText color="onSurfaceVariant">{description}</AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  rows: {gap: SPACE.sm},
  row: {flexDirection: 'row', gap: SPACE.sm},
  text: {flexShrink: 1},
  link: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
  },
  underlined: {textDecorationLine: 'underline'},
});

export default EventDetails;
