import {memo} from 'react';

/** Renders the node of one block of `parseArticleBody`. */
const MarkdownBlock = ({node, renderer}) => renderer.render([node]);

export default memo(MarkdownBlock);
