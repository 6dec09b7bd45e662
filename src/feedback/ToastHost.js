import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {MOTION, SPACE} from '../constants/tokens';
import ToastMessage from './ToastMessage';
import {useKeyboardHeight} from './useKeyboardHeight';

// Clears the tab bar and a row of bottom buttons.
const BOTTOM_OFFSET = 76;
const ANIMATION = {type: 'timing', duration: MOTION.slideMs};

// The library keeps a hidden toast mounted, where screen readers would find it.
const renderToast = ({type, text1, props, isVisible, hide}) =>
  isVisible && (
    <ToastMessage
      type={type}
      message={text1}
      action={props.action}
      onHide={hide}
    />
  );

const TOAST_RENDERERS = {success: renderToast, error: renderToast};

const ToastHost = () => {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const bottom =
    insets.bottom + Math.max(BOTTOM_OFFSET, keyboardHeight + SPACE.md);

  return (
    <View style={[styles.area, {bottom}]}>
      <Toast
        config={TOAST_RENDERERS}
        position="bottom"
        bottomOffset={0}
        // The library follows the keyboard on iOS only.
        avoidKeyboard={false}
        animationConfig={ANIMATION}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
});

export default ToastHost;
