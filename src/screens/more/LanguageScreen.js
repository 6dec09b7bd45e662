import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import MenuGroup from '../../components/MenuGroup';
import MenuRow from '../../components/MenuRow';
import ScrollContent from '../../components/ScrollContent';
import StackScreen from '../../components/StackScreen';
import {LANGUAGE_CODES} from '../../constants/api';
import {LANGUAGE_DETAILS} from '../../constants/languages';
import {SPACE} from '../../constants/tokens';
import {selectLanguageTags} from '../../store/deviceSlice';
import {languageSelected, selectLangOverride} from '../../store/settingsSlice';
import {resolveLanguage} from '../../utils/resolveLanguage';

/** `code` is null for the automatic choice. */
const LanguageOption = ({code, ...rowProps}) => {
  const dispatch = useDispatch();
  const isSelected = useSelector(selectLangOverride) === code;
  return (
    <MenuRow
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={22}
          color={isSelected ? 'primary' : 'outline'}
        />
      }
      onPress={() => dispatch(languageSelected(code))}
      {...rowProps}
    />
  );
};

const getNativeName = code => LANGUAGE_DETAILS[code].nativeName;

// The order ignores the app language, so that no row moves when one is selected.
const sortByNativeName = codes =>
  [...codes].sort((a, b) =>
    getNativeName(a).localeCompare(getNativeName(b), 'en'),
  );

const LanguageScreen = () => {
  const {t} = useTranslation();
  const phoneLanguage = resolveLanguage(null, useSelector(selectLanguageTags));

  return (
    <StackScreen title={t('language.title')}>
      <ScrollContent>
        <MenuGroup>
          <LanguageOption
            code={null}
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
        <MenuGroup
          title={t('language.count', {count: LANGUAGE_CODES.length})}
          separatorInset={SPACE.lg}>
          {sortByNativeName(LANGUAGE_CODES).map(code => (
            <LanguageOption
              key={code}
              code={code}
              label={
                <>
                  {`${getNativeName(code)}  `}
                  <AppText variant="bodyMedium" color="onSurfaceVariant">
                    {t(`languageNames.${code}`)}
                  </AppText>
                </>
              }
            />
          ))}
        </MenuGroup>
      </ScrollContent>
    </StackScreen>
  );
};

const styles = StyleSheet.create({
  note: {marginTop: -SPACE.sm, marginHorizontal: SPACE.xs},
});

export default LanguageScreen;
