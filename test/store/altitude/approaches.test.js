import { EMPTY_APPROACH, isValidColdInput } from '../../../domain/altitude/approach.js';
import {
  deleteApproach,
  setAerodromeElevation,
  setAerodromeTemperature,
  openApproach,
  removeAltitude,
  replaceAltitude,
  saveApproach,
} from '../../../store/altitude/approachThunks.js';
import {
  selectApproach,
  selectTemperatureEntry,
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
  dispatch(setAerodromeTemperature(-12));
  dispatch(saveApproach(APPROACH.name));
});
afterEach(() => jest.clearAllTimers());

test('the approach and the temperature reach the paired device', async () => {
  await waitForDelivery();

  expect(selectApproach(firstOfficer.getState())).toMatchObject(APPROACH);
  expect(selectTemperatureEntry(firstOfficer.getState()).value.temperatureC).toBe(-12);
});

test('an approach is saved without its temperature', () => {
  expect(selectSavedApproaches(getState())).toEqual([APPROACH]);
});

test.each([
  [1907, -12],
  [600, undefined],
])('opening an approach at %d ft leaves the temperature %s', (elevationFeet, expectedC) => {
  dispatch(openApproach({ ...APPROACH, elevationFeet }));

  expect(selectTemperatureEntry(getState())?.value.temperatureC).toBe(expectedC);
});

test('another elevation has no temperature', () => {
  dispatch(setAerodromeElevation(600));

  expect(selectTemperatureEntry(getState())).toBeNull();
});

test('a temperature that is entered before the first elevation stays', () => {
  dispatch(openApproach(EMPTY_APPROACH));
  dispatch(setAerodromeTemperature(-20));

  dispatch(setAerodromeElevation(600));

  expect(selectTemperatureEntry(getState()).value.temperatureC).toBe(-20);
});

test('a sync never gives an approach the temperature of another aerodrome', async () => {
  await waitForDelivery();
  firstOfficer.dispatch(openApproach({ ...APPROACH, elevationFeet: 600 }));
  jest.setSystemTime(Date.now() + 10);
  dispatch(setAerodromeTemperature(-2));

  await waitForDelivery();

  expect(selectApproach(getState()).elevationFeet).toBe(600);
  expect(selectTemperatureEntry(getState())).toBeNull();
});

test('altitudes are ordered from the highest', () => {
  dispatch(replaceAltitude(null, { name: '', feet: 5000 }));

  expect(selectApproach(getState()).altitudes.map(({ feet }) => feet)).toEqual([5000, 3300]);
});

test.each([
  ['a removed altitude', removeAltitude(MINIMUMS)],
  ['a new approach', openApproach(EMPTY_APPROACH)],
])('the undo of %s restores the altitudes', (_name, action) => {
  dispatch(setAerodromeElevation(1900));
  dispatch(action);

  pressUndo();

  expect(selectApproach(getState()).altitudes).toEqual([MINIMUMS]);
});

test.each([
  ['deleted', deleteApproach(APPROACH)],
  ['overwritten', saveApproach('SAMPLE 26')],
])('the undo restores a saved approach that was %s', (_name, action) => {
  dispatch(setAerodromeElevation(600));
  dispatch(action);

  pressUndo();

  expect(selectSavedApproaches(getState())).toEqual([APPROACH]);
});

test.each([
  ['temperature', { temperatureC: '-12', elevationFeet: 0 }],
  ['temperature', { temperatureC: -71, elevationFeet: 0 }],
  ['temperature', { temperatureC: null, elevationFeet: 0 }],
  ['temperature', { temperatureC: -12 }],
  ['approach', null],
  ['approach', {}],
  ['approach', { ...EMPTY_APPROACH, elevationFeet: undefined }],
  ['approach', { ...EMPTY_APPROACH, altitudes: [{ name: '' }] }],
  ['constructor', 1],
])('a received %s of %j is invalid', (name, value) => {
  expect(isValidColdInput(name, value)).toBe(false);
});
