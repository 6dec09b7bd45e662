import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {THUMBNAIL_SIZE} from '../../../components/article/ArticleRow';
import Card from '../../../components/Card';
import Separator from '../../../components/Separator';
import Skeleton, {SkeletonBlock} from '../../../components/Skeleton';
import {CORNER, SPACE} from '../../../constants/tokens';
import {COVER_HEIGHT} from './LeadCard';

const ROW_COUNT = 5;

const NewsSkeleton = ({hasLeadCard}) => (
  <Skeleton style={styles.list}>
    {hasLeadCard && (
      <Card corner="xl">
        <SkeletonBlock height={COVER_HEIGHT} borderRadius={0} />
        <View style={styles.cardLines}>
          <SkeletonBlock width="34%" height={12} />
          <SkeletonBlock width="92%" height={20} />
          <SkeletonBlock width="56%" height={20} />
          <SkeletonBlock width="84%" height={12} />
        </View>
      </Card>
    )}
    {Array.from({length: ROW_COUNT}, (_, index) => (
      <Fragment key={index}>
        <View style={styles.row}>
          <View style={styles.rowLines}>
            <SkeletonBlock width="38%" height={10} />
            <SkeletonBlock width="90%" height={16} />
            <SkeletonBlock width="60%" height={16} />
            <SkeletonBlock width="80%" height={10} />
          </View>
          <SkeletonBlock
            width={THUMBNAIL_SIZE}
            height={THUMBNAIL_SIZE}
            borderRadius={CORNER.md}
          />
        </View>
        <Separator />
      </Fragment>
    ))}
  </Skeleton>
);

const styles = StyleSheet.create({
  list: {paddingHorizontal: SPACE.lg},
  cardLines: {gap: SPACE.md, padding: SPACE.lg},
  row: {flexDirection: 'row', gap: SPACE.lg, paddingVertical: SPACE.md},
  rowLines: {flex: 1, justifyContent: 'space-around'},
});

export default NewsSkeleton;
