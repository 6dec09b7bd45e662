import {useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {BAR_MAX_FONT_SCALE, CORNER, SPACE} from '../constants/tokens';
import {useAnimatedNumber} from '../hooks/useAnimatedNumber';
import {useThemedStyles} from '../hooks/useThemedStyles';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/**
 * A single choice. `label` names the group for screen readers.
 *
 * @param {{options: {value: any, label: string, icon?: string, renderLeading?: Function}[]}} props
 */
const Segments = ({label, options, value, onChange, style}) => {
  const styles = useThemedStyles(createStyles);
  const [segmentWidth, setSegmentWidth] = useState(0);
  const animatedIndex = useAnimatedNumber(
    options.findIndex(option => option.value === value),
  );
  const translateX = Animated.multiply(animatedIndex, segmentWidth);

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      <View style={styles.segments}>
        <Animated.View
          onLayout={event => setSegmentWidth(event.nativeEvent.layout.width)}
          style={[
            styles.indicator,
            {width: `${100 / options.length}%`, transform: [{translateX}]},
          ]}
        />
        {options.map(option => {
          const isSelected = option.value === value;
          const color = isSelected ? 'onPrimary' : 'onSurfaceVariant';
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.segment}>
              {option.renderLeading?.(color)}
              {option.icon && (
                <Icon name={option.icon} size={16} color={color} />
              )}
              <AppText
                variant="labelMedium"
                color={color}
                maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
                style={styles.label}>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    track: {
      minHeight: 44,
      padding: SPACE.xs,
      borderRadius: CORNER.pill,
      backgroundColor: colors.surfaceVariant,
    },
    segments: {flexGrow: 1, flexDirection: 'row'},
    indicator: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      borderRadius: CORNER.pill,
      backgroundColor: colors.primary,
    },
    segment: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      minHeight: 36,
      paddingHorizontal: SPACE.xs,
    },
    label: {flexShrink: 1, textAlign: 'center'},
  });

export default Segments;
