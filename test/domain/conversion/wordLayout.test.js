import {
  BOLD,
  formatCell,
  formatHeading,
  formatParagraph,
  formatRun,
  formatTable,
} from '../../support/buildWordFile.js';
import { convertDraft, readWordDraft, summarizeRows, summarizeWordLines } from './fixtures.js';

const formatBold = (text) => formatRun(text, BOLD);
const summarizeBlocks = async (blocks) => summarizeRows(await readWordDraft(blocks));

const TWO_CHECKLISTS = ['title: TAXI', 'Brakes = CHECK', 'title: CLIMB', 'Flaps = UP'];

test.each([
  ['heading styles', formatHeading],
  ['bold text', formatBold],
  ['one-cell tables', (text) => formatTable([[text]])],
  ['shading', (text) => formatParagraph(text, '<w:shd w:fill="D9D9D9"/>')],
])('finds titles by %s', async (_, formatTitle) => {
  const blocks = [formatTitle('TAXI'), 'Brakes...CHECK', formatTitle('CLIMB'), 'Flaps...UP'];

  expect(await summarizeBlocks(blocks)).toEqual(TWO_CHECKLISTS);
});

test('finds titles in merged rows', async () => {
  const formatMerged = (text) => [formatCell(text, '<w:gridSpan w:val="2"/>')];
  const rows = [formatMerged('TAXI'), ['Brakes', 'CHECK'], formatMerged('CLIMB'), ['Flaps', 'UP']];

  expect(await summarizeBlocks([formatTable(rows)])).toEqual(TWO_CHECKLISTS);
});

test.each([
  ['with', ['']],
  ['without', []],
])('reads side-by-side checklists downward, %s an empty column', async (_, gap) => {
  const table = formatTable([
    [formatBold('TAXI'), ...gap, formatBold('CLIMB')],
    ['Brakes...CHECK', ...gap, 'Flaps...UP'],
  ]);

  expect(await summarizeBlocks([table])).toEqual(TWO_CHECKLISTS);
});

test('reads tables within a layout table', async () => {
  const formatColumn = (title, step) => formatParagraph(formatBold(title)) + formatTable([step]);
  const table = formatTable([
    [formatColumn('TAXI', ['Brakes', 'CHECK']), formatColumn('CLIMB', ['Flaps', 'UP'])],
  ]);

  expect(await summarizeBlocks([table])).toEqual(TWO_CHECKLISTS);
});

test('takes the category and its tab from the outer heading', async () => {
  const draft = await readWordDraft([
    ...[formatHeading('Normal'), formatHeading('Taxi', 2), 'Brakes...CHECK'],
    ...[formatHeading('Emergency procedures'), formatHeading('Fire', 2), 'Fuel...OFF'],
  ]);

  expect((await convertDraft(draft)).documents).toMatchObject([
    { tab: 'CKL', category: 'Normal', title: 'Taxi' },
    { tab: 'EMR', category: 'Emergency procedures', title: 'Fire', severity: null },
  ]);
});

test('does not end a procedure at a bold line within it', async () => {
  const blocks = ['Fuel...OFF', formatBold('LAND SOON'), formatBold('Thrust - IDLE')];

  expect(await summarizeWordLines(blocks)).toEqual([
    'Fuel = OFF',
    'heading: LAND SOON',
    'Thrust = IDLE',
  ]);
});

test.each([
  ['If the light stays on:', 'condition'],
  ['Memory items', 'memoryItems'],
])('flags "%s" and puts no line under it', async (text, code) => {
  const { rows } = await readWordDraft([formatHeading('Fire'), formatBold(text), 'Fuel...OFF']);

  expect(rows.slice(1)).toMatchObject([
    { type: 'heading', flags: [{ code }] },
    { type: 'step', level: 0 },
  ]);
});

test('makes no steps of a contents page', async () => {
  const { rows } = await readWordDraft(['Contents', 'Taxi.....3', 'Climb.....12']);

  expect(rows.filter(({ type }) => type === 'step')).toEqual([]);
});

test('makes steps of rising speeds', async () => {
  expect(await summarizeWordLines(['V1.....129', 'VR.....131'])).toEqual(['V1 = 129', 'VR = 131']);
});

test.each([
  ['beside', [formatTable([['CAUTION', 'The brakes are hot.']])]],
  ['above', [formatBold('CAUTION'), 'The brakes are hot.']],
])('reads a CAUTION label %s its text', async (_, blocks) => {
  expect(await summarizeWordLines(blocks)).toEqual(['caution: The brakes are hot.']);
});

test('keeps a matrix of crosses as a table', async () => {
  const table = formatTable([
    ['Duty', 'Left seat', 'Right seat'],
    ['Walkaround', 'X', ''],
    ['Clearance', '', 'X'],
  ]);

  expect(await summarizeWordLines([table])).toEqual([
    'tableHeader: Duty | Left seat | Right seat [keptAsTable]',
    'tableRow: Walkaround | X |',
    'tableRow: Clearance |  | X',
  ]);
});

test('does not pair the lines of two multi-line cells', async () => {
  const table = formatTable([['Pump\nValve\nLight', 'ON\nOFF']]);

  expect(await summarizeWordLines([table])).toEqual([
    'text: Pump\nValve\nLight ON\nOFF [severalLines]',
  ]);
});

test('keeps a record of revisions as a table', async () => {
  const table = formatTable([
    ['Section', 'Description', 'Date'],
    ['Taxi', 'New step', 'May'],
  ]);

  expect((await summarizeWordLines([table])).at(-1)).toBe('tableRow: Taxi | New step | May');
});

test.each(['2.\tTAKEOFF', 'FIRE - ON GROUND', '(MEM) Stall', 'Very '.repeat(20) + 'long'])(
  'starts a checklist at the heading "%s"',
  async (text) => {
    expect((await summarizeWordLines(['Brakes...SET', formatHeading(text), 'Fuel...OFF']))[1]).toBe(
      `title: ${text}`,
    );
  },
);

test.each(['TAXI (continued)', "Taxi (Cont'd)", 'Taxi…'])(
  'continues a checklist at "%s"',
  async (text) => {
    const lines = await summarizeWordLines(['Brakes...SET', formatHeading(text), 'Lights...ON']);

    expect(lines).toEqual(['Brakes = SET', `heading: ${text}`, 'Lights = ON']);
  },
);
