import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import FailureState from '../../../../components/FailureState';
import EmptyListState from '../../../../components/list/EmptyListState';
import EmptySearchState from '../../../../components/list/EmptySearchState';
import Skeleton, {SkeletonBlock} from '../../../../components/Skeleton';
import {CORNER, SPACE} from '../../../../constants/tokens';
import {TILE_HEIGHT} from './ProductTile';

const SKELETON_TILE_COUNT = 9;

const ProductPickerEmptyState = ({list, search}) => {
  const {t} = useTranslation();
  const retryProps = {isRetrying: list.isRefreshing, onRetry: list.refresh};

  if (list.items.length > 0) {
    return <EmptySearchState search={search} isOffline={list.isOffline} />;
  }
  if (list.isLoading) {
    return (
      <Skeleton style={styles.skeleton}>
        {Array.from({length: SKELETON_TILE_COUNT}, (_, index) => (
          <SkeletonBlock
            key={index}
            width="31.8%"
            height={TILE_HEIGHT}
            borderRadius={CORNER.lg}
          />
        ))}
      </Skeleton>
    );
  }
  if (list.isOffline) {
    return (
      <FailureState
        icon="cloud-off-outline"
        title={t('studio.picker.offlineTitle')}
        text={
          list.failureCause === 'unreachable'
            ? t('lists.unreachableText')
            : t('studio.picker.offlineText')
        }
        {...retryProps}
      />
    );
  }
  return list.hasFailed ? (
    <FailureState {...retryProps} />
  ) : (
    <EmptyListState
      list={list}
      icon="bottle-tonic-outline"
      title={t('studio.picker.emptyTitle')}
      text={t('studio.picker.emptyText')}
    />
  );
};

const styles = StyleSheet.create({
  skeleton: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 36,
    paddingHorizontal: SPACE.lg,
  },
});

export default ProductPickerEmptyState;
