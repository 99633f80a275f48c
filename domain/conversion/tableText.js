// The text of a table row is its cells, separated by "|". The cell "<" is merged with the one to its
// left and "^" with the one above. A backslash makes any of these plain text.
export const MERGED_LEFT = '<';
export const MERGED_UP = '^';

export const isTableRow = ({ type }) => type === 'tableHeader' || type === 'tableRow';

export const escapeCell = (text) => text.replace(/[\\|]|^[<^]$/g, '\\$&');

const unescapeCell = (text) => text.replace(/\\([\\|<^])/g, '$1');

const splitCells = (text) =>
  Array.from(`${text} |`.matchAll(/((?:\\[^]|[^\\|])*)\|/g), ([, cell]) => cell.trim());

/** Returns the text of each cell, without those that only mark a merge. */
export const listCellTexts = (text) =>
  splitCells(text)
    .filter((cell) => cell !== MERGED_LEFT && cell !== MERGED_UP)
    .map(unescapeCell);

export const countCells = (text) => splitCells(text).length;

/** Returns `{ text, colspan, rowspan }` for each unmerged cell of each of `rowTexts`. */
export function parseTableText(rowTexts) {
  const grid = rowTexts.map(splitCells);

  function takeCell(rowIndex, columnIndex) {
    const text = grid[rowIndex][columnIndex];
    if (text === null) return [];
    let colspan = 1;
    let rowspan = 1;
    for (; grid[rowIndex][columnIndex + colspan] === MERGED_LEFT; colspan += 1) {
      grid[rowIndex][columnIndex + colspan] = null;
    }
    const endIndex = columnIndex + colspan;
    const isMergedUp = (cells = []) =>
      cells.slice(columnIndex, endIndex).filter((cell) => cell === MERGED_UP).length === colspan;
    for (; isMergedUp(grid[rowIndex + rowspan]); rowspan += 1) {
      grid[rowIndex + rowspan].fill(null, columnIndex, endIndex);
    }
    return { text: unescapeCell(text), colspan, rowspan };
  }

  return grid.map((cells, rowIndex) => cells.flatMap((_, index) => takeCell(rowIndex, index)));
}
