import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AppText from '../../../components/AppText';
import ArticleRow from '../../../components/article/ArticleRow';
import LeafDivider from '../../../components/LeafDivider';
import {SPACE} from '../../../constants/tokens';
import SharePrompt from './SharePrompt';

const ArticleFooter = ({summary, nextArticles, isOffline}) => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.footer, {paddingBottom: insets.bottom + SPACE.lg}]}>
      <LeafDivider style={styles.divider} />
      <SharePrompt summary={summary} />
      {nextArticles.length > 0 && (
        <AppText role="heading" variant="headlineSmall" style={styles.heading}>
          {t('article.readNext')}
        </AppText>
      )}
      {nextArticles.map(next => (
        <ArticleRow key={next.id} newsletter={next} isOffline={isOffline} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {paddingHorizontal: SPACE.xl},
  divider: {marginTop: SPACE.sm, marginBottom: SPACE.xl},
  heading: {marginTop: SPACE.xxl},
});

export default memo(ArticleFooter);
