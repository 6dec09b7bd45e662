import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {CORNER, SPACE} from '../constants/tokens';
import AppText from './AppText';
import Icon from './Icon';

const Tag = ({label, icon, isWarning = false}) => {
  const {colors} = useTheme();
  const backgroundColor = isWarning
    ? colors.tertiaryContainer
    : colors.secondaryContainer;
  const color = isWarning ? 'onTertiaryContainer' : 'onSecondaryContainer';
  return (
    <View style={[styles.tag, {backgroundColor}]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="bodySmall" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.sm,
  },
  label: {flexShrink: 1, fontWeight: '600'},
});

export default Tag;
