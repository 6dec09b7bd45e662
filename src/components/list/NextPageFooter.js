import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {SPACE} from '../../constants/tokens';
import RetryButton from './RetryButton';

/** `list` comes from useContentList. */
const NextPageFooter = ({list}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View style={styles.footer}>
      {list.failureCause && !list.isFetching ? (
        <RetryButton onPress={() => list.loadNextPage()} />
      ) : (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.primary}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {alignItems: 'center', paddingTop: SPACE.lg},
});

export default NextPageFooter;
