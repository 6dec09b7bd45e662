// The reader's memory and layout time grow with each of these.
export const MAX_BODY_KILOBYTES = 200;
export const MAX_TABLE_COLUMNS = 12;
export const MAX_TABLE_ROWS = 200;
const MAX_TOTAL_CELLS = 25_000;
const MAX_LIST_ITEMS = 500;
const MAX_NESTING_DEPTH = 10;

/** A body past a limit. The message is written for editors. */
export class BodyLimitError extends Error {}

const requireLimit = (count, limit, message) => {
  if (count > limit) {
    throw new BodyLimitError(message);
  }
};

const MESSAGES = {
  size: `The text is longer than the limit of ${MAX_BODY_KILOBYTES} KB.`,
  columns: `A table is wider than the limit of ${MAX_TABLE_COLUMNS} columns.`,
  rows: `A table is longer than the limit of ${MAX_TABLE_ROWS} rows.`,
  cells: `Together, the tables are larger than the limit of ${MAX_TOTAL_CELLS.toLocaleString('en')} cells.`,
  items: `A list is longer than the limit of ${MAX_LIST_ITEMS} items.`,
  depth: `Lists and quotes are nested deeper than the limit of ${MAX_NESTING_DEPTH} levels.`,
};

/**
 * A markdown-it plugin that throws a BodyLimitError at the first token past a
 * limit. A check after parsing would come too late: a few kilobytes can
 * describe a table of 100,000 cells.
 */
export const enforceLimits = parser => {
  parser.core.ruler.after('normalize', 'size_limit', ({src}) =>
    requireLimit(
      new TextEncoder().encode(src).length,
      MAX_BODY_KILOBYTES * 1024,
      MESSAGES.size,
    ),
  );

  parser.block.State = class extends parser.block.State {
    openContainers = [];
    table;
    cellCount = 0;

    push(type, tag, nesting) {
      const {openContainers, table} = this;
      switch (type) {
        case 'blockquote_open':
        case 'bullet_list_open':
        case 'ordered_list_open':
          openContainers.push({itemCount: 0});
          requireLimit(
            openContainers.length,
            MAX_NESTING_DEPTH,
            MESSAGES.depth,
          );
          break;
        case 'blockquote_close':
        case 'bullet_list_close':
        case 'ordered_list_close':
          openContainers.pop();
          break;
        case 'list_item_open':
          requireLimit(
            ++openContainers.at(-1).itemCount,
            MAX_LIST_ITEMS,
            MESSAGES.items,
          );
          break;
        case 'table_open':
          // The header row does not count.
          this.table = {columnCount: 0, rowCount: -1};
          break;
        case 'th_open':
          requireLimit(
            ++table.columnCount,
            MAX_TABLE_COLUMNS,
            MESSAGES.columns,
          );
          break;
        case 'tr_close':
          requireLimit(++table.rowCount, MAX_TABLE_ROWS, MESSAGES.rows);
          this.cellCount += table.columnCount;
          requireLimit(this.cellCount, MAX_TOTAL_CELLS, MESSAGES.cells);
          break;
      }
      return super.push(type, tag, nesting);
    }
  };
};
