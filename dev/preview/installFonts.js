import serifItalicCss from '@fontsource/noto-serif/400-italic.css?inline';
import serifCss from '@fontsource/noto-serif/400.css?inline';
import serifBoldCss from '@fontsource/noto-serif/700.css?inline';
import sansCss from '@fontsource-variable/inter/index.css?inline';
import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';

/**
 * Registers fonts under the family names that the app and react-native-web ask
 * for, so that the preview needs no installed font.
 */
export const installFonts = () => {
  const style = document.createElement('style');
  style.textContent = [
    `@font-face {font-family: MaterialDesignIcons; src: url(${iconFontUrl});}`,
    (serifCss + serifItalicCss + serifBoldCss).replaceAll(
      'Noto Serif',
      'Georgia',
    ),
    sansCss.replaceAll('Inter Variable', 'Segoe UI'),
  ].join('\n');
  document.head.append(style);
};
