import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import {SPACE} from '../../../constants/tokens';
import {useKeyboardHeight} from '../../../feedback/useKeyboardHeight';
import {useIsNarrow} from '../../../hooks/useIsNarrow';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import TopicCover from './TopicCover';

// Of a column: its cover, paddings and margins.
const WIDTH_AROUND_LABEL = 85;
const AVERAGE_CHARACTER_WIDTH = 9;

/** The window width at which two columns break no word of a label. */
const estimateTwoColumnWidth = topics => {
  const words = topics.flatMap(({topic}) => topic.split(/[\s-]/));
  const maxWordLength = Math.max(...words.map(word => word.length));
  return 2 * (WIDTH_AROUND_LABEL + maxWordLength * AVERAGE_CHARACTER_WIDTH);
};

/** Covers its parent, so that the list below keeps its scroll position. */
const TopicBrowser = ({topics, onSelect, onClose}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const isNarrow = useIsNarrow(estimateTwoColumnWidth(topics));
  const keyboardHeight = useKeyboardHeight();

  const renderItem = ({item}) => (
    <Touchable
      testID="topic"
      hitSlop={0}
      onPress={() => onSelect(item)}
      style={styles.cell}>
      <Card corner="pill" style={styles.chip}>
        <TopicCover url={item.thumbnailUrl} size={40} />
        <AppText variant="titleMedium" numberOfLines={2} style={styles.text}>
          {item.topic}
        </AppText>
      </Card>
    </Touchable>
  );

  return (
    <View style={[StyleSheet.absoluteFill, styles.browser]}>
      <FlashList
        data={topics}
        keyExtractor={item => item.topic}
        renderItem={renderItem}
        numColumns={isNarrow ? 1 : 2}
        ListHeaderComponent={
          <View style={styles.header}>
            <AppText role="heading" variant="headlineSmall" style={styles.text}>
              {t('news.topicsTitle')}
            </AppText>
            <Touchable
              aria-label={t('common.close')}
              onPress={onClose}
              style={styles.closeButton}>
              <Icon name="close" size={20} color="onSurfaceVariant" />
            </Touchable>
          </View>
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: SPACE.md,
          paddingBottom: keyboardHeight + SPACE.lg,
        }}
      />
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    browser: {backgroundColor: colors.background},
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: SPACE.xs,
      paddingTop: SPACE.xs,
    },
    closeButton: {padding: SPACE.md},
    cell: {padding: SPACE.xs},
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      minHeight: 52,
      paddingLeft: 5,
      paddingRight: SPACE.sm,
    },
    text: {flex: 1},
  });

export default TopicBrowser;
