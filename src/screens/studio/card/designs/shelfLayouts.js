import {buildArchStyle} from '../../../../utils/buildArchStyle';
import {CARD_WIDTH, CONTENT_WIDTH, MARGIN} from '../cardTokens';

const CENTER_X = CARD_WIDTH / 2;

const buildSlotPair = (distance, slot) => [
  {...slot, centerX: CENTER_X - distance / 2},
  {...slot, centerX: CENTER_X + distance / 2},
];

const LARGE_NAME = {fontSize: 42, lineHeight: 48};
const SMALL_NAME = {fontSize: 36, lineHeight: 42};

/**
 * `slotsByCount` lists a slot for each product, so the first of three is in the
 * middle. A slot's `image` is the largest box that overlaps no other slot.
 */
export const SHELF_LAYOUTS = {
  square: {
    panel: {left: 0, top: 0, width: CARD_WIDTH, height: 630},
    baseHeight: 96,
    baseline: 552,
    slotsByCount: {
      1: [
        {
          centerX: 780,
          arch: {width: 456, height: 466},
          image: {maxWidth: 360, maxHeight: 410},
        },
      ],
      2: buildSlotPair(504, {
        arch: {width: 432, height: 446},
        image: {maxWidth: 340, maxHeight: 390},
        name: {...LARGE_NAME, width: 432},
      }),
      3: [
        {
          centerX: CENTER_X,
          arch: {width: 304, height: 494},
          image: {maxWidth: 272, maxHeight: 472},
          name: {...SMALL_NAME, width: 296},
        },
        ...buildSlotPair(632, {
          arch: {width: 304, height: 394},
          image: {maxWidth: 248, maxHeight: 336},
          name: {...SMALL_NAME, width: 296},
        }),
      ],
    },
  },
  portrait: {
    panel: {left: MARGIN, top: 520, ...buildArchStyle(CONTENT_WIDTH, 760, 24)},
    baseHeight: 130,
    baseline: 1186,
    slotsByCount: {
      1: [{centerX: CENTER_X, image: {maxWidth: 560, maxHeight: 560}}],
      2: buildSlotPair(376, {
        image: {maxWidth: 320, maxHeight: 500},
        name: {...LARGE_NAME, width: 356},
      }),
      3: [
        {
          centerX: CENTER_X,
          image: {maxWidth: 300, maxHeight: 612},
          name: {...SMALL_NAME, width: 272},
        },
        ...buildSlotPair(580, {
          image: {maxWidth: 248, maxHeight: 410},
          name: {...SMALL_NAME, width: 272},
        }),
      ],
    },
  },
};
