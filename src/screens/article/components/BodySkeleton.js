import {StyleSheet} from 'react-native';
import Skeleton, {SkeletonBlock} from '../../../components/Skeleton';
import {SPACE} from '../../../constants/tokens';

const LINE_WIDTHS = ['100%', '94%', '98%', '62%', '96%', '100%', '90%', '48%'];

const BodySkeleton = () => (
  <Skeleton style={styles.lines}>
    {LINE_WIDTHS.map((width, index) => (
      <SkeletonBlock key={index} width={width} height={16} />
    ))}
  </Skeleton>
);

const styles = StyleSheet.create({
  lines: {gap: SPACE.md, paddingHorizontal: SPACE.xl, paddingTop: SPACE.sm},
});

export default BodySkeleton;
