import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import AppText from '../../components/AppText';
import LanguageGroup, {LanguageOption} from '../../components/LanguageGroup';
import MenuGroup from '../../components/MenuGroup';
import ScrollContent from '../../components/ScrollContent';
import StackScreen from '../../components/StackScreen';
import {LANGUAGE_CODES} from '../../constants/api';
import {SPACE} from '../../constants/tokens';
import {selectLanguageTags} from '../../store/deviceSlice';
import {languageSelected, selectLangOverride} from '../../store/settingsSlice';
import {resolveLanguage} from '../../utils/resolveLanguage';

const LanguageScreen = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const langOverride = useSelector(selectLangOverride);
  const phoneLanguage = resolveLanguage(null, useSelector(selectLanguageTags));

  return (
    <StackScreen title={t('language.title')}>
      <ScrollContent>
        <MenuGroup>
          <LanguageOption
            isSelected={langOverride === null}
            onPress={() => dispatch(languageSelected(null))}
            icon="cellphone"
            label={t('language.automatic')}
            detail={t('language.current', {
              language: t(`languageNames.${phoneLanguage}`),
            })}
          />
        </MenuGroup>
        <AppText
          variant="bodyMedium"
          color="onSurfaceVariant"
          style={styles.note}>
          {t('language.webNote')}
        </AppText>
        <LanguageGroup
          title={t('language.count', {count: LANGUAGE_CODES.length})}
          selectedCode={langOverride}
          onSelect={code => dispatch(languageSelected(code))}
        />
      </ScrollContent>
    </StackScreen>
  );
};

const styles = StyleSheet.create({
  note: {marginTop: -SPACE.sm, marginHorizontal: SPACE.xs},
});

export default LanguageScreen;
