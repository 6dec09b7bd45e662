import {useRef, useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import AppText from '../../../../components/AppText';
import Icon from '../../../../components/Icon';
import {CORNER, SPACE, TYPE_SCALE} from '../../../../constants/tokens';
import {useThemedStyles} from '../../../../hooks/useThemedStyles';
import Step from './Step';

const INPUT_PADDING = 13;
const {fontFamily, fontSize, letterSpacing} = TYPE_SCALE.bodyLarge;

/**
 * A Step with a text field. `icon` precedes the typed text, `suffix` follows it,
 * and `trailing` is at the end of the field. `warning` is an element below it. A
 * `notice` that `isDeferred` is mere information until the field loses focus.
 */
const FieldStep = ({
  title,
  note,
  notice,
  icon,
  suffix,
  trailing,
  warning,
  Input = TextInput,
  onFocusChange,
  style,
  ...inputProps
}) => {
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);
  const stepRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const severity = isFocused && notice?.isDeferred ? 'info' : notice?.severity;

  const changeFocus = value => {
    setIsFocused(value);
    onFocusChange(stepRef.current, value);
  };

  return (
    <Step
      ref={stepRef}
      title={title}
      note={note}
      notice={notice && {...notice, severity}}>
      <View
        style={[
          styles.field,
          isFocused && styles.focused,
          (warning || severity === 'warning') && styles.warning,
          severity === 'error' && styles.error,
        ]}>
        {icon && (
          <Icon name={icon} color="onSurfaceVariant" style={styles.icon} />
        )}
        <View style={styles.inputArea}>
          {suffix && (
            <View aria-hidden style={styles.suffixRow}>
              <AppText numberOfLines={1} style={styles.suffixSpacer}>
                {inputProps.value}
              </AppText>
              <AppText
                color="onSurfaceVariant"
                numberOfLines={1}
                style={styles.suffix}>
                {suffix}
              </AppText>
            </View>
          )}
          <Input
            aria-label={title}
            accessibilityHint={notice?.text}
            placeholderTextColor={colors.onSurfaceVariant}
            enterKeyHint="done"
            submitBehavior="blurAndSubmit"
            onFocus={() => changeFocus(true)}
            onBlur={() => changeFocus(false)}
            style={[styles.input, style]}
            {...inputProps}
          />
        </View>
        {trailing}
      </View>
      {warning}
    </Step>
  );
};

const createStyles = colors => {
  const thickBorder = {padding: 0, borderWidth: 2};
  return StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: 1,
      borderRadius: CORNER.md,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    focused: {...thickBorder, borderColor: colors.primary},
    warning: {...thickBorder, borderColor: colors.tertiary},
    error: {...thickBorder, borderColor: colors.error},
    icon: {marginLeft: INPUT_PADDING, marginRight: -SPACE.xs},
    // The input extends over the border, so that its target is the whole field.
    inputArea: {flex: 1, marginVertical: -2},
    input: {
      minHeight: 48,
      paddingHorizontal: INPUT_PADDING,
      paddingVertical: SPACE.md,
      fontFamily,
      fontSize,
      letterSpacing,
      color: colors.onSurface,
    },
    suffixRow: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: INPUT_PADDING,
      right: SPACE.xs,
      flexDirection: 'row',
      alignItems: 'center',
      overflow: 'hidden',
      pointerEvents: 'none',
    },
    suffixSpacer: {opacity: 0},
    suffix: {flex: 1},
  });
};

export default FieldStep;
