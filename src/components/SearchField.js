import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {
  BAR_MAX_FONT_SCALE,
  CORNER,
  SPACE,
  TYPE_SCALE,
} from '../constants/tokens';
import {useThemedStyles} from '../hooks/useThemedStyles';
import Icon from './Icon';
import Notice from './Notice';
import Touchable from './Touchable';

/** @param {{label: string, search: ReturnType<typeof import('../hooks/useSearch').useSearch>}} props */
const SearchField = ({label, search, onFocusChange, style}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  const handleFocusChange = hasFocus => {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  };

  return (
    <View style={[styles.container, style]}>
      <View
        style={[
          styles.field,
          isFocused && styles.focused,
          search.isTooLong && styles.invalid,
        ]}>
        <Icon name="magnify" size={20} color="onSurfaceVariant" />
        <TextInput
          role="searchbox"
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.onSurfaceVariant}
          value={search.text}
          onChangeText={search.setText}
          onFocus={() => handleFocusChange(true)}
          onBlur={() => handleFocusChange(false)}
          hitSlop={SPACE.xs}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.input}
        />
        {search.text !== '' && (
          <Touchable
            aria-label={t('search.clear')}
            onPress={search.clearText}
            style={styles.clearButton}>
            <Icon name="close-circle" size={18} color="onSurfaceVariant" />
          </Touchable>
        )}
      </View>
      {search.isTooLong && (
        <Notice severity="error" text={t('search.tooLong')} />
      )}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    container: {gap: SPACE.xs},
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: 14,
      paddingRight: SPACE.xs,
      borderRadius: CORNER.pill,
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
    focused: {borderColor: colors.primary},
    invalid: {borderColor: colors.error},
    input: {
      flex: 1,
      minHeight: 42,
      paddingHorizontal: SPACE.sm,
      paddingVertical: 0,
      // A line height would push the text off center on iOS.
      fontSize: TYPE_SCALE.bodyLarge.fontSize,
      color: colors.onSurface,
    },
    clearButton: {padding: 9},
  });

export default SearchField;
