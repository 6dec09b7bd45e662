import {useScrollToTop} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActivityIndicator,
  RefreshControl,
  StyleSheet,
  View,
} from 'react-native';
import {useTheme} from 'react-native-paper';
import {SPACE} from '../../constants/tokens';
import Button from '../Button';
import FailureState from '../FailureState';
import CardListSkeleton from './CardListSkeleton';

// FlashList anchors the scroll position by default, which hides prepended items.
const SCROLL_ANCHORING = {disabled: true};

const CardGap = () => <View style={styles.cardGap} />;

const NextPageFooter = ({list}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View style={styles.footer}>
      {list.hasFailed || list.isOffline ? (
        <Button
          label={t('common.retry')}
          icon="refresh"
          variant="tonal"
          isCompact
          onPress={list.loadNextPage}
        />
      ) : (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.primary}
        />
      )}
    </View>
  );
};

/**
 * Shows `list` with paging and pull to refresh, or its loading, failure or empty state.
 *
 * @param {{list: ReturnType<typeof import('../../hooks/useContentList').useContentList>}} props
 */
const ContentList = ({
  list,
  emptyState,
  skeleton = <CardListSkeleton />,
  bottomInset = 0,
  ...flashListProps
}) => {
  const {colors} = useTheme();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  if (list.items.length === 0) {
    if (list.isLoading) {
      return skeleton;
    }
    return list.hasFailed ? (
      <FailureState isRetrying={list.isRefreshing} onRetry={list.refresh} />
    ) : (
      emptyState
    );
  }

  return (
    <FlashList
      key={list.key}
      ref={listRef}
      testID="content-list"
      data={list.items}
      keyExtractor={item => item.id}
      ItemSeparatorComponent={CardGap}
      ListFooterComponent={
        list.hasNextPage ? <NextPageFooter list={list} /> : null
      }
      onEndReached={list.hasNextPage ? list.loadNextPage : null}
      onEndReachedThreshold={1}
      refreshControl={
        <RefreshControl
          refreshing={list.isRefreshing}
          onRefresh={list.refresh}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.elevation.level3}
        />
      }
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: SPACE.lg,
        paddingBottom: bottomInset + SPACE.lg,
      }}
      {...flashListProps}
    />
  );
};

const styles = StyleSheet.create({
  cardGap: {height: SPACE.md},
  footer: {alignItems: 'center', paddingTop: SPACE.lg},
});

export default ContentList;
