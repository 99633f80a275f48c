const LETTER_COUNT = 26;
const FIRST_LETTER_CODE = 'A'.charCodeAt(0);

/** Returns "A" for 0 and "AA" for 26. */
export function formatColumnName(columnIndex) {
  const letter = String.fromCharCode(FIRST_LETTER_CODE + (columnIndex % LETTER_COUNT));
  const prefixIndex = Math.floor(columnIndex / LETTER_COUNT) - 1;
  return prefixIndex < 0 ? letter : formatColumnName(prefixIndex) + letter;
}

export const formatCellAddress = ({ rowIndex, columnIndex }) =>
  `${formatColumnName(columnIndex)}${rowIndex + 1}`;

export function parseCellAddress(address) {
  let letterCount = 0;
  let columnNumber = 0;
  for (; address.charCodeAt(letterCount) >= FIRST_LETTER_CODE; letterCount += 1) {
    const letterNumber = address.charCodeAt(letterCount) - FIRST_LETTER_CODE + 1;
    columnNumber = columnNumber * LETTER_COUNT + letterNumber;
  }
  return { rowIndex: Number(address.slice(letterCount)) - 1, columnIndex: columnNumber - 1 };
}
