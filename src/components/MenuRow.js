import {StyleSheet, View} from 'react-native';
import {SPACE} from '../constants/tokens';
import AppText from './AppText';
import Icon from './Icon';
import RowBadge from './RowBadge';
import Touchable from './Touchable';

/**
 * A row of a MenuGroup. `leading` replaces the badge of `icon`, and `trailing`
 * replaces the chevron. `role="link"` marks a row that leaves the app.
 */
const MenuRow = ({
  icon,
  leading,
  label,
  detail,
  value,
  trailing,
  role = 'button',
  ...touchableProps
}) => (
  <Touchable role={role} hitSlop={0} style={styles.row} {...touchableProps}>
    {icon ? <RowBadge name={icon} /> : leading}
    <View style={styles.texts}>
      <View style={styles.labels}>
        <AppText variant="titleMedium">{label}</AppText>
        {detail && (
          <AppText variant="bodyMedium" color="onSurfaceVariant">
            {detail}
          </AppText>
        )}
      </View>
      {value && (
        <AppText variant="bodyMedium" color="onSurfaceVariant">
          {value}
        </AppText>
      )}
    </View>
    {trailing ?? (
      <Icon
        name={role === 'link' ? 'open-in-new' : 'chevron-right'}
        size={18}
        color="onSurfaceVariant"
        style={styles.trailingIcon}
      />
    )}
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 56,
    paddingHorizontal: SPACE.lg,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    paddingVertical: 13,
  },
  labels: {maxWidth: '100%'},
  trailingIcon: {marginLeft: -SPACE.xs, marginRight: -2},
});

export default MenuRow;
