import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import RemoteImage from '../../../components/RemoteImage';
import {CORNER, FIXED_COLORS, SPACE} from '../../../constants/tokens';

/** The first of `photoUrls`, with their count when there are more. */
const LeadPhoto = ({photoUrls}) => (
  <View aria-hidden>
    <RemoteImage url={photoUrls[0]} style={styles.photo} />
    {photoUrls.length > 1 && (
      <View style={styles.countBadge}>
        <Icon name="image-multiple-outline" size={14} color="onImageOverlay" />
        <AppText variant="labelMedium" color="onImageOverlay">
          {photoUrls.length}
        </AppText>
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  photo: {height: 184},
  countBadge: {
    position: 'absolute',
    top: SPACE.md,
    right: SPACE.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: CORNER.sm,
    backgroundColor: FIXED_COLORS.imageOverlay,
  },
});

export default LeadPhoto;
