import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AccentHeadline from '../../../components/AccentHeadline';
import AppText from '../../../components/AppText';
import ContentList from '../../../components/list/ContentList';
import EmptyListState from '../../../components/list/EmptyListState';
import EmptySearchState from '../../../components/list/EmptySearchState';
import ListOfflineBanner from '../../../components/list/ListOfflineBanner';
import SearchField from '../../../components/SearchField';
import {SPACE} from '../../../constants/tokens';
import {useSearch} from '../../../hooks/useSearch';
import {useToggledIds} from '../../../hooks/useToggledIds';
import {useAdviceList} from '../useAdviceList';
import AdviceCard from './AdviceCard';
import SupportPrompt from './SupportPrompt';

const AdviceList = ({onScrollBeginDrag}) => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const search = useSearch();
  const list = useAdviceList(search.query);
  const expanded = useToggledIds();

  const renderItem = ({item}) => (
    <AdviceCard
      entry={item}
      isExpanded={expanded.ids.includes(item.id)}
      onToggle={() => expanded.toggleId(item.id)}
    />
  );

  return (
    <>
      <ListOfflineBanner list={list} />
      <ContentList
        list={list}
        renderItem={renderItem}
        onScrollBeginDrag={onScrollBeginDrag}
        bottomInset={insets.bottom}
        ListHeaderComponent={
          <View style={styles.header}>
            <AccentHeadline i18nKey="advice.headline" />
            <AppText variant="bodyMedium" color="onSurfaceVariant">
              {t('advice.disclaimer')}
            </AppText>
            <SearchField
              label={t('advice.search')}
              search={search}
              style={styles.searchField}
            />
          </View>
        }
        footer={<SupportPrompt style={styles.supportPrompt} />}
        emptyState={
          search.query ? (
            <EmptySearchState search={search} isOffline={list.isOffline} />
          ) : (
            <EmptyListState
              list={list}
              icon="chat-question-outline"
              title={t('advice.emptyTitle')}
              text={t('advice.emptyText')}
            />
          )
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  header: {gap: SPACE.xs, paddingVertical: SPACE.md},
  searchField: {marginTop: SPACE.md},
  supportPrompt: {marginTop: 20},
});

export default AdviceList;
