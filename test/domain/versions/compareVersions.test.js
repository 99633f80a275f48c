import * as fc from 'fast-check';
import { assessRecord } from '../../../domain/versions/assessRecord.js';
import { compareVersions } from '../../../domain/versions/compareVersions.js';
import { isVersionOutdated } from '../../../domain/versions/isVersionOutdated.js';

test.each([
  ['2.0', '2.1'],
  ['2.9', '2.10'],
  ['9.4.1.2', '9.4.1.3'],
  ['2024.01.15', '2024.10'],
  ['2613', '2701'],
  ['04.01.2027', '21.01.2027'],
  ['10.0.2026', '10.1.2004'],
  [' V2.0 ', 'Version 2.1'],
  ['2.1.0-beta.2', '2.1.0'],
  ['v3.1 (456)', '3.2'],
  ['3.1 (456)', '3.1 (457)'],
  ['1.4.0+456', '1.4.0+457'],
  ['2026-12-24', '2027-01-21'],
  ['5.2.26', '5.3.25'],
  ['1.90071992547409920', '1.90071992547409921'],
])('%p is outdated by %p', (installedVersion, latestVersion) => {
  expect(isVersionOutdated(installedVersion, latestVersion)).toBe(true);
});

test.each([
  ['2.0', '2.0.0'],
  ['2.10', '2.9'],
  ['beta', '2.0'],
])('%p is not outdated by %p', (installedVersion, latestVersion) => {
  expect(isVersionOutdated(installedVersion, latestVersion)).toBe(false);
});

test.each([
  ['2.0', '2.0.0'],
  ['3.1 (456)', '3.1'],
  ['AIRAC 2701', 'airac 2701'],
])('%p equals %p', (version, otherVersion) => {
  expect(compareVersions(version, otherVersion)).toBe(0);
});

test.each([
  ['A320 v5.2', '5.3'],
  ['2.1-beta', '2.1'],
  ['24.12.2026', '21.01.2027'],
  ['28.01.2027', '25.02.2027'],
  ['12.24.2026', '1.21.2027'],
  ['24.12.26', '21.01.27'],
  ['24.12.26', '21.11.27'],
  ['12.2026', '01.2027'],
  ['3.1', '3.1 (457)'],
  ['1.4.0+a1', '1.4.0+b2'],
  ['', ''],
  ['2.0', null],
])('%p cannot be compared with %p', (version, otherVersion) => {
  expect(compareVersions(version, otherVersion)).toBeNull();
});

test.each([
  ['9.12.26', '5.1.27'],
  ['12.26', '01.27'],
  ['24122026', '21012027'],
])('%p is not called up to date beside %p, since both can be dates', (installed, latest) => {
  expect(assessRecord({ installed, latest }, {}).status).toBe('notComparable');
});

test('isVersionOutdated returns a boolean for any input', () => {
  const input = fc.oneof(fc.anything(), fc.stringMatching(/^v?[\d.]{0,12}( ?\(\d*\)|-\w*)?$/));
  const property = fc.property(input, input, (installedVersion, latestVersion) => {
    expect(typeof isVersionOutdated(installedVersion, latestVersion)).toBe('boolean');
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
