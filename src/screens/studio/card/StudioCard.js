import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {CardProvider} from './CardContext';
import {CARD_HEIGHTS, CARD_WIDTH} from './cardTokens';
import BusinessCard from './designs/BusinessCard';
import InvitationCard from './designs/InvitationCard';
import PortraitDivider from './designs/PortraitDivider';
import ProductCard from './designs/ProductCard';
import CardBox from './parts/CardBox';
import QrTile from './parts/QrTile';

const DESIGNS_BY_TYPE = {
  invitation: InvitationCard,
  product: ProductCard,
  business: BusinessCard,
};

/** Draws `card` at `scale` dp per exported pixel, for the previews and the export alike. */
const StudioCard = ({card, scale, onImageStatus}) => {
  const Design = DESIGNS_BY_TYPE[card.type];
  return (
    <CardProvider card={card} scale={scale} onImageStatus={onImageStatus}>
      <CardBox
        fill="background"
        style={[styles.card, {height: CARD_HEIGHTS[card.format]}]}>
        <Design />
        {card.format === 'portrait' && <PortraitDivider />}
        <QrTile />
      </CardBox>
    </CardProvider>
  );
};

const styles = StyleSheet.create({
  card: {width: CARD_WIDTH, overflow: 'hidden'},
});

export default memo(StudioCard);
