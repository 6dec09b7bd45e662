import {
  AstRenderer,
  styles as defaultStyles,
  removeTextStyleProps,
  renderRules as defaultRules,
} from 'react-native-markdown-display';
import {MARKDOWN_RULES} from './markdownRules';
import {createMarkdownStyles} from './markdownStyles';

/** A rule that renders a View reads its style without the text properties. */
const addViewStyles = styles =>
  Object.fromEntries(
    Object.entries(styles).flatMap(([name, style]) => [
      [name, style],
      [`_VIEW_SAFE_${name}`, removeTextStyleProps(style)],
    ]),
  );

/** The library's `Markdown` component would build such a renderer for every block. */
export const createMarkdownRenderer = ({colors, fontSize, onLinkPress}) =>
  new AstRenderer(
    {...defaultRules, ...MARKDOWN_RULES},
    addViewStyles({
      ...defaultStyles,
      ...createMarkdownStyles(colors, fontSize),
    }),
    onLinkPress,
  );
