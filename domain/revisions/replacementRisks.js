import { findAircraft } from '../qrh/applicability.js';
import { getRevisionOrder } from './assessRevision.js';

const ORDER_RISK_CODES = { earlier: 'earlierRevision', uncertain: 'uncertainOrder' };

const normalizeName = (name) => name?.replace(/[\s.,-]/g, '').toLowerCase();

/** A manifest need not name its operator. The airline whose server published it then stands in. */
function findOperatorRisk(candidate, installed) {
  const [name, installedName] = [candidate, installed].map(
    ({ operator, publisher }) => operator ?? publisher?.name ?? null,
  );
  const hasPublishers = Boolean(candidate.publisher && installed.publisher);
  const operatorCount = [candidate.operator, installed.operator].filter(Boolean).length;
  const isChanged =
    hasPublishers && operatorCount < 2
      ? candidate.publisher.id !== installed.publisher.id
      : operatorCount > 0 && normalizeName(name) !== normalizeName(installedName);
  return isChanged && { code: 'changesOperator', operator: name, installedOperator: installedName };
}

function findAircraftRisk(fleet, { msn, registration: installedRegistration }) {
  const aircraft = findAircraft(fleet, msn);
  if (!aircraft) return { code: 'dropsAircraft', msn };
  const { registration } = aircraft;
  const isChanged =
    Boolean(registration && installedRegistration) &&
    normalizeName(registration) !== normalizeName(installedRegistration);
  return isChanged && { code: 'changesRegistration', msn, registration, installedRegistration };
}

/**
 * Returns `{ code, ...values }` for each reason to doubt that the staged `{ qrhPackage, aircraft }`
 * succeeds `installedPackage`. `selectedAircraft` is null unless that package is in use.
 */
export function listReplacementRisks({ qrhPackage, aircraft }, installedPackage, selectedAircraft) {
  const orderCode = ORDER_RISK_CODES[getRevisionOrder(qrhPackage, installedPackage)];
  return [
    findOperatorRisk(qrhPackage, installedPackage),
    selectedAircraft && findAircraftRisk(aircraft, selectedAircraft),
    orderCode && { code: orderCode, installedVersion: installedPackage.qrhVersion },
  ].filter(Boolean);
}
