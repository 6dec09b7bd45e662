import {render, screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import Svg from 'react-native-svg';
import QrSymbol from '../parts/QrSymbol';

const renderSymbol = pixelRatio =>
  render(
    <QrSymbol
      value="https://a.example"
      tileSize={333}
      scale={1 / pixelRatio}
    />,
  );

describe.each([2, 2.625, 2.75, 3.5])('at pixel ratio %d', pixelRatio => {
  it('keeps 9 whole pixels a module', () => {
    renderSymbol(pixelRatio);

    expect(
      StyleSheet.flatten(screen.root.props.style).width * pixelRatio,
    ).toBeCloseTo(29 * 9);
  });

  it('sizes Svg in percent, because it would truncate a width in dp', () => {
    renderSymbol(pixelRatio);

    expect(screen.UNSAFE_getByType(Svg).props.width).toBe('100%');
  });
});
