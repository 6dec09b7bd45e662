const MAX_COLUMN_COUNT = 24;
const MAX_CELLS_PER_ARTICLE = 30_000;
const LINES_PER_CODE_BLOCK = 50;
const DELIMITER_ROW_PATTERN = /^[-|:\s]+$/;

const getLine = (state, line) =>
  state.src.slice(state.bMarks[line], state.eMarks[line]);

/** Returns 0 unless a table starts at `headerLine`. */
const countColumns = (state, headerLine) => {
  const delimiterRow = getLine(state, headerLine + 1);
  const isTable =
    DELIMITER_ROW_PATTERN.test(delimiterRow) &&
    getLine(state, headerLine).includes('|');
  return isTable ? delimiterRow.split(/-+/).length - 1 : 0;
};

const findTableEnd = (state, startLine, endLine) => {
  let line = startLine + 1;
  while (
    line < endLine &&
    !state.isEmpty(line) &&
    state.sCount[line] >= state.blkIndent
  ) {
    line += 1;
  }
  return line;
};

/**
 * A markdown-it block rule that keeps an oversized table as its source text.
 * Short rows are padded with empty cells, so 1.5 KB can describe 60,000 cells.
 * The server rejects such a table on save, but may have stored one earlier.
 */
export const parseOversizedTable = (state, startLine, endLine) => {
  const columnCount = countColumns(state, startLine);
  if (columnCount === 0) {
    return false;
  }
  const tableEnd = findTableEnd(state, startLine, endLine);
  const cellCount =
    (state.env.cellCount ?? 0) + columnCount * (tableEnd - startLine);
  if (columnCount <= MAX_COLUMN_COUNT && cellCount <= MAX_CELLS_PER_ARTICLE) {
    state.env.cellCount = cellCount;
    return false;
  }

  for (let line = startLine; line < tableEnd; line += LINES_PER_CODE_BLOCK) {
    const blockEnd = Math.min(line + LINES_PER_CODE_BLOCK, tableEnd);
    const token = state.push('code_block', 'code', 0);
    token.content = state.getLines(line, blockEnd, state.blkIndent, false);
  }
  state.line = tableEnd;
  return true;
};
