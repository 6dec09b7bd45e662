import {useEffect, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import AppThemeProvider from './src/components/AppThemeProvider';
import {RuntimeContext} from './src/context/RuntimeContext';
import ToastHost from './src/feedback/ToastHost';
import RootNavigator from './src/navigation/RootNavigator';
import {launchApp} from './src/store/launchApp';
import {subscribeToDevice} from './src/store/subscribeToDevice';

/** @param {{runtime: ReturnType<typeof import('./src/createRuntime').createRuntime>}} props */
const App = ({runtime}) => {
  const {store, i18n, rehydration} = runtime;
  const [isLaunched, setIsLaunched] = useState(false);

  useEffect(() => store.dispatch(subscribeToDevice()), [store]);

  useEffect(() => {
    rehydration
      .then(() => store.dispatch(launchApp()))
      .then(() => setIsLaunched(true));
  }, [rehydration, store]);

  // The splash screen stays up until the first screen renders in the stored theme.
  if (!isLaunched) {
    return null;
  }

  return (
    <RuntimeContext value={runtime}>
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <AppThemeProvider>
                <RootNavigator />
                <ToastHost />
              </AppThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </Provider>
    </RuntimeContext>
  );
};

export default App;
