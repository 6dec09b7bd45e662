/**
 * What an XLIFF inline element stands for: a mark for <g>, a node for <x>.
 *
 * @typedef {object} InlineCode
 * @property {string} id
 * @property {string} ctype
 * @property {string} description For the import's report.
 * @property {import('prosemirror-model').Mark} [mark]
 * @property {import('prosemirror-model').Node} [node]
 */

const CODE_TYPES = {
  strong: {ctype: 'bold', description: 'bold text'},
  em: {ctype: 'italic', description: 'italic text'},
  link: {ctype: 'link', description: 'a link'},
  strikethrough: {ctype: 'x-strikethrough', description: 'struck text'},
  code: {ctype: 'x-code', description: 'code'},
  line_break: {ctype: 'lb', description: 'a line break'},
  image: {ctype: 'image', description: 'a picture'},
};

/**
 * Splits inline content into text and numbered codes. The same content always
 * gives the same IDs, so a file need not hold what its codes stand for.
 *
 * @returns {{type: 'text' | 'open' | 'close' | 'placeholder', text?: string, code?: InlineCode}[]}
 */
export const splitIntoCodes = nodes => {
  const parts = [];
  const openMarks = [];
  let codeCount = 0;
  const createCode = ({type}) => ({
    id: `${++codeCount}`,
    ...CODE_TYPES[type.name],
  });
  const keepMarks = marks => {
    while (!openMarks.every(mark => mark.isInSet(marks))) {
      openMarks.pop();
      parts.push({type: 'close'});
    }
  };

  for (const node of nodes) {
    keepMarks(node.marks);
    for (const mark of node.marks.filter(
      candidate => !candidate.isInSet(openMarks),
    )) {
      openMarks.push(mark);
      parts.push({type: 'open', code: {...createCode(mark), mark}});
    }
    parts.push(
      node.isText
        ? {type: 'text', text: node.text}
        : {type: 'placeholder', code: {...createCode(node), node}},
    );
  }
  keepMarks([]);
  return parts;
};
