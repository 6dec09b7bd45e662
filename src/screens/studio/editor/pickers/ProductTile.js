import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../../components/AppText';
import RemoteImage from '../../../../components/RemoteImage';
import Touchable from '../../../../components/Touchable';
import {CORNER, SPACE} from '../../../../constants/tokens';
import {useThemedStyles} from '../../../../hooks/useThemedStyles';

export const TILE_HEIGHT = 132;

/** `position` counts from 1 in the order of selection, and is 0 when unselected. */
const ProductTile = ({
  product: {name, thumbnailUrl},
  position,
  isDisabled,
  onPress,
}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const isSelected = position > 0;

  return (
    <Touchable
      role="checkbox"
      aria-label={
        isSelected ? t('studio.picker.selected', {name, position}) : name
      }
      aria-checked={isSelected}
      disabled={isDisabled}
      hitSlop={0}
      onPress={onPress}
      style={[styles.tile, isDisabled && styles.disabled]}>
      <View style={[styles.frame, isSelected && styles.selectedFrame]}>
        <RemoteImage
          url={thumbnailUrl}
          resizeMode="contain"
          style={styles.image}
        />
        <View style={[styles.badge, isSelected && styles.selectedBadge]}>
          {isSelected && (
            <AppText
              variant="labelMedium"
              color="onPrimary"
              allowFontScaling={false}>
              {position}
            </AppText>
          )}
        </View>
      </View>
      <AppText variant="labelMedium" style={styles.name}>
        {name}
      </AppText>
    </Touchable>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    tile: {gap: 6, paddingHorizontal: SPACE.xs, paddingBottom: SPACE.md},
    disabled: {opacity: 0.4},
    frame: {
      height: TILE_HEIGHT,
      borderRadius: CORNER.lg,
      borderWidth: 1,
      padding: 1,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.elevation.level4,
    },
    selectedFrame: {
      borderWidth: 2,
      padding: 0,
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
    image: {flex: 1, borderRadius: CORNER.lg, backgroundColor: 'transparent'},
    badge: {
      position: 'absolute',
      top: 6,
      right: 6,
      alignItems: 'center',
      justifyContent: 'center',
      width: 22,
      height: 22,
      borderRadius: CORNER.pill,
      borderWidth: 1,
      borderColor: colors.outline,
    },
    selectedBadge: {borderWidth: 0, backgroundColor: colors.primary},
    name: {textAlign: 'center'},
  });

export default ProductTile;
