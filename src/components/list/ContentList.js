import {useScrollToTop} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useRef} from 'react';
import {RefreshControl, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {SPACE} from '../../constants/tokens';
import {useKeyboardHeight} from '../../feedback/useKeyboardHeight';
import {isInEnglish} from '../../utils/listOrder';
import FailureState from '../FailureState';
import CardListSkeleton from './CardListSkeleton';
import EnglishSectionHeading from './EnglishSectionHeading';
import NextPageFooter from './NextPageFooter';
import PartialResultsFooter from './PartialResultsFooter';
import {usePaging} from './usePaging';

// FlashList anchors the scroll position by default, which hides prepended items.
const SCROLL_ANCHORING = {disabled: true};

const CardGap = () => <View style={styles.cardGap} />;

/**
 * Shows `list` with paging and pull to refresh, or its loading, failure or empty
 * state. A `ListHeaderComponent` shows in every state, and `footer` follows the
 * last page.
 *
 * @param {{list: ReturnType<typeof import('../../hooks/useContentList').useContentList>}} props
 */
const ContentList = ({
  list,
  renderItem,
  emptyState,
  skeleton = <CardListSkeleton />,
  footer,
  bottomInset = 0,
  ...flashListProps
}) => {
  const {colors} = useTheme();
  const keyboardHeight = useKeyboardHeight();
  const handleEndReached = usePaging(list);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const firstEnglishItem =
    list.hasEnglishSection && list.items.find(isInEnglish);

  const renderRow = info => (
    <>
      {info.item === firstEnglishItem && (
        <EnglishSectionHeading
          isAtTop={info.index === 0}
          isOffline={list.isOffline}
        />
      )}
      {renderItem(info)}
    </>
  );

  const renderEmptyList = () => {
    if (list.isLoading) {
      return skeleton;
    }
    return list.hasFailed ? (
      <FailureState isRetrying={list.isRefreshing} onRetry={list.refresh} />
    ) : (
      emptyState
    );
  };

  const renderFooter = () => {
    if (list.items.length === 0) {
      return list.isLoading ? null : footer;
    }
    if (list.hasFailed && !list.isKnown) {
      return <PartialResultsFooter list={list} />;
    }
    return list.hasNextPage ? <NextPageFooter list={list} /> : footer;
  };

  return (
    <FlashList
      key={list.key}
      ref={listRef}
      testID="content-list"
      data={list.items}
      keyExtractor={item => item.id}
      renderItem={renderRow}
      ItemSeparatorComponent={CardGap}
      ListEmptyComponent={renderEmptyList()}
      ListEmptyComponentStyle={styles.emptyList}
      ListFooterComponent={renderFooter()}
      onEndReached={handleEndReached}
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
      scrollEnabled={list.items.length > 0 || !list.isLoading}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Android would scroll to selectable text when it takes the focus.
      scrollsChildToFocus={false}
      contentContainerStyle={{
        ...styles.content,
        paddingBottom: Math.max(bottomInset, keyboardHeight) + SPACE.lg,
      }}
      {...flashListProps}
    />
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: SPACE.lg},
  emptyList: {flexGrow: 1, marginHorizontal: -SPACE.lg},
  cardGap: {height: SPACE.md},
});

export default ContentList;
