import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BAR_HEIGHT, BAR_MAX_FONT_SCALE, SPACE} from '../constants/tokens';
import AppText from './AppText';

/** The bar below the status bar. `children` are its trailing actions. */
const HeaderBar = ({
  leading,
  title,
  titleVariant = 'headlineSmall',
  children,
}) => {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, {marginTop: insets.top}]}>
      {leading}
      <View style={styles.titleArea}>
        {title && (
          <AppText
            role="heading"
            variant={titleVariant}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: BAR_HEIGHT,
    paddingHorizontal: SPACE.lg,
  },
  titleArea: {flex: 1},
});

export default HeaderBar;
