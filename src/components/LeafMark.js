import Svg, {G, Path} from 'react-native-svg';

const STEM_PATH = 'M50 30C49 19 51 10 58 3';
const BLADE_PATH =
  'M50 28C44 16 27 13 16 23C5 34 8 53 20 65C30 75 44 81 51 98C56 82 70 77 81 65C93 52 94 32 83 23C72 14 56 17 50 28ZM49 33a1 1 0 0 1 2 0V36l26 19.5a.8 .8 0 0 1-1 1.3L51 38.2V49l19 14.3a.8 .8 0 0 1-1 1.3L51 51.2V62l11 8.3a.8 .8 0 0 1-1 1.3L51 64.2L50.6 86h-.8L49 64.2L39 71.5a.8 .8 0 0 1-1-1.3L49 62L49 51.2L31 64.5a.8 .8 0 0 1-1-1.3L49 49L49 38.2L24 56.8a.8 .8 0 0 1-1-1.3L49 36Z';

/** The brand mark. `fill` is a color value, so that cards can ignore the theme. */
const LeafMark = ({size, fill, style}) => (
  <Svg
    aria-hidden
    width={size}
    height={size}
    viewBox="2 1 100 100"
    style={style}>
    <G transform="rotate(20 50 52)">
      <Path
        d={STEM_PATH}
        fill="none"
        stroke={fill}
        strokeWidth={3.2}
        strokeLinecap="round"
      />
      <Path d={BLADE_PATH} fill={fill} fillRule="evenodd" />
    </G>
  </Svg>
);

export default LeafMark;
