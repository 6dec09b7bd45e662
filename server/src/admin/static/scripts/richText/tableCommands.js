import {Selection} from 'prosemirror-state';
import {addRow, isInTable, selectedRect, TableMap} from 'prosemirror-tables';
import {schema} from 'richText/schema.js';
import {insertBlocks} from './blockCommands.js';

const {paragraph, table, table_cell, table_row} = schema.nodes;

const NEW_TABLE_SIZE = 3;

const repeatNode = createNode =>
  Array.from({length: NEW_TABLE_SIZE}, createNode);

export const insertTable = insertBlocks([
  table.create(
    null,
    repeatNode(() =>
      table_row.create(
        null,
        repeatNode(() => table_cell.createAndFill()),
      ),
    ),
  ),
]);

const isEmptyRow = row =>
  row.children.every(cell => cell.firstChild.childCount === 0);

/** Moves down a row, and adds one at the end. An empty last row ends the table, as in a list. */
export const goToNextRow = (state, dispatch) => {
  if (!isInTable(state)) {
    return false;
  }
  const {tr} = state;
  const rect = selectedRect(state);
  const {tableStart, left, bottom} = rect;
  const isLastRow = bottom === rect.map.height;
  const lastRow = rect.table.lastChild;

  let position;
  if (isLastRow && bottom > 1 && isEmptyRow(lastRow)) {
    const rowStart = tableStart + rect.table.content.size - lastRow.nodeSize;
    position = rowStart + 1;
    tr.delete(rowStart, rowStart + lastRow.nodeSize).insert(
      position,
      paragraph.create(),
    );
  } else {
    if (isLastRow) {
      addRow(tr, rect, bottom);
    }
    const node = tr.doc.nodeAt(tableStart - 1);
    position =
      tableStart +
      TableMap.get(node).positionAt(bottom, isLastRow ? 0 : left, node);
  }
  dispatch?.(
    tr.setSelection(Selection.near(tr.doc.resolve(position))).scrollIntoView(),
  );
  return true;
};
