import { BOLD, formatRun, formatTable } from '../../support/buildWordFile.js';
import {
  readCsvDraft,
  readExcelDraft,
  readWordDraft,
  summarizeRows,
  summarizeWordLines,
} from './fixtures.js';

const summarizeTable = (...rows) => summarizeWordLines([formatTable(rows)]);
const summarizeSheet = async (...rows) =>
  summarizeRows(await readExcelDraft({ name: 'Taxi', rows }));
const createBoldCell = (value) => ({ value, font: '<b/>' });
const STEP_ROWS = [
  ['Brakes', 'CHECK'],
  ['Flaps', 'UP'],
  ['Lights', 'ON'],
];

test('a color legend stays text', async () => {
  const summary = await summarizeSheet(
    [{ value: 'MANDATORY', fill: '000000' }, 'AUTOMATIC ITEM'],
    [{ value: 'OPTIONAL', fill: '800080' }, 'MANUAL ITEM'],
    [],
    ...STEP_ROWS,
  );

  expect(summary.slice(1, 4)).toEqual([
    'text: MANDATORY AUTOMATIC ITEM [colorLegend]',
    'text: OPTIONAL MANUAL ITEM [colorLegend]',
    'Brakes = CHECK',
  ]);
});

test('a table with one column for each pilot stays a table', async () => {
  expect(await summarizeTable(['PF', 'PM'], ['Call for gear', 'Set lights'])).toEqual([
    'tableHeader: PF | PM [keptAsTable]',
    'tableRow: Call for gear | Set lights',
  ]);
});

test('the rows after an inner table get their own header back', async () => {
  const innerTable = formatTable([['Left', 'Center', 'Right']]);

  expect(await summarizeTable(['PF', 'PM'], ['Call', innerTable], ['Land', 'Watch'])).toEqual([
    'tableHeader: PF | PM [keptAsTable]',
    'tableRow: Call |',
    'tableHeader: Left | Center | Right [keptAsTable]',
    'tableHeader: PF | PM',
    'tableRow: Land | Watch',
  ]);
});

test.each([
  ['a glossary', ['APU', 'Auxiliary power unit'], ['GPU', 'Ground power unit']],
  ['limits', ['VMO', '166'], ['VFE', '103']],
])('two columns of %s are flagged', async (_name, ...rows) => {
  expect((await summarizeTable(...rows))[0]).toContain('[stepsOrTable]');
});

test('a header in another language is no step', async () => {
  expect(
    await summarizeTable(['Nr', 'Punkt', 'Soll'], ['1', 'Brandhahn', 'ZU'], ['2', 'Pumpe', 'AUS']),
  ).toEqual(['text: Nr Punkt Soll [columnNames]', '1 Brandhahn = ZU', '2 Pumpe = AUS']);
});

test('a number is no challenge', async () => {
  expect((await summarizeSheet(...STEP_ROWS, [5000, 70])).at(-1)).toBe(
    'text: 5000 70 [possibleStep]',
  );
});

test('a leader of dashes does not take a minus sign', async () => {
  expect(await summarizeWordLines(['OAT -------40 C'])).toEqual([
    'text: OAT -------40 C [possibleStep]',
  ]);
});

test('a condition above a line break is not part of the challenge', async () => {
  expect(await summarizeWordLines(['If on ground:\nDoors.....OPEN'])).toEqual([
    'text: If on ground: [condition]',
    'Doors = OPEN',
  ]);
});

test('a condition in another language is flagged by its colon', async () => {
  expect(await summarizeWordLines(['Si la pression est basse :', 'Pompe.....MARCHE'])).toEqual([
    'text: Si la pression est basse : [condition]',
    'Pompe = MARCHE',
  ]);
});

describe('below a checklist on one sheet', () => {
  const CHECKLIST_ROWS = [['Item', 'Action'], ...STEP_ROWS, []];

  test('a table of speeds stays a table under its title', async () => {
    const summary = await summarizeSheet(
      ...CHECKLIST_ROWS,
      [createBoldCell('SPEEDS')],
      ['Weight', 'V1', 'V2'],
      [5000, 70, 75],
      [5500, 73, 78],
    );

    expect(summary.slice(4)).toEqual([
      'title: SPEEDS',
      'tableHeader: Weight | V1 | V2',
      'tableRow: 5000 | 70 | 75',
      'tableRow: 5500 | 73 | 78',
    ]);
  });

  test('a checklist with other columns keeps its own pairs', async () => {
    const summary = await summarizeSheet(
      ...CHECKLIST_ROWS,
      ['No', 'Item', 'Action'],
      [1, 'Masks', 'ON'],
      [2, 'Fans', 'OFF'],
    );

    expect(summary.slice(4)).toEqual(['1 Masks = ON', '2 Fans = OFF']);
  });
});

describe('a doubtful title is flagged', () => {
  const listChecklistBlocks = (title) => [formatRun(title, BOLD), 'Pump.....OFF'];

  test.each([
    ['when it alone ends in a colon', ['', ...listChecklistBlocks('Wenn es brennt:')]],
    ['when it alone follows a step directly', listChecklistBlocks('LAND ASAP')],
  ])('%s', async (_name, blocks) => {
    const draft = await readWordDraft([
      ...listChecklistBlocks('FIRE'),
      '',
      ...listChecklistBlocks('SMOKE'),
      ...blocks,
    ]);

    expect(summarizeRows(draft).at(-2)).toContain('[uncertainTitle]');
  });

  test('when an earlier checklist has it', async () => {
    const draft = await readCsvDraft([
      'Phase,Item,Action',
      'Approach,Flaps,1',
      'Landing,Gear,DOWN',
      'Approach,Flaps,2',
    ]);

    expect(summarizeRows(draft).at(-2)).toBe('title: Approach [duplicateTitle]');
  });
});
