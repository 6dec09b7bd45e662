import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SPACE} from '../constants/tokens';
import RoundButton from './RoundButton';

/** Leaves the screen: with an arrow, or with a cross when `isModal`. */
const BackButton = ({isModal = false, variant}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <RoundButton
      label={isModal ? t('common.close') : t('common.back')}
      icon={isModal ? 'close' : 'arrow-left'}
      variant={variant}
      isRepeatable={false}
      onPress={() => navigation.goBack()}
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({
  button: {marginRight: SPACE.xs},
});

export default BackButton;
