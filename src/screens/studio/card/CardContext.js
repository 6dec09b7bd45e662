import mapValues from 'lodash-es/mapValues';
import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';

export const CardContext = createContext(null);

/**
 * @returns {{
 *   card: import('../buildCardContent').CardContent,
 *   colors: typeof import('./cardTokens').CARD_PALETTES.dark,
 *   scale: number,
 *   onImageStatus?: (imageId: string, status: 'loading' | 'loaded' | 'failed') => void,
 * }} `scale` is in dp per exported pixel.
 */
export const useCard = () => useContext(CardContext);

/** Converts every number in `style` from exported pixels to dp. */
export const useScaledStyle = style => {
  const {scale} = useCard();
  return mapValues(StyleSheet.flatten(style), value =>
    typeof value === 'number' ? value * scale : value,
  );
};
