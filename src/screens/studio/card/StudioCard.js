import {memo, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import BusinessCard from './BusinessCard';
import CardBox from './CardBox';
import {CardContext} from './CardContext';
import {CARD_HEIGHTS, CARD_PALETTES, CARD_WIDTH} from './cardTokens';
import InvitationCard from './InvitationCard';
import PortraitDivider from './PortraitDivider';
import ProductCard from './ProductCard';
import QrTile from './QrTile';

const DESIGNS_BY_TYPE = {
  invitation: InvitationCard,
  product: ProductCard,
  business: BusinessCard,
};

/** Draws `card` at `scale` dp per exported pixel, for the previews and the export alike. */
const StudioCard = ({card, scale, onImageStatus}) => {
  const Design = DESIGNS_BY_TYPE[card.type];
  const context = useMemo(
    () => ({card, colors: CARD_PALETTES[card.style], scale, onImageStatus}),
    [card, scale, onImageStatus],
  );

  return (
    <CardContext value={context}>
      <CardBox
        fill="background"
        style={[styles.card, {height: CARD_HEIGHTS[card.format]}]}>
        <Design />
        {card.format === 'portrait' && <PortraitDivider />}
        <QrTile />
      </CardBox>
    </CardContext>
  );
};

const styles = StyleSheet.create({
  card: {width: CARD_WIDTH, overflow: 'hidden'},
});

export default memo(StudioCard);
