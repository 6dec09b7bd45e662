import {useTranslation} from 'react-i18next';
import {LANGUAGE_CODES} from '../constants/api';
import {LANGUAGE_DETAILS} from '../constants/languages';
import {SPACE} from '../constants/tokens';
import AppText from './AppText';
import MenuGroup from './MenuGroup';
import MenuRow from './MenuRow';
import RadioMark from './RadioMark';

export const LanguageOption = ({isSelected, ...rowProps}) => (
  <MenuRow
    role="radio"
    aria-checked={isSelected}
    trailing={<RadioMark isSelected={isSelected} />}
    {...rowProps}
  />
);

const getNativeName = code => LANGUAGE_DETAILS[code].nativeName;

// The order ignores the app language, so that no row moves when one is selected.
const sortByNativeName = codes =>
  [...codes].sort((a, b) =>
    getNativeName(a).localeCompare(getNativeName(b), 'en'),
  );

/** A choice among the app's languages. */
const LanguageGroup = ({title, selectedCode, onSelect}) => {
  const {t} = useTranslation();
  return (
    <MenuGroup title={title} separatorInset={SPACE.lg}>
      {sortByNativeName(LANGUAGE_CODES).map(code => (
        <LanguageOption
          key={code}
          label={
            <>
              {`${getNativeName(code)}  `}
              <AppText variant="bodyMedium" color="onSurfaceVariant">
                {t(`languageNames.${code}`)}
              </AppText>
            </>
          }
          isSelected={code === selectedCode}
          onPress={() => onSelect(code)}
        />
      ))}
    </MenuGroup>
  );
};

export default LanguageGroup;
