import { searchFluids } from '../../../domain/holdover/fluids.js';
import { FAA } from './fixtures.js';

test.each([
  ['abcs', ['ABC-S Plus']],
  [' ABC-S plus ', ['ABC-S Plus']],
  ['eg 106', ['UCAR ENDURANCE™ EG106 ADF/AAF']],
  ['launch clariant', ['Safewing MP IV LAUNCH', 'Safewing MP IV LAUNCH PLUS']],
  ['polarguard advance', ['Polar Guard® Advance']],
  ['unlisted', []],
])('searchText "%s" finds %j', (searchText, expectedNames) => {
  expect(searchFluids(FAA.fluids, searchText).map(({ name }) => name)).toEqual(expectedNames);
});
