import {useEffect, useMemo} from 'react';
import {StatusBar} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import {useSelector} from 'react-redux';
import {THEMES} from '../constants/themes';
import {useAdapters} from '../context/RuntimeContext';
import {selectLanguage, selectThemeName} from '../store/settingsSlice';

// Greek capitals take no accents, but `textTransform` keeps them on phones.
const localizeTheme = (theme, language) => {
  const labelSmall = {
    ...theme.fonts.labelSmall,
    textTransform: 'none',
    letterSpacing: 0.3,
  };
  return language === 'el'
    ? {...theme, fonts: {...theme.fonts, labelSmall}}
    : theme;
};

const AppThemeProvider = ({children}) => {
  const {systemAppearance} = useAdapters();
  const themeName = useSelector(selectThemeName);
  const language = useSelector(selectLanguage);
  const theme = useMemo(
    () => localizeTheme(THEMES[themeName].paper, language),
    [themeName, language],
  );

  useEffect(() => {
    systemAppearance.setTheme(themeName);
  }, [systemAppearance, themeName]);

  // PaperProvider would add Paper's icons, and with them a second copy of the icon font.
  return (
    <ThemeProvider theme={theme}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeProvider>
  );
};

export default AppThemeProvider;
