// Every length in this directory is in pixels of the exported image.

export const CARD_WIDTH = 1080;
export const CARD_HEIGHTS = {square: 1080, portrait: 1920};

export const MARGIN = 72;
export const CONTENT_WIDTH = CARD_WIDTH - 2 * MARGIN;

/** The footer and the QR tile share this top edge and height. */
export const FOOTER_TOPS = {square: 675, portrait: 1329};
export const FOOTER_HEIGHT = 333;
export const FOOTER_WIDTH = 570;
/** The rule above the footer. */
export const RULE_TOPS = {square: 635, portrait: 1289};

export const CARD_PALETTES = {
  dark: {
    background: '#10241A',
    band: '#1D3E2D',
    panel: '#1D3E2D',
    arch: '#2F5C42',
    base: '#173324',
    text: '#F6F2E2',
    secondaryText: '#B9C8B8',
    accent: '#E2DF7C',
    border: '#3C5C48',
    circle: '#1D3E2D',
    qrBorder: '#FFFFFF',
  },
  light: {
    background: '#F8F2E3',
    band: '#C9D5A2',
    panel: '#E6E6C2',
    arch: '#C9D5A2',
    base: '#EFE6CD',
    text: '#16241C',
    secondaryText: '#4C5B50',
    accent: '#24553B',
    border: '#CFC7A8',
    circle: '#5F8A5E',
    qrBorder: '#CFC7A8',
  },
};

export const getAspectRatio = format => CARD_WIDTH / CARD_HEIGHTS[format];

export const formatCardSize = format =>
  `${CARD_WIDTH} × ${CARD_HEIGHTS[format]}`;

export const buildCircleStyle = size => ({
  width: size,
  height: size,
  borderRadius: size / 2,
});
