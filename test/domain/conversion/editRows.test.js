import {
  editLine,
  editTitles,
  listEditedRows,
  listScopeEnds,
  listStepChoices,
  markEditedRows,
  prepareRows,
  resolveFlag,
} from '../../../domain/conversion/editRows.js';
import { formatHeading } from '../../support/buildWordFile.js';
import { convertDraft, readCsvDraft, readWordDraft, summarizeRows } from './fixtures.js';

const CONDITION_LINES = ['If hot:', 'Pump...ON', 'If wet:', 'Valve...OPEN', 'Light...OFF'];

async function startReview(lines) {
  const draft = await readWordDraft([formatHeading('Fire'), ...lines]);
  const rows = prepareRows(draft.rows);
  return {
    rows,
    getId: (text) => rows.find((row) => row.text === text).id,
    listDocuments: async (editedRows) =>
      (await convertDraft({ ...draft, rows: editedRows })).documents,
  };
}

test('settles one kind of flag on every line and leaves the others', async () => {
  const { rows } = await startReview(['Pump: ON', 'A - B - C', 'Valve\tOPEN']);

  const resolvedRows = resolveFlag(rows, { code: 'possibleStep', resolution: 'step' });

  expect(summarizeRows({ rows: resolvedRows }).slice(1)).toEqual([
    'Pump = ON',
    'text: A - B - C [severalDashes]',
    'Valve = OPEN',
  ]);
});

test('offers a split at each dash', async () => {
  const { rows } = await startReview(['A - B - C']);

  expect(listStepChoices(rows[1])).toMatchObject([
    { text: 'A', response: 'B - C' },
    { text: 'A - B', response: 'C' },
  ]);
});

test('a condition holds the lines up to the chosen one', async () => {
  const { rows, getId, listDocuments } = await startReview(CONDITION_LINES);

  const [{ blocks }] = await listDocuments(
    editLine(rows, getId('If hot:'), { type: 'condition', lastRowId: getId('Pump') }),
  );

  expect(blocks).toMatchObject([{ text: 'If hot:', blocks: [{ type: 'action' }] }, {}, {}, {}]);
});

test('an inner condition cannot end after the outer one', async () => {
  const { rows, getId } = await startReview(CONDITION_LINES);

  const editedRows = editLine(rows, getId('If hot:'), {
    type: 'condition',
    lastRowId: getId('Valve'),
  });

  expect(listScopeEnds(editedRows, getId('If wet:')).rows).toMatchObject([{ text: 'Valve' }]);
});

test('the lines of a condition that is left out do not join the one above', async () => {
  const { rows, getId, listDocuments } = await startReview(CONDITION_LINES);
  const edits = [
    ['If hot:', { type: 'condition', lastRowId: getId('Pump') }],
    ['If wet:', { type: 'condition', lastRowId: getId('Valve') }],
    ['If wet:', { isOmitted: true }],
  ];

  const [{ blocks }] = await listDocuments(
    edits.reduce((edited, [text, changes]) => editLine(edited, getId(text), changes), rows),
  );

  expect(blocks[0].blocks).toHaveLength(1);
});

test('a new title on the first line replaces the title above it', async () => {
  const { rows, getId, listDocuments } = await startReview(['In the cabin.', 'Vents...CLOSE']);

  const documents = await listDocuments(editLine(rows, getId('In the cabin.'), { type: 'title' }));

  expect(documents).toMatchObject([{ title: 'In the cabin.' }]);
});

test('refusing the first title leaves its lines a title to rename', async () => {
  const rows = prepareRows((await readCsvDraft(['Taxi', 'Brakes,CHECK'])).rows);

  const resolvedRows = resolveFlag(rows, { code: 'uncertainTitle', resolution: 'heading' });

  expect(summarizeRows({ rows: resolvedRows })).toEqual([
    'title: Checklist [missingTitle]',
    'heading: Taxi',
    'Brakes = CHECK',
  ]);
});

test('the EVAC button moves to the procedure that gets it', async () => {
  const { rows, getId, listDocuments } = await startReview([
    'Fuel...OFF',
    formatHeading('Exit'),
    'Doors...OPEN',
  ]);
  const changes = { tab: 'EMR', emergencyButton: 'EVAC' };

  const documents = await listDocuments(
    editTitles(editTitles(rows, [getId('Fire')], changes), [getId('Exit')], changes),
  );

  expect(documents.map(({ emergencyType }) => emergencyType)).toEqual([null, 'evacuation']);
});

test('a correction survives mapping another column', async () => {
  const lines = ['Phase,Item,Action,Panel', 'Taxi,Brakes,,Floor', 'Taxi,Lights,ON,Roof'];
  const editedRows = resolveFlag(prepareRows((await readCsvDraft(lines)).rows), {
    code: 'missingResponse',
    resolution: 'step',
  });

  const { rows } = await readCsvDraft(lines, { 'A:D': ['title', 'text', 'response', 'ignore'] });

  expect(summarizeRows({ rows: prepareRows(rows, editedRows) })).toEqual([
    'title: Taxi',
    'Brakes =',
    'Lights = ON',
  ]);
});

test('restored corrections give a title to lines whose first title became a heading', async () => {
  const { rows } = await readWordDraft(['TAXI', 'Brakes...CHECK']);
  const preparedRows = prepareRows(rows);
  const resolvedRows = resolveFlag(preparedRows, { code: 'uncertainTitle', resolution: 'heading' });

  const restoredRows = prepareRows(
    rows,
    listEditedRows(markEditedRows(resolvedRows, preparedRows)),
  );

  expect(summarizeRows({ rows: restoredRows })).toEqual([
    'title: Checklist [missingTitle]',
    'heading: TAXI',
    'Brakes = CHECK',
  ]);
});
