import { getCellHeadings } from '../../../domain/documentLayout/tableHeadings.js';
import { LANDING_DISTANCE_LINES, layOutPage } from './tableFixtures.js';

test.each([
  [
    'the first column of a plain table',
    ['# Weight | Dry | Wet', '50 t | 1 | 2', '55 t | 1 | 2'],
    1,
  ],
  ['the columns left of a group of columns', LANDING_DISTANCE_LINES, 2],
  ['the columns under a wide corner cell', ['# Aircraft>2 | Dry', '50 t | 122 kt | 1'], 2],
  ['the columns that tell the rows apart', ['50 t | Flaps 3 | 1', '50 t | FULL | 2'], 2],
  ['a row span and the column that divides it', ['50 t^2 | Flaps 3 | 1', 'FULL | 2'], 2],
  ['nothing in a table of one column', ['A', 'B'], 0],
])('takes as labels %s', async (_, lines, expectedCount) => {
  expect((await layOutPage(...lines)).labelColumnCount).toBe(expectedCount);
});

test('gives a cell every heading above it and beside it', async () => {
  const page = await layOutPage(...LANDING_DISTANCE_LINES);
  const row = page.rows[2];

  expect(getCellHeadings(page, row, row.cells[4])).toEqual({
    columnHeadings: ['Runway condition code', 'Good to medium'],
    rowHeadings: [
      { name: 'Weight', text: '50 t' },
      { name: 'VREF', text: '122 kt' },
    ],
  });
});

test('gives a cell its latest subheading under the column heading', async () => {
  const page = await layOutPage(
    '# Weight | Dry',
    '# Flaps 3>2',
    '50 t | 1',
    '# FULL>2',
    '50 t | 2',
  );
  const row = page.rows.at(-1);

  expect(getCellHeadings(page, row, row.cells[1]).columnHeadings).toEqual(['Dry', 'FULL']);
});
