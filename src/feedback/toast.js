import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBLE_DURATION_MS = 3000;
const VISIBLE_DURATION_WITH_ACTION_MS = 8000;

const showToast = (type, message, action) => {
  Toast.show({
    type,
    text1: message,
    props: {action},
    visibilityTime: action
      ? VISIBLE_DURATION_WITH_ACTION_MS
      : VISIBLE_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
};

/** @param {{label: string, onPress: () => void}} [action] The toast's button. */
export const showSuccessToast = (message, action) =>
  showToast('success', message, action);

export const showErrorToast = message => showToast('error', message);
