import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import Svg, {Path} from 'react-native-svg';
import {CARD_PALETTES} from '../card/cardTokens';

const OUTLINE_OFFSET = 8;

/** An arch whose top left corner is at `left` and `top`, enlarged by `offset` on each side. */
const buildArchPath = ({left, top, width, height, bottomRadius}, offset) => {
  const radius = width / 2 + offset;
  const corner = bottomRadius + offset;
  const sideHeight = height - width / 2 - bottomRadius;
  return [
    `M${left - offset} ${top + width / 2}`,
    `a${radius} ${radius} 0 0 1 ${2 * radius} 0`,
    `v${sideHeight}`,
    `a${corner} ${corner} 0 0 1 ${-corner} ${corner}`,
    `h${2 * bottomRadius - width}`,
    `a${corner} ${corner} 0 0 1 ${-corner} ${-corner}z`,
  ].join('');
};

/** Outlines a frame in the center of its parent, and dims what lies outside it. */
const FrameMask = frame => {
  const {colors} = useTheme();
  const width = frame.width + 2 * frame.left;
  const height = frame.height + 2 * frame.top;
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Path
        d={`M0 0H${width}V${height}H0z${buildArchPath(frame, 0)}`}
        fill={colors.backdrop}
        fillRule="evenodd"
      />
      <Path
        d={buildArchPath(frame, OUTLINE_OFFSET)}
        fill="none"
        stroke={CARD_PALETTES.dark.accent}
        strokeWidth={2}
      />
    </Svg>
  );
};

export default memo(FrameMask);
