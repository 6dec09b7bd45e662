import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../constants/tokens';
import AppText from '../AppText';
import RetryButton from './RetryButton';

/** Follows the phone's own matches when the server has rejected the search or filter of `list`. */
const PartialResultsFooter = ({list}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.footer}>
      <AppText
        variant="bodyMedium"
        color="onSurfaceVariant"
        style={styles.text}>
        {t('search.offlineText')}
      </AppText>
      <RetryButton isBusy={list.isRefreshing} onPress={list.refresh} />
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {alignItems: 'center', gap: SPACE.md, paddingTop: SPACE.xl},
  text: {textAlign: 'center'},
});

export default PartialResultsFooter;
