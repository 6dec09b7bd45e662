import {create as createQrSymbol} from 'qrcode';
import {memo, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import CardBox from './CardBox';
import {useCard} from './CardContext';
import {FOOTER_HEIGHT, FOOTER_TOPS, MARGIN} from './cardTokens';

const TILE_SIZE = FOOTER_HEIGHT;
const MODULE_COLOR = '#0B1511';
const TILE_COLOR = '#FFFFFF';
const ERROR_CORRECTION_LEVEL = 'M';
const MIN_VERSION = 3;
const QUIET_ZONE_MODULE_COUNT = 4;

const MemoizedQrCode = memo(QRCode);

/** The largest symbol with whole-pixel modules that leaves its quiet zone in the tile. */
const measureSymbol = link => {
  const smallestSymbol = createQrSymbol(link, {
    errorCorrectionLevel: ERROR_CORRECTION_LEVEL,
    // The mask has no effect on the version, and choosing one is the slow part.
    maskPattern: 0,
  });
  const version = Math.max(MIN_VERSION, smallestSymbol.version);
  const moduleCount = 17 + 4 * version;
  const moduleSize = Math.floor(
    TILE_SIZE / (moduleCount + 2 * QUIET_ZONE_MODULE_COUNT),
  );
  return {version, size: moduleCount * moduleSize};
};

const QrSymbol = ({link}) => {
  const {scale} = useCard();
  const {version, size} = useMemo(() => measureSymbol(link), [link]);
  const offset = Math.floor((TILE_SIZE - size) / 2);
  return (
    <CardBox frame={{left: offset, top: offset}}>
      <MemoizedQrCode
        value={link}
        // The patch of react-native-qrcode-svg adds this prop.
        version={version}
        ecl={ERROR_CORRECTION_LEVEL}
        size={size * scale}
        color={MODULE_COLOR}
        backgroundColor={TILE_COLOR}
      />
    </CardBox>
  );
};

const QrTile = () => {
  const {card} = useCard();
  return (
    <CardBox frame={{right: MARGIN, top: FOOTER_TOPS[card.format]}}>
      <CardBox stroke="qrBorder" style={styles.tile} />
      {card.isLinkEncodable && <QrSymbol link={card.link} />}
    </CardBox>
  );
};

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: 24,
    borderWidth: 2,
    backgroundColor: TILE_COLOR,
  },
});

export default QrTile;
