import {StyleSheet, View} from 'react-native';
import AppText from '../../../../components/AppText';
import Notice from '../../../../components/Notice';
import {SPACE} from '../../../../constants/tokens';

/** A titled part of the editor. `notice` holds the props of the Notice below it. */
const Step = ({ref, title, note, notice, children}) => (
  <View ref={ref} style={styles.step}>
    <View style={styles.header}>
      <AppText role="heading" variant="titleMedium">
        {title}
      </AppText>
      {note && (
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {note}
        </AppText>
      )}
    </View>
    {children}
    {notice && <Notice {...notice} />}
  </View>
);

const styles = StyleSheet.create({
  step: {gap: SPACE.sm},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
});

export default Step;
