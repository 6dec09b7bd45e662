// What a FieldStep can show at the end of its field.
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import AppText from '../../../../components/AppText';
import Icon from '../../../../components/Icon';
import Touchable from '../../../../components/Touchable';
import {BAR_MAX_FONT_SCALE, SPACE} from '../../../../constants/tokens';
import {useAnnouncement} from '../../../../hooks/useAnnouncement';

export const FieldSpinner = ({label}) => {
  const {colors} = useTheme();
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={label}
      color={colors.primary}
      style={styles.accessory}
    />
  );
};

export const FieldButton = ({label, onPress}) => (
  <Touchable onPress={onPress} style={styles.accessory}>
    <AppText
      variant="labelMedium"
      color="primary"
      maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      style={styles.text}>
      {label}
    </AppText>
  </Touchable>
);

export const FieldSuccess = ({text, icon, announcement = text}) => {
  useAnnouncement(announcement);
  return (
    <View style={styles.accessory}>
      <AppText
        variant="bodyMedium"
        color="secondary"
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.text}>
        {text}
      </AppText>
      <Icon name={icon} size={20} color="secondary" />
    </View>
  );
};

const styles = StyleSheet.create({
  accessory: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: '50%',
    minHeight: 44,
    paddingRight: SPACE.md,
  },
  text: {flexShrink: 1, textAlign: 'right'},
});
