import * as fc from 'fast-check';
import { CELL_PADDING, fitTable, positionCell } from '../../../domain/documentLayout/fitTable.js';
import { LANDING_DISTANCE_LINES, layOutPage } from './tableFixtures.js';

const PHONE_TABLE_WIDTH = 324;
const TOLERANCE = 0.1;

let page;

beforeAll(async () => {
  page = await layOutPage(...LANDING_DISTANCE_LINES);
});

function assertScrollingCells(assertCell) {
  const property = fc.property(
    fc.integer({ min: 200, max: 900 }),
    fc.integer({ min: 14, max: 28 }),
    (tableWidth, fontSize) => {
      const layout = fitTable(page, tableWidth, fontSize);
      for (const cell of page.rows.flatMap((row) => row.cells)) {
        const position = positionCell(cell, layout);
        if (!position.isPinned) assertCell({ ...layout, ...cell, ...position });
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 50 });
}

test('pins both label columns on a phone', () => {
  expect(fitTable(page, PHONE_TABLE_WIDTH, 14).pinnedCount).toBe(2);
});

test('does not scroll a table that fits', () => {
  expect(fitTable(page, 750, 16).snapOffsets).toEqual([0]);
});

test('shows a text only while all of it is between the pinned columns and the frame', () => {
  assertScrollingCells((cell) => {
    for (const offset of [cell.minOffset, cell.maxOffset]) {
      const shift = Math.min(Math.max(offset - cell.shiftOffset, 0), cell.maxShift);
      const textLeft = cell.columnEdges[cell.columnIndex] + shift - offset;
      expect(textLeft).toBeGreaterThan(cell.columnEdges[cell.pinnedCount] - TOLERANCE);
      expect(textLeft + cell.textWidth).toBeLessThan(cell.tableWidth + TOLERANCE);
    }
  });
});

test('shows every text at one of the snap offsets', () => {
  assertScrollingCells(({ snapOffsets, minOffset, maxOffset }) => {
    const isShown = (offset) => offset > minOffset - TOLERANCE && offset < maxOffset + TOLERANCE;
    expect(snapOffsets.some(isShown)).toBe(true);
  });
});

test('keeps a figure that spans columns in view with the last of them', async () => {
  const spanPage = await layOutPage(`50 t | 12,570>2 ${'| 1'.repeat(9)}`);
  const layout = fitTable(spanPage, PHONE_TABLE_WIDTH, 14);
  const { maxOffset } = positionCell(spanPage.rows[0].cells[1], layout);
  expect(maxOffset).toBeCloseTo(layout.snapOffsets[1]);
});

test('keeps a note across the table within the frame', () => {
  const position = positionCell(page.rows.at(-1).cells[0], fitTable(page, PHONE_TABLE_WIDTH, 14));
  expect(position).toMatchObject({ isPinned: true, textWidth: expect.closeTo(PHONE_TABLE_WIDTH) });
});

// The widths are those of Rubik SemiBold at 14 dp.
test.each([
  ['WINDSHEAR', 84.3],
  ['MAXIMUM', 68.5],
])('leaves room for the whole word %s in a wide table', async (word, wordWidth) => {
  const widePage = await layOutPage(`${word} | ${'1,000 |'.repeat(8)}`);
  const [, columnWidth] = fitTable(widePage, PHONE_TABLE_WIDTH, 14).columnEdges;
  expect(columnWidth).toBeGreaterThan(wordWidth + 2 * CELL_PADDING);
});
