import {StyleSheet, View} from 'react-native';
import Skeleton, {SkeletonBlock} from '../../../components/Skeleton';
import {CORNER, SPACE} from '../../../constants/tokens';

const TileSkeleton = () => (
  <View style={styles.tile}>
    <SkeletonBlock height={164} borderRadius={CORNER.md} />
    <SkeletonBlock width="70%" height={14} />
    <SkeletonBlock width="35%" height={12} />
  </View>
);

const PageSkeleton = () => (
  <Skeleton style={styles.page}>
    <SkeletonBlock height={196} borderRadius={CORNER.lg} />
    <SkeletonBlock width="55%" height={22} />
    <View style={styles.row}>
      <TileSkeleton />
      <TileSkeleton />
    </View>
  </Skeleton>
);

const styles = StyleSheet.create({
  page: {gap: SPACE.lg, padding: SPACE.lg},
  row: {flexDirection: 'row', gap: SPACE.md},
  tile: {flex: 1, gap: SPACE.sm},
});

export default PageSkeleton;
