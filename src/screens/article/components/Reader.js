import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BAR_HEIGHT, SPACE} from '../../../constants/tokens';
import {useFontSizeControl} from '../../../hooks/useFontSizeControl';
import {parseArticleBody} from '../../../utils/articleBody';
import {ReaderContext} from '../ReaderContext';
import {useReaderScroll} from '../useReaderScroll';
import ArticleHeader from './ArticleHeader';
import ArticleOfflineBanner from './ArticleOfflineBanner';
import BodySkeleton from './BodySkeleton';
import HeroCover, {HERO_VISIBLE_HEIGHT} from './HeroCover';
import MarkdownBlock from './MarkdownBlock';
import ReaderToolbar from './ReaderToolbar';

// Blocks stay mounted this far outside the screen, so a video plays on while
// the reader scrolls through the text around it.
const DRAW_DISTANCE = 1500;

const renderBlock = ({item}) => <MarkdownBlock node={item} />;

/**
 * @param {object} props
 * @param {import('../../../services/api/types').NewsletterSummary} [props.summary]
 * @param {import('../../../services/api/types').Newsletter} [props.newsletter] Absent while it loads.
 */
const Reader = ({summary, newsletter, isOffline}) => {
  const insets = useSafeAreaInsets();
  const fontSizeControl = useFontSizeControl();
  const [isCoverLoaded, setIsCoverLoaded] = useState(false);
  const coverUrl = summary?.coverUrl;
  const hasHero = Boolean(coverUrl) && (isCoverLoaded || !isOffline);
  const toolbarHeight = insets.top + BAR_HEIGHT;
  const scroll = useReaderScroll(
    hasHero ? HERO_VISIBLE_HEIGHT - toolbarHeight : 0,
  );

  const body = useMemo(
    () => newsletter && parseArticleBody(newsletter),
    [newsletter],
  );
  const context = useMemo(
    () => ({photos: body?.photos, posterUrl: coverUrl, isOffline}),
    [body, coverUrl, isOffline],
  );

  return (
    <ReaderContext value={context}>
      <ReaderToolbar
        summary={summary}
        newsletter={newsletter}
        fontSizeControl={fontSizeControl}
        isOverCover={hasHero && !scroll.isPastThreshold}
        progress={scroll.isPastThreshold ? scroll.progress : null}
      />
      <FlashList
        testID="article-body"
        data={body?.blocks}
        renderItem={renderBlock}
        keyExtractor={node => node.key}
        getItemType={node => node.type}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={{disabled: true}}
        onScroll={scroll.handleScroll}
        onScrollBeginDrag={fontSizeControl.closeBar}
        scrollEventThrottle={16}
        ListHeaderComponent={
          summary && (
            <>
              {hasHero && (
                <HeroCover
                  summary={summary}
                  onLoad={() => setIsCoverLoaded(true)}
                />
              )}
              {isOffline && <ArticleOfflineBanner newsletterId={summary.id} />}
              <ArticleHeader
                summary={summary}
                readingMinutes={body?.readingMinutes}
                hasCoverPlaceholder={Boolean(coverUrl) && !hasHero}
              />
            </>
          )
        }
        ListFooterComponent={body ? null : <BodySkeleton />}
        contentContainerStyle={{
          paddingTop: hasHero ? undefined : toolbarHeight + SPACE.xs,
          paddingBottom: insets.bottom + SPACE.xxl,
        }}
      />
    </ReaderContext>
  );
};

export default Reader;
