import {useEffect} from 'react';
import {StatusBar} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {useSelector} from 'react-redux';
import {THEMES} from '../constants/themes';
import {useAdapters} from '../context/RuntimeContext';
import {selectThemeName} from '../store/settingsSlice';

const AppThemeProvider = ({children}) => {
  const {systemAppearance} = useAdapters();
  const themeName = useSelector(selectThemeName);
  const theme = THEMES[themeName].paper;

  useEffect(() => {
    systemAppearance.setTheme(themeName);
  }, [systemAppearance, themeName]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      {children}
    </PaperProvider>
  );
};

export default AppThemeProvider;
