import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Notice from '../../../components/Notice';
import {CORNER, SPACE} from '../../../constants/tokens';
import {useThemedStyles} from '../../../hooks/useThemedStyles';

/** A numbered part of the editor. `notice` holds the props of the Notice below it. */
const Step = ({ref, number, title, note, notice, children}) => {
  const styles = useThemedStyles(createStyles);
  const hasError = notice?.severity === 'error';

  return (
    <View ref={ref} style={styles.step}>
      <View style={styles.header}>
        <View aria-hidden style={[styles.badge, hasError && styles.errorBadge]}>
          <AppText
            variant="labelMedium"
            color={hasError ? 'error' : 'primary'}
            allowFontScaling={false}
            style={styles.number}>
            {number}
          </AppText>
        </View>
        <View style={styles.texts}>
          <AppText role="heading" variant="titleMedium">
            {title}
          </AppText>
          {note && (
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {note}
            </AppText>
          )}
        </View>
      </View>
      {children}
      {notice && <Notice {...notice} />}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    step: {gap: SPACE.sm},
    header: {flexDirection: 'row', alignItems: 'center', gap: SPACE.sm},
    badge: {
      width: 20,
      height: 20,
      justifyContent: 'center',
      borderRadius: CORNER.pill,
      backgroundColor: colors.primaryContainer,
    },
    errorBadge: {backgroundColor: colors.errorContainer},
    number: {fontSize: 11, textAlign: 'center'},
    texts: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: SPACE.sm,
    },
  });

export default Step;
