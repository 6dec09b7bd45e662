import {StatusBar} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {useSelector} from 'react-redux';
import {THEMES} from '../constants/themes';
import {selectThemeName} from '../store/settingsSlice';

const AppThemeProvider = ({children}) => {
  const theme = THEMES[useSelector(selectThemeName)].paper;
  return (
    <PaperProvider theme={theme}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      {children}
    </PaperProvider>
  );
};

export default AppThemeProvider;
