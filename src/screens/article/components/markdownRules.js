import {PixelRatio, ScrollView, Text, View} from 'react-native';
import {isVideoUrl} from '../../../utils/articleBody';
import ArticlePhoto from './ArticlePhoto';
import ArticleVideo from './ArticleVideo';
import LeafDivider from './LeafDivider';

const MIN_COLUMN_WIDTH_EM = 6.5;

const renderHeading = (node, children, parents, styles) => (
  <View key={node.key} accessible role="heading" style={styles.headingBlock}>
    {children}
  </View>
);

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

  hr: (node, children, parents, styles) => (
    <LeafDivider key={node.key} style={styles.hr} />
  ),

  image: ({key, attributes: {src, alt}}) =>
    isVideoUrl(src) ? (
      <ArticleVideo key={key} url={src} caption={alt} />
    ) : (
      <ArticlePhoto key={key} url={src} caption={alt} />
    ),

  textgroup: (node, children) => (
    <Text key={node.key} selectable>
      {children}
    </Text>
  ),

  // The parser already ends the text group at a hard break.
  hardbreak: () => null,

  link: (node, children, parents, styles, onLinkPress) => (
    <Text
      key={node.key}
      role="link"
      onPress={() => onLinkPress(node.attributes.href)}>
      {children}
    </Text>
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
      <Text
        role="link"
        numberOfLines={1}
        onPress={() => onLinkPress(href)}
        style={[styles.linkTarget, styles.link]}>
        {href}
      </Text>
    </View>
  ),

  // The default rule puts bullets on a numbered list inside a bullet list.
  list_item: (node, children, [list], styles) => (
    <View key={node.key} style={styles.list_item}>
      <Text style={styles.listMarker}>
        {list.type === 'ordered_list'
          ? `${(list.attributes.start ?? 1) + node.index}.`
          : '•'}
      </Text>
      <View style={styles.listContent}>{children}</View>
    </View>
  ),

  table: (node, children, parents, styles) => {
    const headerRow = node.children[0].children[0];
    const fontSize = styles.table.fontSize * PixelRatio.getFontScale();
    const width = headerRow.children.length * MIN_COLUMN_WIDTH_EM * fontSize;
    return (
      <ScrollView
        key={node.key}
        horizontal
        tabIndex={0}
        contentContainerStyle={styles.tableScroll}>
        <View style={[styles.tableFrame, {width}]}>{children}</View>
      </ScrollView>
    );
  },
};
