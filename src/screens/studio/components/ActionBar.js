import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Button from '../../../components/Button';
import {SPACE} from '../../../constants/tokens';
import {useIsLargeText} from '../useIsLargeText';

/** The bottom of the export screen. Each of `actions` holds the props of a Button. */
const ActionBar = ({actions, children}) => {
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  return (
    <View
      style={[styles.bar, {paddingBottom: Math.max(insets.bottom, SPACE.lg)}]}>
      {children}
      <View style={[styles.buttons, !isLargeText && styles.row]}>
        {actions.map(action => (
          <Button
            key={action.label}
            {...action}
            style={!isLargeText && styles.rowButton}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {gap: SPACE.md, paddingTop: SPACE.sm, paddingHorizontal: SPACE.lg},
  buttons: {gap: SPACE.md},
  row: {flexDirection: 'row'},
  rowButton: {flex: 1, paddingHorizontal: SPACE.sm},
});

export default ActionBar;
