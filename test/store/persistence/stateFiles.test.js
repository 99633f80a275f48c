import { number, object } from 'yup';
import { createStateWriter } from '../../../store/persistence/createStateWriter.js';
import { loadState } from '../../../store/persistence/loadState.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';

const counterSchema = object({ count: number().default(0) });
const entitySchema = object({ id: number().required() });
const SLICES = {
  totals: { schema: counterSchema, feature: 'totals', usesPreviousSave: true },
  checks: { schema: counterSchema, feature: 'checks' },
  entries: { entitySchema, feature: 'entries', usesPreviousSave: true },
};
const STATE = {
  totals: { count: 1 },
  checks: { count: 1 },
  entries: { '2026-12': [{ id: 1 }], '2027-01': [{ id: 2 }, { id: 3 }] },
};
const NEXT_STATE = { ...STATE, totals: { count: 2 }, checks: { count: 2 } };

let services;
let files;
let saveState;

const editFile = (path, text, replacement) =>
  files.set(path, files.get(path).replace(text, replacement));

beforeEach(async () => {
  services = createFakeServices();
  files = services.fileStorage.files;
  saveState = createStateWriter(services.fileStorage, SLICES, await loadState(services, SLICES));
  await saveState(STATE);
});

test('a saved state loads unchanged', async () => {
  expect((await loadState(services, SLICES)).state).toEqual(STATE);
});

test('a save writes only the changed partition and its commit', async () => {
  const writeSpy = jest.spyOn(services.fileStorage, 'writeFile');

  await saveState({ ...STATE, entries: { ...STATE.entries, '2027-01': [{ id: 2 }] } });

  expect(writeSpy.mock.calls.map(([path]) => path)).toEqual([
    'state/2-entries.2027-01.json',
    'state/pending.tmp',
  ]);
});

test('a removed partition loads as empty', async () => {
  await saveState({ ...STATE, entries: {} });

  expect(Object.values((await loadState(services, SLICES)).state.entries).flat()).toEqual([]);
});

test('two copies of a part stay on disk', async () => {
  for (const count of [2, 3, 4]) await saveState({ ...STATE, totals: { count } });

  expect([...files.keys()].filter((path) => path.includes('totals'))).toEqual([
    'state/3-totals.json',
    'state/4-totals.json',
  ]);
});

test.each([
  ['is empty', ''],
  ['has no value', '{"version":2}'],
  ['fails its schema', '{"version":2,"value":{"count":null}}'],
  ['has a newer version', '{"version":3,"value":{"count":9}}'],
])('a slice whose file %s falls back alone to its previous save', async (_name, content) => {
  await saveState(NEXT_STATE);
  files.set('state/2-totals.json', content);

  expect(await loadState(services, SLICES)).toMatchObject({
    state: { ...NEXT_STATE, totals: STATE.totals },
    damagedFeatures: ['totals'],
  });
});

test('a damaged slice without usesPreviousSave does not load its previous save', async () => {
  await saveState(NEXT_STATE);
  files.set('state/2-checks.json', '');

  expect((await loadState(services, SLICES)).state).not.toHaveProperty('checks');
});

test('a damaged file outlives later saves', async () => {
  files.set('state/1-totals.json', 'damaged');
  saveState = createStateWriter(services.fileStorage, SLICES, await loadState(services, SLICES));

  for (const count of [2, 3, 4]) await saveState({ ...STATE, totals: { count } });

  expect([...files.values()]).toContain('damaged');
});

test('an invalid entity is reported and costs no other entity of its partition', async () => {
  editFile('state/1-entries.2027-01.json', '{"id":2}', '{}');

  expect(await loadState(services, SLICES)).toMatchObject({
    state: { entries: { '2027-01': [{ id: 3 }] } },
    damagedFeatures: ['entries'],
  });
});

test('stored entities get the default of a field that their schema has gained', async () => {
  const entries = { entitySchema: entitySchema.concat(counterSchema) };

  const { state } = await loadState(services, { entries });

  expect(state.entries['2026-12']).toEqual([{ id: 1, count: 0 }]);
});

test('recovery reads every slice when both commit files are damaged', async () => {
  await saveState(NEXT_STATE);
  files.set('state/1.json', '').set('state/2.json', '');

  expect((await loadState(services, SLICES, { isRecovery: true })).state).toEqual(NEXT_STATE);
});
