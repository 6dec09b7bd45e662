import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../../components/AppText';
import Button from '../../../../components/Button';
import FadeIn from '../../../../components/FadeIn';
import {BAR_MAX_FONT_SCALE, CORNER, SPACE} from '../../../../constants/tokens';
import {useIsNarrow} from '../../../../hooks/useIsNarrow';
import {useThemedStyles} from '../../../../hooks/useThemedStyles';
import {useCardOptions} from '../../useCardOptions';
import CardPreview from './CardPreview';
import ExpandButton from './ExpandButton';

export const STRIP_HEIGHT = 72;
const THUMBNAIL_HEIGHT = 56;
// Below this window width, at the default font scale, the button has no label.
const LABELED_BUTTON_MIN_WIDTH = 360;

const useStatusText = ({card, invalidStepCount, emptyStepCount}) => {
  const {t} = useTranslation();
  const {getLabel} = useCardOptions();
  if (invalidStepCount > 0) {
    return t('studio.preview.stepsToFix', {
      count: invalidStepCount + emptyStepCount,
    });
  }
  return emptyStepCount > 0
    ? t('studio.preview.stepsToFinish', {count: emptyStepCount})
    : `${getLabel(card, 'style')} · ${getLabel(card, 'format')}`;
};

/** Covers the top of the editor once the preview panel has scrolled away. */
const PreviewStrip = ({editor, onOpen}) => {
  const {card, canExport} = editor;
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const isNarrow = useIsNarrow(LABELED_BUTTON_MIN_WIDTH);
  const {getLabel} = useCardOptions();
  const statusText = useStatusText(editor);

  return (
    <FadeIn style={styles.backdrop}>
      <View style={styles.strip}>
        <CardPreview
          card={card}
          height={THUMBNAIL_HEIGHT}
          borderRadius={CORNER.sm}
        />
        <View style={styles.texts}>
          <AppText
            variant="titleMedium"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {getLabel(card, 'type')}
          </AppText>
          <AppText
            variant="bodyMedium"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {statusText}
          </AppText>
        </View>
        {isNarrow ? (
          <ExpandButton isDisabled={!canExport} onPress={onOpen} />
        ) : (
          <Button
            label={t('studio.preview.open')}
            isCompact
            isDisabled={!canExport}
            onPress={onOpen}
            style={styles.button}
          />
        )}
      </View>
    </FadeIn>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    backdrop: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      paddingBottom: SPACE.xs,
      paddingHorizontal: SPACE.lg,
      backgroundColor: colors.background,
    },
    strip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.md,
      minHeight: STRIP_HEIGHT,
      paddingLeft: SPACE.sm,
      paddingRight: SPACE.md,
      borderRadius: CORNER.lg,
      backgroundColor: colors.surfaceVariant,
    },
    texts: {flex: 1, gap: 2},
    button: {maxWidth: '48%'},
  });

export default PreviewStrip;
