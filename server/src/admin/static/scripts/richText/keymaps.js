import {baseKeymap, chainCommands, setBlockType} from 'prosemirror-commands';
import {keymap} from 'prosemirror-keymap';
import {sinkListItem, splitListItem} from 'prosemirror-schema-list';
import {goToNextCell} from 'prosemirror-tables';
import {schema} from 'richText/schema.js';
import {ACTIONS} from './actions.js';
import {insertLineBreak, outdentNestedItem} from './blockCommands.js';
import {goToNextRow} from './tableCommands.js';
import {focusToolbar} from './toolbar.js';

const {list_item, paragraph} = schema.nodes;

const clearFormatting = ({tr, selection}, dispatch) => {
  dispatch(tr.removeMark(selection.from, selection.to).setStoredMarks([]));
  return true;
};

const splitAtCursor = chainCommands(
  goToNextRow,
  splitListItem(list_item, {number: null}),
  baseKeymap.Enter,
);

// There are no input rules: what an editor types stays text.
export const KEYMAPS = [
  keymap({
    'Mod-b': ACTIONS.bold.run,
    'Mod-i': ACTIONS.italic.run,
    'Mod-k': ACTIONS.link.run,
    'Mod-\\': clearFormatting,
    'Mod-Alt-0': setBlockType(paragraph),
    'Mod-Alt-2': ACTIONS.heading.run,
    'Mod-Shift-7': ACTIONS.orderedList.run,
    'Mod-Shift-8': ACTIONS.bulletList.run,
    'Mod-Shift-9': ACTIONS.quote.run,
    'Mod-z': ACTIONS.undo.run,
    'Mod-Shift-z': ACTIONS.redo.run,
    'Mod-y': ACTIONS.redo.run,
    Enter: splitAtCursor,
    'Shift-Enter': chainCommands(insertLineBreak, splitAtCursor),
    Tab: chainCommands(goToNextCell(1), sinkListItem(list_item)),
    'Shift-Tab': chainCommands(goToNextCell(-1), outdentNestedItem),
    'Alt-F10': focusToolbar,
    Escape: focusToolbar,
  }),
  keymap(baseKeymap),
];
