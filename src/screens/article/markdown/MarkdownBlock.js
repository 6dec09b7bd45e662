import {memo, useMemo} from 'react';
import Markdown from 'react-native-markdown-display';
import {useTheme} from 'react-native-paper';
import {useSelector} from 'react-redux';
import {useConfig} from '../../../context/RuntimeContext';
import {useOpenLink} from '../../../hooks/useOpenLink';
import {selectFontSize} from '../../../store/settingsSlice';
import {markdownParser} from '../../../utils/markdown';
import {resolveMediaUrl} from '../../../utils/urls';
import {MARKDOWN_RULES} from './markdownRules';
import {createMarkdownStyles} from './markdownStyles';

/** Renders the node of one block of `parseArticleBody`. */
const MarkdownBlock = ({node}) => {
  const {colors} = useTheme();
  const {apiUrl} = useConfig();
  const openLink = useOpenLink();
  const fontSize = useSelector(selectFontSize);
  const styles = useMemo(
    () => createMarkdownStyles(colors, fontSize),
    [colors, fontSize],
  );

  return (
    <Markdown
      // Without this prop, the library constructs a parser on every render.
      markdownit={markdownParser}
      rules={MARKDOWN_RULES}
      style={styles}
      mergeStyle={false}
      onLinkPress={url => openLink(resolveMediaUrl(apiUrl, url))}>
      {[node]}
    </Markdown>
  );
};

export default memo(MarkdownBlock);
