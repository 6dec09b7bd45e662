import {Animated, StyleSheet, View} from 'react-native';
import MenuRow from '../../../components/MenuRow';
import {CORNER} from '../../../constants/tokens';
import {useAnimatedNumber} from '../../../hooks/useAnimatedNumber';
import {useThemedStyles} from '../../../hooks/useThemedStyles';

const THUMB_TRAVEL = 20;

/** A MenuRow that is a switch as a whole. */
const SwitchRow = ({isOn, isDisabled = false, ...rowProps}) => {
  const styles = useThemedStyles(createStyles);
  const translateX = useAnimatedNumber(isOn ? THUMB_TRAVEL : 0);

  return (
    <View style={isDisabled && styles.disabled}>
      <MenuRow
        role="switch"
        aria-checked={isOn}
        disabled={isDisabled}
        trailing={
          <View style={[styles.track, isOn && styles.trackOn]}>
            <Animated.View
              style={[
                styles.thumb,
                isOn && styles.thumbOn,
                {transform: [{translateX}]},
              ]}
            />
          </View>
        }
        {...rowProps}
      />
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    disabled: {opacity: 0.4},
    track: {
      width: 48,
      height: 28,
      padding: 2,
      borderWidth: 1,
      borderRadius: CORNER.pill,
      borderColor: colors.outline,
      backgroundColor: colors.surfaceVariant,
    },
    trackOn: {borderColor: colors.primary, backgroundColor: colors.primary},
    thumb: {
      width: 22,
      height: 22,
      borderRadius: CORNER.pill,
      backgroundColor: colors.outline,
    },
    thumbOn: {backgroundColor: colors.onPrimary},
  });

export default SwitchRow;
