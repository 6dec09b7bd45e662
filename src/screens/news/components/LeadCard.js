import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import ArticleMeta from '../../../components/article/ArticleMeta';
import SaveButton from '../../../components/article/SaveButton';
import Card from '../../../components/Card';
import RemoteImage from '../../../components/RemoteImage';
import Touchable from '../../../components/Touchable';
import {SPACE} from '../../../constants/tokens';
import {useArticleLink} from '../../../hooks/useArticleLink';

export const COVER_HEIGHT = 184;

/** @param {{newsletter: import('../../../services/api/types').NewsletterSummary}} props */
const LeadCard = ({newsletter}) => {
  const linkProps = useArticleLink(newsletter);

  return (
    <View style={styles.container}>
      <Touchable hitSlop={0} {...linkProps}>
        <Card corner="xl">
          <RemoteImage url={newsletter.coverDisplayUrl} style={styles.cover} />
          <View style={styles.texts}>
            <ArticleMeta newsletter={newsletter} />
            <AppText variant="headlineMedium">{newsletter.title}</AppText>
            {newsletter.excerpt !== '' && (
              <AppText
                variant="bodyMedium"
                color="onSurfaceVariant"
                numberOfLines={3}>
                {newsletter.excerpt}
              </AppText>
            )}
          </View>
        </Card>
      </Touchable>
      <SaveButton
        summary={newsletter}
        variant="overlay"
        style={styles.saveButton}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {marginBottom: SPACE.xs},
  cover: {height: COVER_HEIGHT},
  texts: {gap: SPACE.xs, padding: SPACE.lg},
  saveButton: {position: 'absolute', top: SPACE.md, right: SPACE.md},
});

export default memo(LeadCard);
