import { listReplacementRisks } from '../../../domain/revisions/replacementRisks.js';

const AIRCRAFT = { msn: '5678', registration: 'X-SAMB' };
const NORTH = { id: 'project/north', name: 'North Air' };
const SOUTH = { id: 'project/south', name: 'South Air' };

const createPackage = (fields) => ({
  effectiveDate: null,
  operator: null,
  publisher: null,
  ...fields,
});

const listRiskCodes = ({ installed, candidate, aircraft = [AIRCRAFT] }) =>
  listReplacementRisks(
    { qrhPackage: createPackage({ qrhVersion: '3', ...candidate }), aircraft },
    createPackage({ qrhVersion: '2', ...installed }),
    AIRCRAFT,
  ).map(({ code }) => code);

test.each([
  ['dropsAircraft', { aircraft: [{ msn: '1234' }] }],
  ['changesRegistration', { aircraft: [{ msn: '5678', registration: 'X-OTHR' }] }],
  ['earlierRevision', { candidate: { qrhVersion: '1' } }],
  ['uncertainOrder', { candidate: { qrhVersion: 'Winter' } }],
  [
    'changesOperator',
    { installed: { operator: 'North Air' }, candidate: { operator: 'South Air' } },
  ],
  ['changesOperator', { installed: { operator: 'North Air' } }],
  ['changesOperator', { candidate: { operator: 'South Air' } }],
  ['changesOperator', { installed: { publisher: NORTH }, candidate: { publisher: SOUTH } }],
])('reports %s for %j', (expectedCode, options) => {
  expect(listRiskCodes(options)).toEqual([expectedCode]);
});

test.each([
  {},
  { aircraft: [{ msn: '05678', registration: 'xsamb' }] },
  { installed: { operator: 'North Air' }, candidate: { operator: 'NORTH AIR' } },
  { installed: { operator: 'North Air' }, candidate: { publisher: NORTH } },
  { installed: { publisher: NORTH }, candidate: { publisher: NORTH, operator: 'North Air Ltd' } },
])('reports nothing for %j', (options) => {
  expect(listRiskCodes(options)).toEqual([]);
});
