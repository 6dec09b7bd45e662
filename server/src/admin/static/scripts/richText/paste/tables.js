import {HEADINGS, renameElement, unwrapElement} from './elements.js';

const BLOCKS_IN_CELL = `p, div, ul, ol, li, dl, dt, dd, blockquote, pre, hr, br, ${HEADINGS}`;

// Emails and older pages arrange whole articles with tables.
const isLayoutTable = table =>
  table.matches(
    `[role="presentation"], :has(table, tr + tr :is(${HEADINGS}))`,
  ) || [...table.rows].every(row => row.cells.length < 2);

const unwrapTable = table => {
  const cells = [...table.rows].flatMap(row => [...row.cells]);
  table.replaceWith(...cells.map(cell => renameElement(cell, 'div')));
};

/** Fills the area of each merged cell with empty ones, so that the others keep their columns. */
const splitMergedCells = ({rows}) => {
  for (const row of rows) {
    const cellsAbove = [...(rows[row.rowIndex - 1]?.cells ?? [])];
    for (
      let index = 0;
      index < Math.max(row.cells.length, cellsAbove.length);
      index++
    ) {
      if (cellsAbove[index]?.rowSpan > 1) {
        row.insertCell(index).rowSpan = cellsAbove[index].rowSpan - 1;
      }
      const {colSpan, rowSpan} = row.cells[index] ?? row.insertCell();
      if (colSpan > 1) {
        Object.assign(row.insertCell(index + 1), {
          colSpan: colSpan - 1,
          rowSpan,
        });
      }
    }
  }
};

/** Reduces each cell to one line of text. Images follow the table. */
const flattenCells = table => {
  table.after(...table.querySelectorAll('figure'));
  for (const block of table.querySelectorAll(BLOCKS_IN_CELL)) {
    block.before(' ');
    block.after(' ');
    unwrapElement(block);
  }
  // Word fills an empty cell with a no-break space.
  for (const cell of table.querySelectorAll('td, th')) {
    if (!cell.textContent.trim()) {
      cell.replaceChildren();
    }
  }
};

export const normalizeTables = body => {
  for (const table of body.querySelectorAll('table')) {
    if (table.caption) {
      table.before(renameElement(table.caption, 'p'));
    }
    if (isLayoutTable(table)) {
      unwrapTable(table);
    } else {
      splitMergedCells(table);
      flattenCells(table);
    }
  }
};
