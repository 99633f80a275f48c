import { findLinkTarget, isApplicable, isSameMsn } from '../../../domain/qrh/applicability.js';

test.each([
  [[], '1234', true],
  [['1234'], '01234', true],
  [['1234'], '123', false],
  [['1', '5000-5999'], '5000', true],
  [['5000-5999'], '5999', true],
  [['5000-5999'], '4999', false],
  [['5000-5999'], '6000', false],
  [['5000-5999'], '55', false],
  [['5000-5999'], '5E3', false],
])('isApplicable(%j, %j) is %s', (applicableMsns, msn, expected) => {
  expect(isApplicable(applicableMsns, msn)).toBe(expected);
});

test.each([
  ['0001', '1', true],
  ['000', '0', true],
  ['lj-1', 'LJ-1', true],
  ['10', '1', false],
])('isSameMsn(%j, %j) is %s', (firstMsn, secondMsn, expected) => {
  expect(isSameMsn(firstMsn, secondMsn)).toBe(expected);
});

describe('findLinkTarget', () => {
  const applicableDocuments = [{ id: 'a' }, { id: 'b' }];

  test('returns the first applicable id in the order of the link', () => {
    expect(findLinkTarget(['c', 'b', 'a'], applicableDocuments)).toEqual({ id: 'b' });
  });

  test('returns undefined when no id is applicable', () => {
    expect(findLinkTarget(['c'], applicableDocuments)).toBeUndefined();
  });
});
