import {memo} from 'react';
import {SvgXml} from 'react-native-svg';
import {SPRIG_SVG} from '../assets/sprigSvg';

const ASPECT_RATIO = 900 / 760;

/** A linden branch that grows from the top right corner of its box. */
const Sprig = ({width}) => (
  <SvgXml
    aria-hidden
    xml={SPRIG_SVG}
    width={width}
    height={width / ASPECT_RATIO}
  />
);

export default memo(Sprig);
