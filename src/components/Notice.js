import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import AppText from './AppText';
import Icon from './Icon';

const APPEARANCE_BY_SEVERITY = {
  info: {color: 'onSurfaceVariant', defaultIcon: 'information-outline'},
  warning: {color: 'tertiary', defaultIcon: 'alert-outline'},
  error: {color: 'error', defaultIcon: 'alert-circle-outline'},
};

/** A line of text with an icon. Screen readers announce a warning or an error. */
const Notice = ({text, severity = 'info', icon, ...textProps}) => {
  const {color, defaultIcon} = APPEARANCE_BY_SEVERITY[severity];
  const isAlert = severity !== 'info';
  useAnnouncement(isAlert ? text : null);

  return (
    <View style={styles.notice}>
      <Icon
        name={icon ?? defaultIcon}
        size={16}
        color={color}
        style={styles.icon}
      />
      <AppText
        role={isAlert ? 'alert' : undefined}
        variant="bodyMedium"
        color={color}
        style={styles.text}
        {...textProps}>
        {text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {flexDirection: 'row', gap: 6, maxWidth: '100%'},
  icon: {marginTop: 1},
  text: {flexShrink: 1},
});

export default Notice;
