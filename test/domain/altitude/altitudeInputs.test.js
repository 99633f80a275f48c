import {
  DEFAULT_ALTITUDE_INPUTS,
  isValidAltitudeInput,
} from '../../../domain/altitude/altitudeInputs.js';

test.each([...Object.entries(DEFAULT_ALTITUDE_INPUTS), ['qnhHpa', 870], ['qnhHpa', 1090]])(
  'accepts %s = %p',
  (name, value) => {
    expect(isValidAltitudeInput(name, value)).toBe(true);
  },
);

test.each([
  ['qnhHpa', 869],
  ['qnhHpa', 1091],
  ['qnhHpa', '1013'],
  ['isaDeviationC', 1.5],
  ['isaDeviationC', null],
  ['maxAltitudeFeet', 390],
  ['scale', 'imperial'],
  ['constructor', 1],
])('rejects %s = %p', (name, value) => {
  expect(isValidAltitudeInput(name, value)).toBe(false);
});
