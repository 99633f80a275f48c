import {
  getSchedule,
  isEffective,
  listAvailableListings,
} from '../../../domain/revisions/revisionSchedule.js';

const NOW = Date.parse('2027-01-12T06:00Z');

const createListing = (qrhVersion, effectiveDate, publishedDate) => ({
  aircraftType: 'CX-200',
  qrhVersion,
  effectiveDate,
  publishedAt: Date.parse(publishedDate),
});
const REVISION_3 = createListing('3', '2027-01-04', '2026-12-20');
const REVISION_4 = createListing('4', '2027-02-01', '2027-01-10');
const REVISION_5 = createListing('5', '2027-03-01', '2027-01-09');

test.each([
  [false, -1],
  [true, 0],
])('isEffective is %s at %i ms from 00:00 UTC on effectiveDate', (expected, offsetMs) => {
  expect(isEffective(REVISION_4, Date.parse('2027-02-01T00:00Z') + offsetMs)).toBe(expected);
});

test('keeps the effective revision beside future ones', () => {
  expect(getSchedule([REVISION_5, REVISION_4, REVISION_3], 'CX-200', NOW)).toEqual({
    current: REVISION_3,
    upcoming: [REVISION_4, REVISION_5],
  });
});

test.each([
  ['an earlier date', '2026-12-01'],
  ['the same date', '2027-01-04'],
  ['no date', null],
])('a later publication with %s becomes the current revision', (_description, effectiveDate) => {
  const listing = createListing('2', effectiveDate, '2027-01-11');
  expect(getSchedule([listing, REVISION_3], 'CX-200', NOW).current).toBe(listing);
});

test('a future revision takes effect after a correction that was published later', () => {
  const correction = createListing('3a', null, '2027-01-11');
  const { current } = getSchedule([REVISION_4, correction], 'CX-200', Date.parse('2027-02-01'));
  expect(current).toBe(REVISION_4);
});

test('of two future revisions with one date, only the later publication is upcoming', () => {
  const correction = createListing('4a', '2027-02-01', '2027-01-11');
  expect(getSchedule([correction, REVISION_4], 'CX-200', NOW).upcoming).toEqual([correction]);
});

test('a device whose clock is behind the publication still gets the revision', () => {
  const listing = createListing('3a', null, '2027-01-13');
  expect(getSchedule([listing], 'CX-200', NOW).current).toBe(listing);
});

test('the current and the next revision of each type are available', () => {
  const otherType = { ...REVISION_5, aircraftType: 'CX-400' };
  expect(listAvailableListings([otherType, REVISION_5, REVISION_4, REVISION_3], NOW)).toEqual([
    REVISION_3,
    REVISION_4,
    otherType,
  ]);
});
