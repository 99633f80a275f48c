import { layOutTable } from '../../../domain/documentLayout/layOutTable.js';

const createCell = (text, columnIndex, spans) => ({
  content: [{ text }],
  columnIndex,
  colspan: 1,
  rowspan: 1,
  ...spans,
});
const createRow = (...cells) => ({ header: false, cells });
const createNumberedRows = (rowCount) =>
  Array.from({ length: rowCount }, (_, index) => createRow(createCell(String(index), 0)));
const getTexts = (row) =>
  row.cells.map((cell) => (cell.isContinuation ? '^' : (cell.content[0]?.text ?? '')));
const HEADER_ROW = { header: true, cells: [createCell('Weight', 0)] };

test('continues a spanning cell in the rows below it', () => {
  const rows = [
    createRow(createCell('A', 0, { colspan: 2, rowspan: 2 }), createCell('B', 2)),
    createRow(createCell('C', 2)),
  ];

  const [page] = layOutTable({ columnCount: 3, rows });

  expect(page.rows.map(getTexts)).toEqual([
    ['A', 'B'],
    ['^', 'C'],
  ]);
});

test('pads a short row with empty cells', () => {
  const [page] = layOutTable({ columnCount: 3, rows: [createRow(createCell('A', 0))] });

  expect(getTexts(page.rows[0])).toEqual(['A', '', '']);
});

test('keeps every row of a long table once and in order', () => {
  const rows = createNumberedRows(200);

  const pages = layOutTable({ columnCount: 1, rows: [HEADER_ROW, ...rows] });

  expect(pages.flatMap((page) => page.rows).filter((row) => !row.header)).toMatchObject(rows);
});

test('starts every page with the header', () => {
  const pages = layOutTable({ columnCount: 1, rows: [HEADER_ROW, ...createNumberedRows(36)] });

  expect(pages.map((page) => page.rows[0])).toEqual([HEADER_ROW, HEADER_ROW, HEADER_ROW]);
});

test('does not break a page inside a short row span', () => {
  const rows = [
    ...createNumberedRows(11),
    createRow(createCell('A', 0, { rowspan: 2 })),
    createRow(),
    ...createNumberedRows(10),
  ];

  expect(layOutTable({ columnCount: 1, rows }).map((page) => page.rows.length)).toEqual([13, 10]);
});

test('breaks a full-height row span into pages that each show its text', () => {
  const rows = Array.from({ length: 54 }, (_, index) => createRow(createCell(String(index), 1)));
  rows[0].cells.unshift(createCell('FLAPS 3', 0, { rowspan: 54 }));

  const pages = layOutTable({ columnCount: 2, rows });

  expect(pages.map((page) => getTexts(page.rows[0]))).toEqual([
    ['FLAPS 3', '0'],
    ['FLAPS 3', '18'],
    ['FLAPS 3', '36'],
  ]);
});

test('breaks a table of header rows into pages', () => {
  expect(layOutTable({ columnCount: 1, rows: Array(54).fill(HEADER_ROW) })).toHaveLength(3);
});
