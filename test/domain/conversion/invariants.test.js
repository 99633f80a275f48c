import { array, assert, asyncProperty, constantFrom, integer, record, string } from 'fast-check';
import { writePackage } from '../../../domain/conversion/package/writePackage.js';
import { writeWorkbook } from '../../../domain/conversion/workbook/writeWorkbook.js';
import {
  BOLD,
  formatCell,
  formatHeading,
  formatRun,
  formatTable,
} from '../../support/buildWordFile.js';
import { convertDraft, nameDraft, readDraft, readExcelDraft, readWordDraft } from './fixtures.js';

const OPTIONS = { seed: 1, numRuns: 60 };
// Each # becomes a word that occurs once in the file.
const TEXTS = [
  '',
  '',
  '#',
  '#',
  'ON #',
  '# #...#',
  '# - #',
  '# - # - #',
  'If #:',
  'Note: # #',
  '#\n#',
  'PF',
  '1',
  'X',
];

const cellArbitrary = record({ text: constantFrom(...TEXTS), look: integer({ min: 0, max: 5 }) });
const gridArbitrary = array(array(cellArbitrary, { minLength: 1, maxLength: 6 }), { minLength: 1 });

function fillGrid(grid) {
  const words = ['firstword'];
  const createWord = () => words[words.push(`w${words.length}w`) - 1];
  const rows = grid.map((cells) =>
    cells.map(({ text, look }) => ({ text: text.replaceAll('#', createWord), look })),
  );
  return { words, rows: [[{ text: words[0] }], ...rows] };
}

const formatExcelCell = ({ text: value, look }) =>
  [
    { value, font: '<b/>' },
    { value, fill: '000000' },
  ][look] ?? value;
const formatWordText = ({ text, look }) =>
  [formatRun(text, BOLD), formatHeading(text), formatHeading(text, 2)][look] ?? text;

const READERS = {
  sheet: (rows) => readExcelDraft({ rows: rows.map((cells) => cells.map(formatExcelCell)) }),
  'Word table': (rows) =>
    readWordDraft([
      formatTable(rows.map((cells) => cells.map((cell) => formatCell(formatWordText(cell))))),
    ]),
  'Word text': (rows) => readWordDraft(rows.flat().map(formatWordText)),
};

test.each(Object.keys(READERS))('the package of any %s has every word', (name) =>
  assert(
    asyncProperty(gridArbitrary.map(fillGrid), async ({ words, rows }) => {
      const json = JSON.stringify((await convertDraft(await READERS[name](rows))).documents);

      expect(words.filter((word) => !json.includes(word))).toEqual([]);
    }),
    OPTIONS,
  ),
);

test.each(['sheet', 'Word table'])('a step of any %s comes from one row', (name) =>
  assert(
    asyncProperty(gridArbitrary.map(fillGrid), async ({ rows }) => {
      const findRow = (word) => rows.find((cells) => cells.some(({ text }) => text.includes(word)));
      const steps = (await READERS[name](rows)).rows.filter(({ type }) => type === 'step');

      for (const { text, response } of steps) {
        expect(new Set(`${text} ${response}`.match(/w\d+w/g)?.map(findRow)).size).toBeLessThan(2);
      }
    }),
    OPTIONS,
  ),
);

test('the workbook of any Word text converts to the same bytes', () => {
  const unit = constantFrom(...'aB1 <>&"|\\^=\t\n', '...', ' - ', '_x000D_', 'Text', '°');
  return assert(
    asyncProperty(array(string({ unit })), async (lines) => {
      const draft = nameDraft(
        await readWordDraft(['Pump...ON', ...lines, formatTable([['A', 'B', 'C', ...lines]])]),
      );

      const rereadDraft = await readDraft('a.xlsx', await writeWorkbook(draft, () => ''));

      const decodeZip = async (anyDraft) =>
        Buffer.from(await writePackage(anyDraft)).toString('latin1');
      expect(await decodeZip(rereadDraft)).toBe(await decodeZip(draft));
    }),
    { ...OPTIONS, numRuns: 40 },
  );
});
