import fc from 'fast-check';
import {getPhotoBounds} from '../photoGeometry';

const buildNumber = (min, max) => fc.double({min, max, noNaN: true});

it('puts the crop’s center in the center of the frame', () => {
  const crop = {aspectRatio: 2, zoom: 2, centerX: 0.25, centerY: 0.5};

  expect(getPhotoBounds(crop, {width: 100, height: 100})).toEqual({
    left: -50,
    top: -50,
    width: 400,
    height: 200,
  });
});

it('covers any frame with any crop', () => {
  fc.assert(
    fc.property(
      fc.record({
        aspectRatio: buildNumber(0.1, 10),
        zoom: buildNumber(0, 9),
        centerX: buildNumber(-1, 2),
        centerY: buildNumber(-1, 2),
      }),
      fc.record({width: buildNumber(40, 700), height: buildNumber(40, 700)}),
      (crop, frame) => {
        const {left, top, width, height} = getPhotoBounds(crop, frame);

        const largestGap = Math.max(
          left,
          top,
          frame.width - left - width,
          frame.height - top - height,
        );
        expect(largestGap).toBeLessThan(0.001);
      },
    ),
    {seed: 1},
  );
});
