import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BAR_HEIGHT, SPACE} from '../../../constants/tokens';
import {useFontSizeControl} from '../../../hooks/useFontSizeControl';
import MarkdownBlock from '../markdown/MarkdownBlock';
import {parseArticleBody} from '../markdown/parseArticleBody';
import {useMarkdownRenderer} from '../markdown/useMarkdownRenderer';
import {ReaderContext} from '../ReaderContext';
import {useNextArticles} from '../useNextArticles';
import {useReadingPosition} from '../useReadingPosition';
import ArticleFooter from './ArticleFooter';
import ArticleHeader from './ArticleHeader';
import ArticleOfflineBanner from './ArticleOfflineBanner';
import BodySkeleton from './BodySkeleton';
import HeroCover, {HERO_VISIBLE_HEIGHT} from './HeroCover';
import ReaderToolbar from './ReaderToolbar';

// Blocks stay mounted this far outside the screen, so a video plays on while
// the reader scrolls through the text around it.
const DRAW_DISTANCE = 1500;

// FlashList keeps the text in place when an item above it changes its height,
// but not when its ListHeaderComponent does.
const HEADER_BLOCK = {key: 'header'};
const FOOTER_BLOCK = {key: 'footer'};

const getBlockKey = block => block.key;

/**
 * @param {object} props
 * @param {import('../../../services/api/types').NewsletterSummary} [props.summary]
 * @param {import('../../../services/api/types').Newsletter} [props.newsletter] Absent while it loads.
 */
const Reader = ({id, summary, newsletter, isOffline, onRetry}) => {
  const fontSizeControl = useFontSizeControl();
  const renderer = useMarkdownRenderer();
  const toolbarHeight = useSafeAreaInsets().top + BAR_HEIGHT;
  const [isCoverLoaded, setIsCoverLoaded] = useState(false);
  const [isPastCover, setIsPastCover] = useState(false);
  const coverUrl = summary?.coverDisplayUrl;
  const hasHero = Boolean(coverUrl) && (isCoverLoaded || !isOffline);

  const body = useMemo(
    () => newsletter && parseArticleBody(newsletter),
    [newsletter],
  );
  const blocks = useMemo(
    () => [HEADER_BLOCK, ...(body ? [...body.blocks, FOOTER_BLOCK] : [])],
    [body],
  );
  const context = useMemo(
    () => ({
      photos: body?.photos,
      mediaByUrl: new Map(newsletter?.media.map(media => [media.url, media])),
      posterUrl: coverUrl,
      isOffline,
    }),
    [body, newsletter, coverUrl, isOffline],
  );
  const nextArticles = useNextArticles(newsletter, {isOffline});
  const position = useReadingPosition({
    id,
    newsletter,
    body,
    blocks,
    topInset: toolbarHeight,
  });

  const handleScroll = ({nativeEvent}) => {
    const coverEnd = hasHero ? HERO_VISIBLE_HEIGHT - toolbarHeight : 0;
    setIsPastCover(nativeEvent.contentOffset.y > coverEnd);
    position.handleScroll(nativeEvent);
  };

  const header = (
    <>
      {hasHero ? (
        <HeroCover summary={summary} onLoad={() => setIsCoverLoaded(true)} />
      ) : (
        <View style={{height: toolbarHeight + SPACE.xs}} />
      )}
      {isOffline && (
        <ArticleOfflineBanner newsletterId={id} onRetry={onRetry} />
      )}
      {summary && (
        <ArticleHeader
          summary={summary}
          readingMinutes={body?.readingMinutes}
          hasCoverPlaceholder={Boolean(coverUrl) && !hasHero}
        />
      )}
      {!body && <BodySkeleton />}
    </>
  );

  const renderBlock = ({item}) => {
    switch (item) {
      case HEADER_BLOCK:
        return header;
      case FOOTER_BLOCK:
        return (
          <ArticleFooter
            summary={summary}
            nextArticles={nextArticles}
            isOffline={isOffline}
          />
        );
      default:
        return <MarkdownBlock node={item.node} renderer={renderer} />;
    }
  };

  return (
    <ReaderContext value={context}>
      <ReaderToolbar
        summary={summary}
        newsletter={newsletter}
        fontSizeControl={fontSizeControl}
        isOverCover={hasHero && !isPastCover}
        progress={isPastCover ? position.animatedProgress : null}
      />
      <FlashList
        // An initial index applies only on mount, and the body can arrive later.
        key={position.initialScrollProps ? 'resumed' : 'start'}
        ref={position.listRef}
        testID="article-body"
        data={blocks}
        renderItem={renderBlock}
        keyExtractor={getBlockKey}
        // FlashList estimates heights by a running average for each type. Blocks
        // vary so much that shared types would shift a resumed article by pages.
        getItemType={getBlockKey}
        maxItemsInRecyclePool={0}
        drawDistance={DRAW_DISTANCE}
        {...position.initialScrollProps}
        onScroll={handleScroll}
        onScrollBeginDrag={fontSizeControl.closeBar}
        scrollEventThrottle={16}
        // Selectable text takes the focus on Android, which would scroll to it.
        scrollsChildToFocus={false}
      />
    </ReaderContext>
  );
};

export default Reader;
