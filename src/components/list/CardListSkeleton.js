import {StyleSheet} from 'react-native';
import {SPACE} from '../../constants/tokens';
import Card from '../Card';
import Skeleton, {SkeletonBlock} from '../Skeleton';

const CardListSkeleton = ({cardCount = 4}) => (
  <Skeleton style={styles.list}>
    {Array.from({length: cardCount}, (_, index) => (
      <Card key={index} style={styles.card}>
        <SkeletonBlock width="35%" height={12} />
        <SkeletonBlock width="90%" height={18} />
        <SkeletonBlock width="60%" height={18} />
        <SkeletonBlock width="75%" height={12} />
      </Card>
    ))}
  </Skeleton>
);

const styles = StyleSheet.create({
  list: {gap: SPACE.md, paddingHorizontal: SPACE.lg},
  card: {gap: SPACE.md, padding: SPACE.lg},
});

export default CardListSkeleton;
