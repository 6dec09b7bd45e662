import chunk from 'lodash-es/chunk';

const NODES_PER_PART = 40;
const CELLS_PER_PART = 240;
const SPLITTABLE_TYPES = [
  'blockquote',
  'bullet_list',
  'ordered_list',
  'list_item',
  'paragraph',
  'textgroup',
];

const countNodes = node =>
  node.children.reduce((count, child) => count + countNodes(child), 1);

/** Each part repeats the header row. */
const splitTable = table => {
  const [head, body] = table.children;
  if (!body) {
    return [table];
  }
  const columnCount = head.children[0].children.length;
  return chunk(body.children, Math.ceil(CELLS_PER_PART / columnCount)).map(
    rows => ({...table, children: [head, {...body, children: rows}]}),
  );
};

/** Text is divided only at a line break, which the division replaces. */
const groupChildren = ({type, children}) => {
  const groups = [[]];
  let nodeCount = 0;
  for (const child of children.flatMap(splitNode)) {
    const isLineBreak = child.type === 'softbreak';
    if (nodeCount >= NODES_PER_PART && (type !== 'textgroup' || isLineBreak)) {
      groups.push(isLineBreak ? [] : [child]);
      nodeCount = 0;
    } else {
      groups.at(-1).push(child);
    }
    nodeCount += countNodes(child);
  }
  return groups;
};

/**
 * Divides a long list, quote, paragraph or table into nodes of the same type, so
 * that the reader renders only the parts near the screen. A part has
 * `hasPreviousPart` and `hasNextPart`.
 */
export const splitNode = node => {
  if (node.type === 'table') {
    return splitTable(node);
  }
  if (
    !SPLITTABLE_TYPES.includes(node.type) ||
    countNodes(node) <= NODES_PER_PART
  ) {
    return [node];
  }
  return groupChildren(node).map((children, index, groups) => ({
    ...node,
    children,
    hasPreviousPart: index > 0,
    hasNextPart: index < groups.length - 1,
  }));
};
