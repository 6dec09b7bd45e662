import {render, screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import Svg from 'react-native-svg';
import QrSymbol from '../parts/QrSymbol';

it.each([2, 2.625, 2.75, 3.5])(
  'keeps 9 whole pixels a module at pixel ratio %d',
  pixelRatio => {
    render(
      <QrSymbol
        value="https://a.example"
        tileSize={333}
        scale={1 / pixelRatio}
      />,
    );

    expect(
      StyleSheet.flatten(screen.root.props.style).width * pixelRatio,
    ).toBeCloseTo(29 * 9);
    // Svg would truncate a width in dp.
    expect(screen.UNSAFE_getByType(Svg).props.width).toBe('100%');
  },
);
