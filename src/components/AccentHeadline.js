import {useTranslation} from 'react-i18next';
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
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  // `values` go in last, so they stay text. <Trans> would interpolate them twice.
  const [before, accent, after] = t(i18nKey, {skipInterpolation: true})
    .split(/<\/?accent>/)
    .map(part => part.replace(/{{(\w+)}}/g, (match, name) => values[name]));

  return (
    <AppText
      role="heading"
      variant={variant}
      maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      style={style}>
      {before}
      <Text style={styles.accent}>{accent}</Text>
      {after}
    </AppText>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    accent: {color: colors.primary, fontStyle: 'italic'},
  });

export default AccentHeadline;
