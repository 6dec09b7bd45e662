import serifItalicCss from '@fontsource/noto-serif/400-italic.css?inline';
import serifCss from '@fontsource/noto-serif/400.css?inline';
import serifBoldCss from '@fontsource/noto-serif/700.css?inline';
import sansCss from '@fontsource-variable/inter/index.css?inline';
import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';

const CARD_FONT_URLS_BY_PATH = import.meta.glob(
  '../../assets/bundled/fonts/*.ttf',
  {query: '?url', import: 'default', eager: true},
);

const buildFontFace = (family, url) =>
  `@font-face {font-family: ${family}; src: url(${url});}`;

/**
 * Registers fonts under the family names that the app and react-native-web ask
 * for, so that the preview needs no installed font.
 */
export const installFonts = () => {
  const style = document.createElement('style');
  style.textContent = [
    buildFontFace('MaterialDesignIcons', iconFontUrl),
    ...Object.entries(CARD_FONT_URLS_BY_PATH).map(([path, url]) =>
      buildFontFace(path.match(/([\w-]+)\.ttf$/)[1], url),
    ),
    (serifCss + serifItalicCss + serifBoldCss).replaceAll(
      'Noto Serif',
      'Georgia',
    ),
    sansCss.replaceAll('Inter Variable', 'Segoe UI'),
  ].join('\n');
  document.head.append(style);
};
