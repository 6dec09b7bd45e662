import {StyleSheet} from 'react-native';
import Card from '../../../components/Card';
import Skeleton, {SkeletonBlock} from '../../../components/Skeleton';
import {SPACE} from '../../../constants/tokens';

const EventSkeleton = () => (
  <Skeleton style={styles.skeleton}>
    <Card corner="xl" style={styles.card}>
      <SkeletonBlock width="100%" height={132} />
      <SkeletonBlock width="30%" height={12} />
      <SkeletonBlock width="90%" height={28} />
      <SkeletonBlock width="60%" height={28} />
      <SkeletonBlock width="70%" height={14} />
      <SkeletonBlock width="50%" height={14} />
      <SkeletonBlock width="100%" height={44} />
    </Card>
  </Skeleton>
);

const styles = StyleSheet.create({
  skeleton: {paddingTop: SPACE.sm, paddingHorizontal: SPACE.lg},
  card: {gap: SPACE.md, padding: SPACE.lg},
});

export default EventSkeleton;
