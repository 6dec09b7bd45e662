import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {StyleSheet, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {CORNER, MOTION, SPACE} from '../constants/tokens';

const VISIBLE_DURATION_MS = 3000;
// Clears the tab bar and a row of bottom buttons.
const BOTTOM_OFFSET = 76;
const ANIMATION = {type: 'timing', duration: MOTION.slideMs};
const ICONS_BY_TYPE = {success: 'check-circle', error: 'alert-circle-outline'};

const ToastMessage = ({type, message}) => {
  const {colors} = useTheme();
  return (
    <View
      role="alert"
      style={[styles.toast, {backgroundColor: colors.inverseSurface}]}>
      <MaterialDesignIcons
        aria-hidden
        name={ICONS_BY_TYPE[type]}
        size={20}
        color={colors.inversePrimary}
      />
      <Text
        variant="bodyLarge"
        style={[styles.message, {color: colors.inverseOnSurface}]}>
        {message}
      </Text>
    </View>
  );
};

// The library keeps a hidden toast mounted, where screen readers would find it.
const renderToast = ({type, text1, isVisible}) =>
  isVisible && <ToastMessage type={type} message={text1} />;

const TOAST_RENDERERS = {success: renderToast, error: renderToast};

const ToastHost = () => {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_RENDERERS}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      visibilityTime={VISIBLE_DURATION_MS}
      animationConfig={ANIMATION}
    />
  );
};

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 48,
    marginHorizontal: SPACE.lg,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: CORNER.md,
  },
  message: {flex: 1},
});

export default ToastHost;
