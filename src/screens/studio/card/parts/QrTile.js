import {StyleSheet} from 'react-native';
import {useCard} from '../CardContext';
import {isLinkEncodable} from '../cardLink';
import {FOOTER_HEIGHT, FOOTER_TOPS, MARGIN} from '../cardTokens';
import CardBox from './CardBox';
import QrSymbol, {QR_TILE_COLOR} from './QrSymbol';

const TILE_SIZE = FOOTER_HEIGHT;

const QrTile = () => {
  const {card, scale} = useCard();
  return (
    <CardBox frame={{right: MARGIN, top: FOOTER_TOPS[card.format]}}>
      <CardBox stroke="qrBorder" style={styles.tile} />
      {isLinkEncodable(card.link) && (
        <QrSymbol value={card.link} tileSize={TILE_SIZE} scale={scale} />
      )}
    </CardBox>
  );
};

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: 24,
    borderWidth: 2,
    backgroundColor: QR_TILE_COLOR,
  },
});

export default QrTile;
