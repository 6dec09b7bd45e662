import {create as createQrSymbol} from 'qrcode';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

export const QR_TILE_COLOR = '#FFFFFF';
const MODULE_COLOR = '#0B1511';
const ERROR_CORRECTION_LEVEL = 'M';
const MIN_VERSION = 3;
const QUIET_ZONE_MODULE_COUNT = 4;

const measureSymbol = (value, tileSize) => {
  const smallestSymbol = createQrSymbol(value, {
    errorCorrectionLevel: ERROR_CORRECTION_LEVEL,
    // The mask has no effect on the version, and choosing one is the slow part.
    maskPattern: 0,
  });
  const version = Math.max(MIN_VERSION, smallestSymbol.version);
  const moduleCount = 17 + 4 * version;
  const moduleSize = Math.floor(
    tileSize / (moduleCount + 2 * QUIET_ZONE_MODULE_COUNT),
  );
  return {version, size: moduleCount * moduleSize};
};

/**
 * The largest symbol with whole-pixel modules that leaves its quiet zone in a
 * parent of `tileSize` pixels. `scale` is in dp per pixel.
 */
const QrSymbol = ({value, tileSize, scale}) => {
  const symbol = measureSymbol(value, tileSize);
  const offset = Math.floor((tileSize - symbol.size) / 2) * scale;
  const size = symbol.size * scale;
  return (
    // Svg truncates a fractional width, so the patched QRCode fills this View.
    <View
      style={[
        styles.symbol,
        {left: offset, top: offset, width: size, height: size},
      ]}>
      <QRCode
        value={value}
        // The patch of react-native-qrcode-svg adds this prop.
        version={symbol.version}
        ecl={ERROR_CORRECTION_LEVEL}
        size={symbol.size}
        color={MODULE_COLOR}
        backgroundColor={QR_TILE_COLOR}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  symbol: {position: 'absolute'},
});

export default memo(QrSymbol);
