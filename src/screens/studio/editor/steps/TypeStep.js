import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useDispatch} from 'react-redux';
import AppText from '../../../../components/AppText';
import Icon from '../../../../components/Icon';
import Touchable from '../../../../components/Touchable';
import {CORNER, SPACE} from '../../../../constants/tokens';
import {useThemedStyles} from '../../../../hooks/useThemedStyles';
import {draftEdited} from '../../../../store/studio/studioDraftSlice';
import {useCardOptions} from '../../useCardOptions';
import {useIsLargeText} from '../../useIsLargeText';
import Step from '../form/Step';

// In a narrower window, a long translated word would not fit its tile.
const FULL_SIZE_LABEL_MIN_WIDTH = 360;

const TypeStep = ({type}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const styles = useThemedStyles(createStyles);
  const {options} = useCardOptions();
  const isLargeText = useIsLargeText();
  const isNarrow = useWindowDimensions().width < FULL_SIZE_LABEL_MIN_WIDTH;

  return (
    <Step title={t('studio.type.title')}>
      <View
        role="radiogroup"
        aria-label={t('studio.type.title')}
        style={styles.tiles}>
        {options.type.map(({value, label, icon}) => {
          const isSelected = value === type;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-checked={isSelected}
              hitSlop={0}
              onPress={() => dispatch(draftEdited({type: value}))}
              style={[
                styles.tile,
                isLargeText && styles.fullWidth,
                isSelected && styles.selected,
              ]}>
              <Icon
                name={icon}
                size={24}
                color={isSelected ? 'primary' : 'onSurfaceVariant'}
              />
              <AppText
                variant="labelMedium"
                color={isSelected ? 'primary' : 'onSurface'}
                style={[styles.label, isNarrow && styles.smallLabel]}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Step>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm},
    tile: {
      flexBasis: '30%',
      flexGrow: 1,
      alignItems: 'center',
      gap: 2,
      minHeight: 72,
      paddingVertical: SPACE.md,
      borderRadius: CORNER.md,
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
    fullWidth: {flexBasis: '100%'},
    selected: {
      paddingVertical: SPACE.md - 1,
      borderWidth: 2,
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
    label: {alignSelf: 'stretch', textAlign: 'center'},
    smallLabel: {fontSize: 11, lineHeight: 16},
  });

export default memo(TypeStep);
