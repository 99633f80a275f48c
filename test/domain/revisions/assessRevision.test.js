import { assessRevision, getRevisionOrder } from '../../../domain/revisions/assessRevision.js';

const NOW = Date.parse('2027-01-12T06:00Z');

const createRevision = (qrhVersion, effectiveDate, fields) => ({
  aircraftType: 'CX-200',
  qrhVersion,
  effectiveDate,
  checksum: qrhVersion,
  publisher: { id: 'north' },
  publishedAt: 0,
  ...fields,
});

test.each([
  ['later', ['3', '2027-01-04'], ['2', '2026-12-01']],
  ['later', ['Rev C', '2027-01-04'], ['Rev B', '2026-12-01']],
  ['later', ['2.10', null], ['2.9', '2026-12-01']],
  ['earlier', ['3', '2026-11-01'], ['2', '2026-12-01']],
  ['earlier', ['1', '2026-12-01'], ['2', '2026-12-01']],
  ['earlier', ['1', null], ['2', null]],
  ['uncertain', ['1', '2027-01-04'], ['2', '2026-12-01']],
  ['uncertain', ['Rev C', null], ['Rev B', '2026-12-01']],
  ['uncertain', ['2', '2026-12-01'], ['2', '2026-12-01']],
])('the order is %s for %j after %j', (expectedOrder, revision, other) => {
  expect(getRevisionOrder(createRevision(...revision), createRevision(...other))).toBe(
    expectedOrder,
  );
});

describe('assessRevision', () => {
  const previous = createRevision('2', '2026-12-01');
  const current = createRevision('3', '2027-01-04');
  const future = createRevision('4', '2027-02-01');
  const imported = { ...current, checksum: 'other', publisher: null };

  test.each([
    ['current', 'a future revision is listed beside it', current, [current, future]],
    ['superseded', 'a later revision is effective', previous, [current, future]],
    [
      'superseded',
      'the server replaced it in no known order',
      createRevision('B', null),
      [current],
    ],
    ['withdrawn', 'an earlier revision applies again', current, [previous]],
    ['withdrawn', 'only a future revision is left', current, [future]],
    ['notPublished', 'an imported file differs from the published one', imported, [current]],
    ['notYetEffective', 'it is installed before its date', future, []],
    ['unknown', 'another airline published it', { ...current, publisher: { id: 'south' } }, []],
    ['unknown', 'an imported type is not published', imported, []],
  ])('returns %s when %s', (expectedStatus, _description, qrhPackage, listings) => {
    expect(assessRevision(qrhPackage, { listings, publisherId: 'north' }, NOW).status).toBe(
      expectedStatus,
    );
  });
});
