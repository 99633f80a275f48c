import {
  calculateTrim,
  findTrimTable,
  getTrimDirection,
} from '../../../domain/checklist/calculateTrim.js';

const TABLE = {
  variant: 'A',
  rows: [
    { cgPercent: 25, thsDeg: 1 },
    { cgPercent: 30, thsDeg: 0 },
    { cgPercent: 40, thsDeg: -2 },
  ],
};
const DEFAULT_TABLE = { ...TABLE, variant: null };

test.each([
  [25, 1],
  [27.5, 0.5],
  [28.25, 0.4],
  [30, 0],
  [30.1, 0],
  [31.75, -0.4],
  [40, -2],
  [24.99, null],
  [40.01, null],
  [NaN, null],
])('returns for cgPercent %p the thsDeg %p', (cgPercent, expectedThsDeg) => {
  expect(calculateTrim(TABLE, cgPercent)).toBe(expectedThsDeg);
});

test.each([
  [0.1, 'UP'],
  [0, ''],
  [-0.1, 'DN'],
])('the direction of thsDeg %p is %p', (thsDeg, expectedDirection) => {
  expect(getTrimDirection(thsDeg)).toBe(expectedDirection);
});

test('prefers the table of the variant', () => {
  expect(findTrimTable([DEFAULT_TABLE, TABLE], 'A')).toBe(TABLE);
});

test('falls back to the table without a variant', () => {
  expect(findTrimTable([TABLE, DEFAULT_TABLE], 'B')).toBe(DEFAULT_TABLE);
});

test('never returns the table of another variant', () => {
  expect(findTrimTable([TABLE], 'B')).toBeUndefined();
});
