import { findReadyUpdate, isEffective } from '../../../domain/server/packageUpdates.js';

const MIDNIGHT_AT = Date.parse('2027-01-13T00:00Z');

test.each([
  [false, -1],
  [true, 0],
])('isEffective is %s at %i ms from 00:00 UTC on effectiveDate', (expected, offsetMs) => {
  expect(isEffective({ effectiveDate: '2027-01-13' }, MIDNIGHT_AT + offsetMs)).toBe(expected);
});

describe('findReadyUpdate', () => {
  const otherUpdate = { aircraftType: 'CX-400', effectiveDate: null };
  const activeUpdate = { aircraftType: 'CX-200', effectiveDate: '2027-01-13' };
  const findUpdateAt = (now) => findReadyUpdate([otherUpdate, activeUpdate], 'CX-200', now);

  test('prefers the update of the aircraft type in use', () => {
    expect(findUpdateAt(MIDNIGHT_AT)).toBe(activeUpdate);
  });

  test('returns the update of another type while the preferred one is not effective', () => {
    expect(findUpdateAt(MIDNIGHT_AT - 1)).toBe(otherUpdate);
  });
});
