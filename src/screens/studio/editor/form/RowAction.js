import {StyleSheet} from 'react-native';
import AppText from '../../../../components/AppText';
import {BAR_MAX_FONT_SCALE} from '../../../../constants/tokens';

/** Names what pressing a row does, at the end of that row. */
const RowAction = ({label}) => (
  <AppText
    variant="labelMedium"
    color="primary"
    maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
    style={styles.label}>
    {label}
  </AppText>
);

const styles = StyleSheet.create({
  label: {maxWidth: '45%', textAlign: 'right'},
});

export default RowAction;
