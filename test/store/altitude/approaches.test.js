import { EMPTY_APPROACH, isValidColdInput } from '../../../domain/altitude/approach.js';
import {
  deleteApproach,
  editApproach,
  openApproach,
  removeAltitude,
  replaceAltitude,
  saveApproach,
} from '../../../store/altitude/approachThunks.js';
import {
  selectApproach,
  selectTemperatureEntry,
  setColdInput,
} from '../../../store/altitude/coldCorrectionSlice.js';
import { selectSavedApproaches } from '../../../store/altitude/savedApproachesSlice.js';
import { createPairedDevices, waitForDelivery } from '../../support/peerDevices.js';

const MINIMUMS = { name: 'Minimums', feet: 3300 };
const APPROACH = { name: 'Sample 26', elevationFeet: 1907, altitudes: [MINIMUMS] };

let dispatch;
let getState;
let firstOfficer;

const pressUndo = () => dispatch(getState().notice.undoAction);

beforeEach(async () => {
  jest.useFakeTimers();
  ({
    captain: { dispatch, getState },
    firstOfficer,
  } = await createPairedDevices());
  dispatch(openApproach(APPROACH));
  dispatch(setColdInput('temperatureC', -12));
  dispatch(saveApproach(APPROACH.name));
});
afterEach(() => jest.clearAllTimers());

test('the approach and the temperature reach the paired device', async () => {
  await waitForDelivery();

  expect(selectApproach(firstOfficer.getState())).toMatchObject(APPROACH);
  expect(selectTemperatureEntry(firstOfficer.getState()).value).toBe(-12);
});

test('an approach is saved without its temperature', () => {
  expect(selectSavedApproaches(getState())).toEqual([APPROACH]);
});

test.each([
  [1907, -12],
  [600, undefined],
])('opening an approach at %d ft leaves the temperature %s', (elevationFeet, expectedC) => {
  dispatch(openApproach({ ...APPROACH, elevationFeet }));

  expect(selectTemperatureEntry(getState())?.value).toBe(expectedC);
});

test('altitudes are ordered from the highest', () => {
  dispatch(replaceAltitude(null, { name: '', feet: 5000 }));

  expect(selectApproach(getState()).altitudes.map(({ feet }) => feet)).toEqual([5000, 3300]);
});

test.each([
  ['a removed altitude', removeAltitude(MINIMUMS)],
  ['a new approach', openApproach(EMPTY_APPROACH)],
])('the undo of %s restores the altitudes', (_name, action) => {
  dispatch(editApproach({ elevationFeet: 1900 }));
  dispatch(action);

  pressUndo();

  expect(selectApproach(getState()).altitudes).toEqual([MINIMUMS]);
});

test.each([
  ['deleted', deleteApproach(APPROACH)],
  ['overwritten', saveApproach('SAMPLE 26')],
])('the undo restores a saved approach that was %s', (_name, action) => {
  dispatch(editApproach({ elevationFeet: 600 }));
  dispatch(action);

  pressUndo();

  expect(selectSavedApproaches(getState())).toEqual([APPROACH]);
});

test.each([
  ['temperatureC', '-12'],
  ['temperatureC', -71],
  ['approach', null],
  ['approach', {}],
  ['approach', { ...EMPTY_APPROACH, elevationFeet: undefined }],
  ['approach', { ...EMPTY_APPROACH, altitudes: [{ name: '' }] }],
  ['constructor', 1],
])('a received %s of %j is invalid', (name, value) => {
  expect(isValidColdInput(name, value)).toBe(false);
});
