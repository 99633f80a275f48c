import { convertDraft, readExcelDraft, summarizeRows } from './fixtures.js';

const HEADER = ['Item', 'Response'];

const formatTitle = (value) => ({ value, fill: '000000' });
const formatMerges = (...ranges) =>
  `<mergeCells>${ranges.map((range) => `<mergeCell ref="${range}"/>`)}</mergeCells>`;
const summarizeSheet = async (rows, trailingXml) =>
  summarizeRows(await readExcelDraft({ rows, trailingXml }));
const listTitles = (lines) =>
  lines.filter((line) => line.startsWith('title')).map((line) => line.slice(7));

const createPage = (leftTitle, rightTitle) => [
  [formatTitle(leftTitle), '', '', formatTitle(rightTitle)],
  ['Pump', 'ON', '', 'Valve', 'OPEN'],
];

test.each([
  [0.85, '0%', '85%'],
  [21, '0000', '0021'],
  [121.5, '0.000', '121.500'],
  [0, 'General', '0'],
  [0.1 + 0.2, 'General', '0.3'],
  [250, '0" KT"', '250 KT'],
])('reads %s in the format %s as %s', async (value, format, expected) => {
  expect((await summarizeSheet([HEADER, ['Setting', { value, format }]])).at(-1)).toBe(
    `Setting = ${expected}`,
  );
});

test.each([
  [{ value: 'ON', font: '<strike/>' }, 'text: Pump [ON] [struckText]'],
  [{ value: '#REF!', type: 'e' }, 'text: Pump #REF! [cellError]'],
])('makes no step with the response %j', async (cell, expected) => {
  expect((await summarizeSheet([HEADER, ['Pump', cell]])).at(-1)).toBe(expected);
});

test('flags the lines of a hidden sheet', async () => {
  const draft = await readExcelDraft({ name: 'Old', state: 'hidden', rows: [['Pump', 'ON']] });

  expect(summarizeRows(draft)).toEqual(['title: Old', 'text: Pump ON [hiddenText]']);
});

test('reads side-by-side blocks downward, each with its role or number', async () => {
  const rows = [
    ['', formatTitle('TAXI'), '', '', '', formatTitle('CLIMB')],
    ['PF', 'Brakes', 'CHECK', '', 1, 'Gear', 'UP'],
    ['PM', 'Lights', 'ON', '', 2, 'Flaps', 0],
  ];

  expect(await summarizeSheet(rows)).toEqual([
    'title: TAXI',
    'PF: Brakes = CHECK',
    'PM: Lights = ON',
    'title: CLIMB',
    '1 Gear = UP',
    '2 Flaps = 0',
  ]);
});

test("never takes a neighbour's challenge as the response", async () => {
  const rows = [
    ['Brakes', 'SET', 'Gear', 'UP'],
    ['No smoking', '', 'Flaps', 'UP'],
  ];

  expect(await summarizeSheet(rows)).toContain('text: No smoking [missingResponse]');
});

test('pairs a challenge with its response across a spacer column', async () => {
  const rows = [[formatTitle('TAXI')], ['Brakes', '', 'CHECK'], ['Lights', '', 'ON']];

  expect(await summarizeSheet(rows)).toEqual(['title: TAXI', 'Brakes = CHECK', 'Lights = ON']);
});

test('finds a title that resembles a pair when every cell is bold', async () => {
  const font = '<b/>';
  const formatRow = (values, fill) => values.map((value) => ({ value, font, fill }));
  const rows = [
    formatRow(['TAXI', '(F/O)'], '000000'),
    formatRow(['Brakes', 'CHECK']),
    formatRow(['Lights', 'ON'], 'EEEEEE'),
  ];

  expect(await summarizeSheet(rows)).toEqual([
    'title: TAXI (F/O)',
    'Brakes = CHECK',
    'Lights = ON',
  ]);
});

test('orders checklists left then right between page breaks', async () => {
  const rows = [...createPage('START', 'TAXI'), [], ...createPage('CLIMB', 'CRUISE')];

  const lines = await summarizeSheet(rows, '<rowBreaks><brk id="3"/></rowBreaks>');

  expect(listTitles(lines)).toEqual(['START', 'TAXI', 'CLIMB', 'CRUISE']);
});

test('orders checklists left then right under each banner', async () => {
  const rows = [
    ['Fleet'],
    ...createPage('START', 'TAXI'),
    ['Fleet'],
    ...createPage('CLIMB', 'CRUISE'),
  ];

  const lines = await summarizeSheet(rows, formatMerges('A1:E1', 'A4:E4'));

  expect(listTitles(lines)).toEqual(['START', 'TAXI', 'CLIMB', 'CRUISE']);
});

test('flags a column that continues without a title', async () => {
  const rows = [
    [formatTitle('TAXI'), '', '', 'Gear', 'UP'],
    ['Brakes', 'CHECK', '', 'Flaps', 'UP'],
  ];

  expect(await summarizeSheet(rows)).toContain('Gear = UP [continuedColumn]');
});

test('gives a merged response to each of its rows', async () => {
  const lines = await summarizeSheet([HEADER, ['Pump 1', 'ON'], ['Pump 2']], formatMerges('B2:B3'));

  expect(lines.slice(1)).toEqual(['Pump 1 = ON', 'Pump 2 = ON']);
});

test('tells the checklists of several sheets apart by category', async () => {
  const rows = [[formatTitle('TAXI')], ['Brakes', 'CHECK']];

  const { documents } = await convertDraft(
    await readExcelDraft({ name: 'CX-100', rows }, { name: 'CX-300', rows }),
  );

  expect(documents).toMatchObject([
    { id: 'taxi', category: 'CX-100' },
    { id: 'taxi-2', category: 'CX-300' },
  ]);
});

test('reads a cell that is merged across the whole sheet', async () => {
  expect((await summarizeSheet([['Pump...ON']], formatMerges('A1:XFD1048576'))).at(-1)).toBe(
    'Pump = ON',
  );
});
