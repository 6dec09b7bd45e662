import mapValues from 'lodash-es/mapValues';
import {createContext, useContext, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {CARD_PALETTES} from './cardTokens';
import {useCardTranslation} from './useCardTranslation';

const CardContext = createContext(null);

/** `scale` is in dp per exported pixel. */
export const CardProvider = ({card, scale, onImageStatus, children}) => {
  const t = useCardTranslation(card.lang);
  const context = useMemo(
    () => ({card, colors: CARD_PALETTES[card.style], scale, t, onImageStatus}),
    [card, scale, t, onImageStatus],
  );
  return <CardContext value={context}>{children}</CardContext>;
};

/**
 * @returns {{
 *   card: import('../../../store/studio/keptCardFormat').CardContent,
 *   colors: typeof CARD_PALETTES.dark,
 *   scale: number,
 *   t: import('i18next').TFunction,
 *   onImageStatus?: (imageId: string, status?: 'loading' | 'loaded' | 'failed') => void,
 * }} `t` translates into the card's language.
 */
export const useCard = () => useContext(CardContext);

/** Converts every number in `style` from exported pixels to dp. */
export const useScaledStyle = style => {
  const {scale} = useCard();
  return mapValues(StyleSheet.flatten(style), value =>
    typeof value === 'number' ? value * scale : value,
  );
};
