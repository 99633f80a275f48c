import { convertDraft, readCsvDraft, readDraft, summarizeRows } from './fixtures.js';

const CLEAN_TEXT = 'Phase,Item,Action\nTaxi,Café door,"SET, 85%"\n';
const UNNAMED_LINES = ['Ground,Taxi,Brakes,CHECK', 'Ground,Taxi,Lights,ON', 'Ground,Taxi,Flaps,10'];

const summarizeLines = async (lines, mappings) =>
  summarizeRows(await readCsvDraft(lines, mappings));

test.each([
  ['as it is', CLEAN_TEXT],
  ['a byte order mark and CRLF', `\uFEFF${CLEAN_TEXT.replaceAll('\n', '\r\n')}`],
  ['semicolons', 'Phase;Item;Action\nTaxi;Café door;SET, 85%'],
  ['a sep line', 'sep=|\nPhase|Item|Action\nTaxi|Café door|SET, 85%'],
  ['decomposed accents and no-break spaces', CLEAN_TEXT.normalize('NFD').replace(' ', '\u00A0')],
  [
    'other names in another order',
    'expectedState, CHECKLIST ITEM ,Checklist\n"SET, 85%",Café door,Taxi',
  ],
  ['empty rows and columns', ',,,\n,Phase,Item,Action,\n\n,Taxi,Café door,"SET, 85%",\n,,,'],
])('reads a list with %s', async (_, text) => {
  expect(summarizeRows(await readDraft('a.CSV', text))).toEqual([
    'title: Taxi',
    'Café door = SET, 85%',
  ]);
});

test('keeps an unknown column as text and never as the response', async () => {
  const lines = ['Phase,Item,Panel,Action', 'Taxi,Brakes,Pedestal,', 'Taxi,Lights,Overhead,ON'];

  expect(await summarizeLines(lines)).toEqual([
    'title: Taxi',
    'text: Brakes [missingResponse]',
    'text: Panel: Pedestal [extraColumn]',
    'Lights = ON',
    'text: Panel: Overhead',
  ]);
});

test('states a column that never changes once', async () => {
  const lines = [
    'type,phase,item,action',
    ...['A', 'B', 'C'].map((name) => `Jet,Taxi,Pump ${name},ON`),
  ];

  expect((await summarizeLines(lines)).filter((line) => line.includes('Jet'))).toEqual([
    'text: type: Jet',
  ]);
});

test('reads "Item" as the number when it counts the rows', async () => {
  expect((await summarizeLines(['Item,Description,Response', '1,Brakes,SET'])).at(-1)).toBe(
    '1 Brakes = SET',
  );
});

test('reads section marker rows as titles', async () => {
  const lines = ['section,Taxi', 'Brakes,CHECK', 'section,Climb', 'Flaps,UP'];

  expect(await summarizeLines(lines)).toEqual([
    'title: Taxi',
    'Brakes = CHECK',
    'title: Climb',
    'Flaps = UP',
  ]);
});

test('flags a title that only its position suggests', async () => {
  expect(await summarizeLines(['Taxi', 'Brakes,CHECK'])).toEqual([
    'title: Taxi [uncertainTitle]',
    'Brakes = CHECK',
  ]);
});

test.each([
  ['four unnamed columns', UNNAMED_LINES],
  ['responses before their challenges', ['ON,Beacon', 'SET,Brakes']],
])('leaves %s undecided', async (_, lines) => {
  expect((await readCsvDraft(lines)).ranges).toMatchObject([{ isDecided: false }]);
});

test("follows the user's mapping", async () => {
  const lines = await summarizeLines(UNNAMED_LINES, {
    'A:D': ['title', 'ignore', 'text', 'response'],
  });

  expect(lines).toEqual(['title: Ground', 'Brakes = CHECK', 'Lights = ON', 'Flaps = 10']);
});

test('repeats an empty Group and Checklist of efis-editor', async () => {
  const draft = await readCsvDraft([
    'Group,Checklist,Type,Text,Response',
    'Engine,Fire,Title Bar,On ground,',
    ',,Challenge,Evacuate,',
    ',,Space,,',
    ',Stall,Caution,Be gentle,',
  ]);

  expect((await convertDraft(draft)).documents).toMatchObject([
    { category: 'Engine', title: 'Fire', blocks: [{ type: 'text' }, { type: 'action' }] },
    { category: 'Engine', title: 'Stall', blocks: [{ type: 'caution' }] },
  ]);
});

test('does not repeat a category that the list spells out on each row', async () => {
  const draft = await readCsvDraft([
    'Phase,Item,Action,Category',
    'Fire,Fuel,OFF,Emergency',
    'Fire,Agent,PUSH,Emergency',
    'Taxi,Lights,ON,',
  ]);

  expect((await convertDraft(draft)).documents.map(({ tab }) => tab)).toEqual(['EMR', 'CKL']);
});

test("keeps a column as text when only its name is the template's", async () => {
  const lines = await summarizeLines(['Item,Action,Level', 'Brakes,SET,High']);

  expect(lines.at(-1)).toBe('text: Level: High [extraColumn]');
});

test('flags a Condition when no Level column gives its extent', async () => {
  const lines = ['Tab,Title,Type,Text', 'ABN,Fire,Condition,On ground', ',,Step,Evacuate'];

  expect((await summarizeLines(lines))[1]).toBe('heading: On ground [condition]');
});

test('does not take a step for the header row', async () => {
  expect(await summarizeLines(['Beacon,ON', 'Crew,Check', 'Trim,SET'])).toContain('Crew = Check');
});

test('separates the checklists of several aircraft types', async () => {
  const draft = await readCsvDraft([
    'Aircraft,Phase,Item,Action',
    'CX-100,Taxi,Packs,ON',
    'CX-300,Taxi,Packs,AUTO',
  ]);

  expect((await convertDraft(draft)).documents.map(({ category }) => category)).toEqual([
    'CX-100',
    'CX-300',
  ]);
});
