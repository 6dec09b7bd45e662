import {toggleMark} from 'prosemirror-commands';
import {redo, undo} from 'prosemirror-history';
import {
  addColumnAfter,
  addRowAfter,
  deleteColumn,
  deleteRow,
  deleteTable,
  isInTable,
} from 'prosemirror-tables';
import {isVideoPath} from 'richText/dialect.js';
import {schema} from 'richText/schema.js';
import {pickMedia} from '../mediaPicker.js';
import {
  findListRange,
  findQuoteRange,
  insertBlocks,
  isInHeading,
  toggleHeading,
  toggleList,
  toggleQuote,
} from './blockCommands.js';
import {editLink} from './linkDialog.js';
import {insertTable} from './tableCommands.js';

const {nodes, marks} = schema;

const hasMark = ({doc, selection, storedMarks}, markType) =>
  selection.empty
    ? markType.isInSet(storedMarks ?? selection.$from.marks())
    : doc.rangeHasMark(selection.from, selection.to, markType);

const createMarkAction = (markType, run = toggleMark(markType)) => ({
  run,
  isActive: state => hasMark(state, markType),
});

const createListAction = listType => ({
  run: toggleList(listType),
  isActive: state => findListRange(state)?.parent.type === listType,
});

const createMediaAction = kind => ({
  run: (state, dispatch, view) => {
    if (dispatch) {
      pickMedia(view.dom, kind, ({path}) => {
        view.focus();
        insertBlocks([nodes.figure.create({src: path})])(view.state, dispatch);
      });
    }
    return true;
  },
  isActive: ({selection}) => {
    const path = selection.node?.attrs.src;
    return path && isVideoPath(path) === (kind === 'video');
  },
});

/** What the toolbar's buttons do, by their values. `run` is a ProseMirror command. */
export const ACTIONS = {
  heading: {run: toggleHeading, isActive: isInHeading},
  bold: createMarkAction(marks.strong),
  italic: createMarkAction(marks.em),
  link: createMarkAction(marks.link, editLink),
  bulletList: createListAction(nodes.bullet_list),
  orderedList: createListAction(nodes.ordered_list),
  quote: {run: toggleQuote, isActive: findQuoteRange},
  table: {run: insertTable, isActive: isInTable},
  image: createMediaAction('image'),
  video: createMediaAction('video'),
  divider: {run: insertBlocks([nodes.divider.create()])},
  undo: {run: undo},
  redo: {run: redo},
  addRow: {run: addRowAfter},
  addColumn: {run: addColumnAfter},
  removeRow: {run: deleteRow},
  removeColumn: {run: deleteColumn},
  removeTable: {run: deleteTable},
};
