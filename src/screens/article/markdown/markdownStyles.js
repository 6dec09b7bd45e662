import {Platform} from 'react-native';
import {
  CORNER,
  READER_TYPE,
  SPACE,
  SYSTEM_FONT,
  TYPE_SCALE,
} from '../../../constants/tokens';

/** The library passes the text properties of each node type down to its text. */
export const createMarkdownStyles = (colors, fontSize) => {
  const {body, heading} = READER_TYPE[fontSize];
  const majorHeading = {...heading, fontWeight: '700', letterSpacing: -0.3};
  const minorHeading = {fontWeight: '700'};
  const smallText = {
    fontSize: body.fontSize * 0.88,
    lineHeight: body.lineHeight * 0.8,
  };
  const code = {
    fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace',
    backgroundColor: colors.surfaceVariant,
  };
  const codeBlock = {
    ...code,
    ...smallText,
    marginVertical: SPACE.sm,
    padding: SPACE.md,
    borderRadius: CORNER.md,
  };
  const cell = {flex: 1, paddingHorizontal: SPACE.sm, paddingVertical: 10};

  return {
    body: {...body, color: colors.onSurface},
    bodyBlock: {paddingHorizontal: SPACE.xl},
    paragraph: {marginVertical: SPACE.sm},
    hr: {marginVertical: SPACE.sm},
    joinedTop: {marginTop: 0},
    joinedBottom: {marginBottom: 0},

    headingBlock: {marginTop: SPACE.lg},
    heading1: majorHeading,
    heading2: majorHeading,
    heading3: minorHeading,
    heading4: minorHeading,
    heading5: minorHeading,
    heading6: minorHeading,

    link: {color: colors.primary, textDecorationLine: 'underline'},
    linkTarget: {...TYPE_SCALE.bodyLarge, paddingVertical: SPACE.md},

    blockquote: {
      marginVertical: SPACE.sm,
      paddingLeft: SPACE.lg,
      borderLeftWidth: 2,
      borderLeftColor: colors.primary,
      fontStyle: 'italic',
    },

    bullet_list: {marginVertical: SPACE.xs},
    ordered_list: {marginVertical: SPACE.xs},
    list_item: {flexDirection: 'row', gap: SPACE.sm, marginVertical: SPACE.xs},
    listMarker: {
      ...body,
      minWidth: body.fontSize,
      color: colors.primary,
      textAlign: 'center',
    },
    invisible: {opacity: 0},
    listContent: {flex: 1},

    code_inline: code,
    code_block: codeBlock,
    fence: codeBlock,

    table: {...smallText, fontFamily: SYSTEM_FONT},
    tableScroll: {flexGrow: 1, paddingVertical: SPACE.sm},
    tableFrame: {
      flexGrow: 1,
      overflow: 'hidden',
      borderRadius: CORNER.md,
      borderWidth: 1,
      borderColor: colors.outlineVariant,
    },
    thead: {backgroundColor: colors.surfaceVariant, fontWeight: '600'},
    tr: {flexDirection: 'row'},
    th: cell,
    td: {...cell, borderTopWidth: 1, borderTopColor: colors.outlineVariant},
  };
};
