import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {Pressable, StyleSheet, Text, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {CORNER, SPACE, TYPE_SCALE} from '../constants/tokens';

const ICONS_BY_TYPE = {success: 'check-circle', error: 'alert-circle-outline'};

const ToastMessage = ({type, message, action, onHide}) => {
  const {colors} = useTheme();

  const handleActionPress = () => {
    onHide();
    action.onPress();
  };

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
      <Text style={[styles.message, {color: colors.inverseOnSurface}]}>
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={handleActionPress}
          style={({pressed}) => [styles.action, pressed && styles.dimmed]}>
          <Text style={[TYPE_SCALE.labelLarge, {color: colors.inversePrimary}]}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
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
    borderRadius: CORNER.md,
  },
  message: {...TYPE_SCALE.bodyLarge, flex: 1, paddingVertical: SPACE.md},
  action: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    marginRight: -SPACE.lg,
    paddingHorizontal: SPACE.lg,
  },
  dimmed: {opacity: 0.8},
});

export default ToastMessage;
