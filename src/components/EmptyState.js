import {ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {SPACE} from '../constants/tokens';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useHasRoomForArtwork} from '../hooks/useHasRoomForArtwork';
import AppText from './AppText';
import ArchFrame from './ArchFrame';
import Button from './Button';
import Icon from './Icon';
import LeafMark from './LeafMark';

const IconArtwork = ({icon}) => {
  const {colors} = useTheme();
  return (
    <View testID="empty-state-artwork">
      <ArchFrame width={96} height={116} color={colors.secondaryContainer}>
        <Icon name={icon} size={40} color="primary" />
      </ArchFrame>
      <LeafMark size={36} fill={colors.secondary} style={styles.leaf} />
    </View>
  );
};

/**
 * Fills its parent. `action` holds the props of its one Button. In less than
 * `artworkMinHeight`, the artwork would push that button out of view.
 */
const EmptyState = ({
  icon,
  artwork = <IconArtwork icon={icon} />,
  artworkMinHeight = 370,
  title,
  text,
  action,
}) => {
  const hasRoomForArtwork = useHasRoomForArtwork(artworkMinHeight);
  useAnnouncement(title);

  return (
    <ScrollView
      // On iOS, bouncing would take the pull to refresh from an enclosing list.
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}>
      {hasRoomForArtwork && artwork}
      <AppText role="heading" variant="headlineMedium" style={styles.title}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" style={styles.text}>
        {text}
      </AppText>
      <Button variant="tonal" isCompact {...action} />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xxl,
    paddingVertical: SPACE.lg,
  },
  leaf: {position: 'absolute', top: 2, right: -14},
  title: {alignSelf: 'stretch', marginTop: SPACE.xl, textAlign: 'center'},
  text: {
    alignSelf: 'stretch',
    marginTop: SPACE.sm,
    marginBottom: SPACE.xl,
    textAlign: 'center',
  },
});

export default EmptyState;
