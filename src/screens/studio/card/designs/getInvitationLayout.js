import {buildCircleStyle, CONTENT_WIDTH} from '../cardTokens';

// What remains beside the product column of a square card.
const NARROW_WIDTH = 588;
// The product row of a portrait card, with its gap.
const PRODUCT_ROW_HEIGHT = 128;

const ORNAMENTS = {
  square: {
    large: {
      circle: {left: 640, top: -200, ...buildCircleStyle(660)},
      sprig: {left: 460, top: -10, width: 630},
      brandTop: 72,
    },
    small: {
      circle: {left: 750, top: -190, ...buildCircleStyle(500)},
      sprig: {left: 650, top: -10, width: 440},
      brandTop: 72,
    },
  },
  portrait: {
    large: {
      circle: {left: 380, top: -230, ...buildCircleStyle(940)},
      sprig: {left: 80, top: -10, width: 1000},
      brandTop: 600,
    },
    small: {
      circle: {left: 480, top: -240, ...buildCircleStyle(800)},
      sprig: {left: 290, top: -10, width: 790},
      brandTop: 262,
    },
  },
};

const getSquareText = ({event, products}) =>
  event
    ? {
        title: {top: 162, height: 254, justifyContent: 'center'},
        headline: {
          fontSize: 76,
          lineHeight: 84,
          // Only a third product reaches up to the headline.
          width: products.length > 2 ? NARROW_WIDTH : 700,
          maxHeight: 204,
        },
        details: {
          top: 443,
          width: products.length > 0 ? NARROW_WIDTH : CONTENT_WIDTH,
        },
      }
    : {
        title: {top: 284},
        headline: {
          fontSize: 120,
          lineHeight: 126,
          width: NARROW_WIDTH,
          maxHeight: 270,
        },
      };

const getPortraitText = ({event, products}) => {
  const offset = products.length > 0 ? PRODUCT_ROW_HEIGHT : 0;
  return event
    ? {
        title: {top: 0, height: 1001 - offset, justifyContent: 'flex-end'},
        headline: {
          fontSize: 124,
          lineHeight: 132,
          width: CONTENT_WIDTH,
          maxHeight: 400 - offset,
        },
        details: {top: 1041 - offset, width: CONTENT_WIDTH},
      }
    : {
        title: {top: 812 - offset},
        headline: {
          fontSize: 180,
          lineHeight: 186,
          width: CONTENT_WIDTH,
          maxHeight: 396,
        },
      };
};

/** An event or products take space from the ornament. */
export const getInvitationLayout = card => {
  const {small, large} = ORNAMENTS[card.format];
  return {
    ...(card.event || card.products.length > 0 ? small : large),
    ...(card.format === 'square' ? getSquareText(card) : getPortraitText(card)),
  };
};
