import { groupFluids } from '../../../domain/holdover/groupFluids.js';
import { AEROCLEAR, FAA, LAUNCH } from './fixtures.js';

const getGroups = (options) =>
  groupFluids(FAA, { fluidType: 2, recentFluidIds: [], searchText: '', ...options });
const getNames = (fluids) => fluids.map(({ name }) => name);

test.each([
  ['abcs', ['ABC-S Plus']],
  [' ABC-S plus ', ['ABC-S Plus']],
  ['eg 106', ['UCAR ENDURANCE™ EG106 ADF/AAF']],
  ['launch clariant', ['Safewing MP IV LAUNCH', 'Safewing MP IV LAUNCH PLUS']],
  ['polarguard advance', ['Polar Guard® Advance']],
  ['unlisted', []],
])('searchText "%s" finds %j among all types', (searchText, expectedNames) => {
  expect(getNames(getGroups({ searchText }).otherFluids)).toEqual(expectedNames);
});

test('Type III has no generic choice', () => {
  expect(getNames(getGroups({ fluidType: 3 }).otherFluids)).toEqual(['AeroClear MAX']);
});

test('recentFluids follows the order of recentFluidIds and skips unknown ids', () => {
  const { recentFluids } = getGroups({
    recentFluidIds: [LAUNCH.fluidId, 'withdrawn', AEROCLEAR.fluidId],
  });
  expect(getNames(recentFluids)).toEqual(['Safewing MP IV LAUNCH', 'AeroClear MAX']);
});

test.each(['type iv', 'Type 4', 'TYPEIV', 'type-iv', 'iv'])(
  'searchText "%s" finds the generic table and 32 brands',
  (searchText) => {
    const fluidTypes = getGroups({ searchText }).otherFluids.map(({ fluidType }) => fluidType);
    expect(fluidTypes).toEqual(Array(33).fill(4));
  },
);

test('a searched type combines with a manufacturer', () => {
  expect(getNames(getGroups({ searchText: 'kilfrost type iv' }).otherFluids)).toContain(
    'ABC-S Plus',
  );
});
