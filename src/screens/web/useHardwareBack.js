import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Gives Android's back button to `goBack` while the screen is focused and `canGoBack`. */
export const useHardwareBack = ({canGoBack, goBack}) => {
  const isEnabled = useIsFocused() && canGoBack && Platform.OS === 'android';

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        goBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled, goBack]);
};
