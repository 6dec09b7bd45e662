import {setBlockType, wrapIn} from 'prosemirror-commands';
import {liftListItem, wrapInList} from 'prosemirror-schema-list';
import {AllSelection, Selection, TextSelection} from 'prosemirror-state';
import {isInTable} from 'prosemirror-tables';
import {liftTarget} from 'prosemirror-transform';
import {schema} from 'richText/schema.js';

const {blockquote, heading, line_break, list_item, paragraph, table} =
  schema.nodes;

// "Select all" lies around the blocks, and so inside no list or quote.
const narrowSelection = selection =>
  selection instanceof AllSelection
    ? TextSelection.between(selection.$from, selection.$to)
    : selection;

/** Returns the selected children of the innermost ancestor that passes `isMatch`. */
const findRangeIn = ({selection}, isMatch) => {
  const {$from, $to} = narrowSelection(selection);
  return $from.blockRange($to, isMatch);
};

export const findListRange = state =>
  findRangeIn(state, node => node.firstChild?.type === list_item);

export const findQuoteRange = state =>
  findRangeIn(state, node => node.type === blockquote);

export const isInHeading = state =>
  narrowSelection(state.selection).$from.parent.type === heading;

export const toggleHeading = (state, dispatch) =>
  setBlockType(isInHeading(state) ? paragraph : heading)(state, dispatch);

export const toggleQuote = (state, dispatch) => {
  const range = findQuoteRange(state);
  if (!range) {
    return wrapIn(blockquote)(state, dispatch);
  }
  dispatch?.(state.tr.lift(range, liftTarget(range)));
  return true;
};

/** A written number may be the day of a date, so it stays as text. */
const moveNumbersIntoText = (tr, range) => {
  const {parent, startIndex, endIndex, depth, $from} = range;
  for (let index = endIndex - 1; index >= startIndex; index--) {
    const {attrs, firstChild} = parent.child(index);
    const position = $from.posAtIndex(index, depth);
    if (attrs.number && firstChild.isTextblock) {
      tr.insertText(`${attrs.number}. `, position + 2);
      tr.setNodeAttribute(position, 'number', null);
    }
  }
  return tr;
};

export const toggleList = listType => (state, dispatch, view) => {
  const range = findListRange(state);
  if (!range) {
    return wrapInList(listType)(state, dispatch);
  }
  if (dispatch) {
    const tr = state.tr.setSelection(narrowSelection(state.selection));
    dispatch(moveNumbersIntoText(tr, range));
    if (range.parent.type === listType) {
      liftListItem(list_item)(view.state, dispatch);
    } else {
      dispatch(
        view.state.tr.setNodeMarkup(range.$from.before(range.depth), listType),
      );
    }
  }
  return true;
};

/** At the top level it does nothing, so that Shift+Tab can leave the editor. */
export const outdentNestedItem = (state, dispatch) => {
  const range = findListRange(state);
  return (
    range?.$from.node(range.depth - 1).type === list_item &&
    liftListItem(list_item)(state, dispatch)
  );
};

export const insertLineBreak = (state, dispatch) => {
  if (state.selection.$from.parent.type !== paragraph || isInTable(state)) {
    return false;
  }
  dispatch?.(
    state.tr.replaceSelectionWith(line_break.create()).scrollIntoView(),
  );
  return true;
};

/** Splits the text at the end of the selection if needed, and returns where a block fits. */
const prepareBlockPosition = tr => {
  const {$to} = tr.selection;
  const tableRange = findRangeIn(tr, node => node.type === table);
  if (tableRange) {
    return $to.after(tableRange.depth);
  }
  if (!$to.parent.isTextblock) {
    return $to.pos;
  }
  if ($to.parentOffset === 0) {
    return $to.before();
  }
  if ($to.nodeAfter) {
    tr.split($to.pos);
  }
  return $to.pos + 1;
};

/**
 * Inserts `blocks` after the selection, and moves the cursor to the first text
 * in or after them.
 */
export const insertBlocks = blocks => (state, dispatch) => {
  if (dispatch) {
    const {tr} = state;
    const position = prepareBlockPosition(tr);
    const isFollowedByText = tr.doc.resolve(position).nodeAfter?.isTextblock;
    tr.insert(
      position,
      isFollowedByText ? blocks : [...blocks, paragraph.create()],
    );
    tr.setSelection(Selection.findFrom(tr.doc.resolve(position), 1, true));
    dispatch(tr.scrollIntoView());
  }
  return true;
};
