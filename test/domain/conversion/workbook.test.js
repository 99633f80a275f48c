import { readFileSync } from 'node:fs';
import { buildSampleWorkbook } from '../../../dev/sampleSources/buildSampleWorkbook.js';
import { writePackage } from '../../../domain/conversion/package/writePackage.js';
import {
  TEMPLATE_FILE_NAME,
  writeTemplate,
  writeWorkbook,
} from '../../../domain/conversion/workbook/writeWorkbook.js';
import { readPackage } from '../../../domain/qrh/readPackage.js';
import {
  convertDraft,
  listDefectTexts,
  readCsvDraft,
  readDraft,
  readExcelDraft,
  summarizeRows,
} from './fixtures.js';

const HEADER = 'Tab,Title,Type,Level,Text,Response,Timer,Link,MSNs';
const PROCEDURES = {
  name: 'Procedures',
  rows: [
    ['Title', 'Text', 'Response'],
    ['Taxi', 'Brakes', 'CHECK'],
  ],
};

const readSampleDraft = async () => readDraft('a.xlsx', await buildSampleWorkbook());

test('expresses memory items, timers, conditions, links and deferred items', async () => {
  const { documents } = await readPackage(await writePackage(await readSampleDraft()));

  expect(documents[0]).toMatchObject({
    severity: 'warning',
    blocks: [
      { type: 'actionBlock', memory: true, blocks: [{ crewRole: 'PF' }, { crewRole: 'PM' }] },
      { type: 'action', timerSeconds: 30 },
      { type: 'condition', blocks: [{ content: [{ documentIds: ['evacuation'] }] }] },
      { type: 'caution' },
      { type: 'deferred', checklistIds: ['approach'], blocks: [{ type: 'action' }] },
    ],
  });
});

test('reads the Handbook, Fleet and Trim sheets', async () => {
  expect(await readPackage(await writePackage(await readSampleDraft()))).toMatchObject({
    aircraftType: 'CX-300',
    aircraft: [{ msn: '301', registration: 'X-SAMX' }, { msn: '302' }],
    trimTables: [
      {
        rows: [
          { cgPercent: 20, thsDeg: 2 },
          { cgPercent: 38, thsDeg: -1.5 },
        ],
      },
    ],
  });
});

test('reads an effective date that Excel stores as a number', async () => {
  const handbook = {
    name: 'Handbook',
    rows: [['Effective date'], [{ value: 46539, format: 'd/m/yy' }]],
  };

  expect((await convertDraft(await readExcelDraft(PROCEDURES, handbook))).effectiveDate).toBe(
    '2027-06-01',
  );
});

test('a written workbook with a picture converts to the same bytes', async () => {
  const draft = await readSampleDraft();

  const rereadDraft = await readDraft('a.xlsx', await writeWorkbook(draft, () => 'A flag'));

  expect(Buffer.compare(await writePackage(rereadDraft), await writePackage(draft))).toBe(0);
});

test('the template in docs/ is current', async () => {
  expect(Buffer.compare(readFileSync(`docs/${TEMPLATE_FILE_NAME}`), await writeTemplate())).toBe(0);
});

test('the template converts once the aircraft is named', async () => {
  expect(
    (await convertDraft(await readDraft('a.xlsx', await writeTemplate()))).documents,
  ).toHaveLength(2);
});

test('a link reaches the version of a procedure for each MSN', async () => {
  const draft = await readCsvDraft([
    HEADER,
    'ABN,Leak,Text,,See,,,Fuel',
    ',Fuel,,,,,,,21',
    ',,,,Pump,ON',
    ',Fuel,,,,,,,22',
    ',,,,Pump,OFF',
  ]);

  expect((await convertDraft(draft)).documents).toMatchObject([
    { blocks: [{ content: [{ documentIds: ['fuel', 'fuel-2'] }] }] },
    { applicableMsns: ['21'] },
    { applicableMsns: ['22'] },
  ]);
});

test.each([
  [',,Stpe,,Pump,ON', 'Cell C3: Type "Stpe" must be one of'],
  [',,Step,x,Pump,ON', 'Cell D3: Level "x" must be a whole number'],
  [',,Step,,,ON', 'Cell E3: Text is empty'],
  [',,Step,,Pump,ON,0:30', 'Cell G3: Timer "0:30" must be a time'],
  [',,Note,,Wait,,30', 'Cell G3: Timer "30" does not apply'],
  [',,Text,,See,,,Smoke', 'Cell H3: Link "Smoke" must be the Title'],
  [',,Step,,Pump,ON,,,9-1', 'Cell I3: MSNs "9-1" has the reversed range'],
  [',,Condition,,If on:', 'Cell C3: no line is under this one'],
  [',,Picture', 'Cell C3: no picture'],
  ['EMG,Smoke,Step,,Mask,ON', 'Cell A3: Tab "EMG" must be one of'],
  ['ABN,Smoke', 'Cell B3: the procedure has no lines'],
])('locates the defect of the row "%s"', async (line, expected) => {
  const draft = await readCsvDraft([HEADER, 'ABN,Fire,Step,,Fuel,OFF', line]);

  expect(await listDefectTexts(draft)).toEqual([expect.stringContaining(expected)]);
});

test('a table row that has lost a cell is a defect', async () => {
  const draft = await readCsvDraft([
    HEADER,
    'OPS,Speeds,Table header,,Mass | V1 | V2',
    ',,Table row,,5000 | 75',
  ]);

  expect(await listDefectTexts(draft)).toEqual([
    expect.stringContaining('Cell E3: Text "5000 | 75" must have as many cells'),
  ]);
});

test.each([
  ['0021', 'Pump = ON'],
  ['20 - 30', 'Pump = ON'],
  ['21, 23', 'Pump = ON [unknownMsn]'],
])('checks the MSNs "%s" against the Fleet sheet', async (msns, expected) => {
  const draft = await readExcelDraft(
    {
      rows: [
        ['Title', 'Text', 'Response', 'MSNs'],
        ['Taxi', 'Pump', 'ON', msns],
      ],
    },
    { name: 'Fleet', rows: [['MSN'], ['21'], ['22']] },
  );

  expect(summarizeRows(draft).at(-1)).toBe(expected);
});

test('a row stays flagged until its To check cell is cleared', async () => {
  const draft = await readCsvDraft([
    'Tab,Title,Type,Text,To check',
    'EMR,Fire,Text,If hot:,May be a condition',
    ',,Step,Land,',
  ]);

  expect(summarizeRows(draft).filter((line) => line.includes('['))).toEqual([
    'text: If hot: [toCheck]',
  ]);
});

test('lists the defects of every sheet together', async () => {
  const fleet = { name: 'Fleet', rows: [['MSN'], ['7'], ['007']] };
  const trim = {
    name: 'Trim',
    rows: [
      ['CG %', 'THS'],
      ['20%', '1,5'],
      [30, '2 DN'],
    ],
  };

  expect(await listDefectTexts(await readExcelDraft(PROCEDURES, fleet, trim))).toEqual([
    'Fleet, cell A3: MSN "007" is a duplicate',
    'Trim, cell B3: THS "2 DN" is not a number such as 2 or -1.5',
  ]);
});

test.each(['Guide', 'Handbook', 'Trim'])('reads a checklist on a sheet named %s', async (name) => {
  const rows = ['Name', 'Operator', 'CG'].map((challenge) => [challenge, 'CHECKED']);

  const { documents } = await convertDraft(await readExcelDraft({ name, rows }));

  expect(documents[0].blocks).toHaveLength(3);
});

test.each([
  ['Tab,Title,Text,Response', 'evacuation'],
  ['Tab,Title,Text,Response,EMR button', null],
])(
  'under the header "%s", an emergency titled Evacuation has the type %s',
  async (header, expected) => {
    const { documents } = await convertDraft(
      await readCsvDraft([header, 'EMR,Evacuation,Doors,OPEN']),
    );

    expect(documents[0].emergencyType).toBe(expected);
  },
);

test('a procedure titled Evacuation is on EVAC in a file that names no tab', async () => {
  const draft = await readCsvDraft(['Title,Text,Response', 'Evacuation,Doors,OPEN']);

  expect((await convertDraft(draft)).documents).toMatchObject([
    { tab: 'EMR', emergencyType: 'evacuation' },
  ]);
});
