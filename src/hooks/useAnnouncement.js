import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has the screen reader speak `message` when it appears on the focused screen. */
export const useAnnouncement = message => {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (message && isFocused) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, isFocused]);
};
