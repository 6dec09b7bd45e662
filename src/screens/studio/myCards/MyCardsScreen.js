import {useScrollToTop} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import EmptyState from '../../../components/EmptyState';
import FailureState from '../../../components/FailureState';
import Skeleton, {SkeletonBlock} from '../../../components/Skeleton';
import {ROUTES} from '../../../constants/routes';
import {CORNER, SPACE} from '../../../constants/tokens';
import {
  selectKeptCards,
  selectKeptCardsStatus,
} from '../../../store/studio/keptCardsSlice';
import {loadKeptCards} from '../../../store/studio/keptCardThunks';
import KeptCardTile, {TILE_PADDING} from './KeptCardTile';
import SampleCards from './SampleCards';

const renderKeptCard = ({item}) => <KeptCardTile keptCard={item} />;

const CardGrid = ({keptCards}) => {
  const listRef = useRef(null);
  useScrollToTop(listRef);
  return (
    <FlashList
      ref={listRef}
      masonry
      numColumns={2}
      data={keptCards}
      keyExtractor={({id}) => id}
      renderItem={renderKeptCard}
      // Anchoring would keep a new card above the visible ones.
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.grid}
    />
  );
};

const MyCardsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const keptCards = useSelector(selectKeptCards);
  const status = useSelector(selectKeptCardsStatus);

  useEffect(() => {
    dispatch(loadKeptCards());
  }, [dispatch]);

  if (status === 'loading') {
    return (
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock width="48%" height={308} borderRadius={CORNER.md} />
        <SkeletonBlock width="48%" height={173} borderRadius={CORNER.md} />
      </Skeleton>
    );
  }
  if (status === 'failed') {
    return (
      <FailureState
        text={t('studio.myCards.loadFailed')}
        onRetry={() => dispatch(loadKeptCards())}
      />
    );
  }
  return keptCards.length > 0 ? (
    <CardGrid keptCards={keptCards} />
  ) : (
    <EmptyState
      artwork={<SampleCards />}
      artworkMinHeight={480}
      title={t('studio.myCards.emptyTitle')}
      text={t('studio.myCards.emptyText')}
      action={{
        label: t('studio.myCards.create'),
        icon: 'plus',
        variant: 'filled',
        onPress: () => navigation.navigate(ROUTES.cardEditor),
      }}
    />
  );
};

const styles = StyleSheet.create({
  grid: {paddingHorizontal: SPACE.lg - TILE_PADDING},
  skeleton: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.lg,
  },
});

export default MyCardsScreen;
