import {Trans} from 'react-i18next';
import {StyleSheet, Text} from 'react-native';
import {BAR_MAX_FONT_SCALE} from '../constants/tokens';
import {useThemedStyles} from '../hooks/useThemedStyles';
import AppText from './AppText';

/** Sets the `<accent>` part of the string at `i18nKey` in italic accent color. */
const AccentHeadline = ({
  i18nKey,
  values,
  variant = 'headlineLarge',
  style,
}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <AppText
      role="heading"
      variant={variant}
      maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      style={style}>
      <Trans
        i18nKey={i18nKey}
        values={values}
        components={{accent: <Text style={styles.accent} />}}
      />
    </AppText>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    accent: {color: colors.primary, fontStyle: 'italic'},
  });

export default AccentHeadline;
