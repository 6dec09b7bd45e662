import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useDispatch} from 'react-redux';
import Chip from '../../components/Chip';
import HeaderBar from '../../components/HeaderBar';
import LeafMark from '../../components/LeafMark';
import RoundButton from '../../components/RoundButton';
import {ROUTES} from '../../constants/routes';
import {themeToggled} from '../../store/settingsSlice';

const TopBar = ({title}) => {
  const {t} = useTranslation();
  const {colors, dark} = useTheme();
  const dispatch = useDispatch();
  const navigation = useNavigation();

  return (
    <HeaderBar
      leading={<LeafMark size={28} fill={colors.primary} />}
      title={title}
      titleVariant="headlineMedium">
      <RoundButton
        label={dark ? t('topBar.lightTheme') : t('topBar.darkTheme')}
        icon={dark ? 'white-balance-sunny' : 'weather-night'}
        onPress={() => dispatch(themeToggled())}
      />
      <Chip
        label={t('more.title')}
        icon="menu"
        onPress={() => navigation.navigate(ROUTES.more)}
        style={styles.moreButton}
      />
    </HeaderBar>
  );
};

const styles = StyleSheet.create({
  moreButton: {height: 40},
});

export default TopBar;
