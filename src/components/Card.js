import {StyleSheet, View} from 'react-native';
import {CORNER} from '../constants/tokens';
import {useThemedStyles} from '../hooks/useThemedStyles';

/** A bordered surface. `corner` is a key of CORNER. */
const Card = ({corner = 'lg', style, ...viewProps}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View
      style={[styles.card, {borderRadius: CORNER[corner]}, style]}
      {...viewProps}
    />
  );
};

const createStyles = colors =>
  StyleSheet.create({
    card: {
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
  });

export default Card;
