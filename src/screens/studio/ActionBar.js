import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Button from '../../components/Button';
import {SPACE} from '../../constants/tokens';
import {useIsLargeText} from './useIsLargeText';

/** The bottom of a screen: `children`, a row of `actions`, then `mainAction`. An action holds the props of a Button. */
const ActionBar = ({actions, mainAction, children}) => {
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
      {mainAction && <Button {...mainAction} />}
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
