import {PixelRatio, ScrollView, Text, View} from 'react-native';
import LeafDivider from '../../../components/LeafDivider';
import ArticlePhoto from '../components/ArticlePhoto';
import ArticleVideo from '../components/ArticleVideo';
import LinkText from './LinkText';
import {describeMediaNode, isVideoUrl} from './parseArticleBody';

const MIN_COLUMN_WIDTH_EM = 6.5;

const renderHeading = (node, children, parents, styles) => (
  <View key={node.key} accessible role="heading" style={styles.headingBlock}>
    {children}
  </View>
);

/** The parts of a node that `splitNode` has divided join without a margin. */
const renderContainer = (node, children, parents, styles) => (
  <View
    key={node.key}
    style={[
      styles[`_VIEW_SAFE_${node.type}`],
      node.hasPreviousPart && styles.joinedTop,
      node.hasNextPart && styles.joinedBottom,
    ]}>
    {children}
  </View>
);

/** An ordered list shows the numbers that were written, which may be dates. */
const getListMarker = (item, list) =>
  list.type === 'ordered_list' ? `${item.sourceInfo}.` : '•';

/** The render rules that replace the defaults of react-native-markdown-display. */
export const MARKDOWN_RULES = {
  // The default rule's new key on each render would remount photos and videos.
  body: (node, children, parents, styles) => (
    <View style={styles.bodyBlock}>{children}</View>
  ),

  heading1: renderHeading,
  heading2: renderHeading,
  heading3: renderHeading,
  heading4: renderHeading,
  heading5: renderHeading,
  heading6: renderHeading,

  paragraph: renderContainer,
  blockquote: renderContainer,
  bullet_list: renderContainer,
  ordered_list: renderContainer,

  hr: (node, children, parents, styles) => (
    <LeafDivider key={node.key} style={styles.hr} />
  ),

  image: node => {
    const media = describeMediaNode(node);
    const Figure = isVideoUrl(media.url) ? ArticleVideo : ArticlePhoto;
    return <Figure key={node.key} {...media} />;
  },

  // An escaped character in a caption. The image rule reads it from the node.
  text_special: () => null,

  textgroup: (node, children) => (
    <Text key={node.key} selectable>
      {children}
    </Text>
  ),

  link: (node, children, parents, styles, onLinkPress) => (
    <LinkText key={node.key} onPress={() => onLinkPress(node.attributes.href)}>
      {children}
    </LinkText>
  ),

  // A tap on a linked photo enlarges it, so the link's target shows below it.
  blocklink: (
    {key, attributes: {href}},
    children,
    parents,
    styles,
    onLinkPress,
  ) => (
    <View key={key}>
      {children}
      <LinkText
        numberOfLines={1}
        onPress={() => onLinkPress(href)}
        style={[styles.linkTarget, styles.link]}>
        {href}
      </LinkText>
    </View>
  ),

  list_item: (node, children, parents, styles) =>
    renderContainer(
      node,
      <>
        <Text
          aria-hidden={node.hasPreviousPart}
          style={[styles.listMarker, node.hasPreviousPart && styles.invisible]}>
          {getListMarker(node, parents[0])}
        </Text>
        <View style={styles.listContent}>{children}</View>
      </>,
      parents,
      styles,
    ),

  table: (node, children, parents, styles) => {
    const headerRow = node.children[0].children[0];
    const fontSize = styles.table.fontSize * PixelRatio.getFontScale();
    const width = headerRow.children.length * MIN_COLUMN_WIDTH_EM * fontSize;
    return (
      <ScrollView
        key={node.key}
        horizontal
        contentContainerStyle={styles.tableScroll}>
        <View style={[styles.tableFrame, {width}]}>{children}</View>
      </ScrollView>
    );
  },
};
