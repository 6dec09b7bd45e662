import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AccentHeadline from '../../components/AccentHeadline';
import AppText from '../../components/AppText';
import FontSizeBar from '../../components/FontSizeBar';
import FontSizeButton from '../../components/FontSizeButton';
import ContentList from '../../components/list/ContentList';
import EmptyListState from '../../components/list/EmptyListState';
import ListOfflineBanner from '../../components/list/ListOfflineBanner';
import QuestionCard from '../../components/QuestionCard';
import StackScreen from '../../components/StackScreen';
import {SPACE} from '../../constants/tokens';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useFontSizeControl} from '../../hooks/useFontSizeControl';
import {useToggledIds} from '../../hooks/useToggledIds';
import {useAdviceList} from './useAdviceList';

/** Route params: optionally the `id` of the entry to show first, expanded. */
const AdviceScreen = ({route}) => {
  const targetId = route.params?.id;
  const {t} = useTranslation();
  const {formatDate} = useDateFormatter();
  const insets = useSafeAreaInsets();
  const fontSizeControl = useFontSizeControl();
  const list = useAdviceList(targetId);
  const expanded = useToggledIds(targetId ? [targetId] : []);

  /** @param {{item: import('../../services/api/types').AdviceEntry}} info */
  const renderItem = ({item}) => (
    <QuestionCard
      question={item.question}
      detail={formatDate(item.publishedAt)}
      answer={item.answer}
      isExpanded={expanded.ids.includes(item.id)}
      onToggle={() => expanded.toggleId(item.id)}
    />
  );

  return (
    <StackScreen
      title={t('advice.title')}
      actions={<FontSizeButton control={fontSizeControl} />}>
      {fontSizeControl.isBarOpen && <FontSizeBar />}
      <ListOfflineBanner list={list} />
      <ContentList
        list={list}
        renderItem={renderItem}
        onScrollBeginDrag={fontSizeControl.closeBar}
        bottomInset={insets.bottom}
        ListHeaderComponent={
          <View style={styles.header}>
            <AccentHeadline i18nKey="advice.headline" />
            <AppText variant="bodyMedium" color="onSurfaceVariant">
              {t('advice.disclaimer')}
            </AppText>
          </View>
        }
        emptyState={
          <EmptyListState
            list={list}
            icon="chat-question-outline"
            title={t('advice.emptyTitle')}
            text={t('advice.emptyText')}
          />
        }
      />
    </StackScreen>
  );
};

const styles = StyleSheet.create({
  header: {gap: SPACE.xs, paddingTop: SPACE.md, paddingBottom: 20},
});

export default AdviceScreen;
