import { findTrimTable } from '../checklist/calculateTrim.js';
import { isApplicable, isSameMsn } from '../qrh/applicability.js';

function mapDocumentsById({ documents }, aircraft) {
  return new Map(
    documents
      .filter(({ applicableMsns }) => !aircraft || isApplicable(applicableMsns, aircraft.msn))
      .map((summary) => [summary.id, summary]),
  );
}

function hasDocumentChanged(previousSummary, currentSummary, aircraft) {
  if (previousSummary.contentHash !== currentSummary.contentHash) return true;
  // For one aircraft, a change of applicability is an addition, a removal or no change.
  return (
    !aircraft && previousSummary.applicableMsns.join() !== currentSummary.applicableMsns.join()
  );
}

function serializeTrimData({ trimTables, aircraft: fleet }, aircraft) {
  if (!aircraft) return JSON.stringify(trimTables);
  // A revision can change the variant of an MSN, and with it the table that applies.
  const { variant } = fleet.find(({ msn }) => isSameMsn(msn, aircraft.msn)) ?? aircraft;
  return JSON.stringify(findTrimTable(trimTables, variant)?.rows);
}

/**
 * Compares two catalogs as `aircraft` sees them, or in full when `aircraft` is null.
 * `added`, `changed` and `removed` hold document summaries.
 */
export function compareRevisions(previousCatalog, currentCatalog, aircraft) {
  const previousById = mapDocumentsById(previousCatalog, aircraft);
  const currentById = mapDocumentsById(currentCatalog, aircraft);
  const currentSummaries = [...currentById.values()];

  return {
    added: currentSummaries.filter(({ id }) => !previousById.has(id)),
    changed: currentSummaries.filter(
      (summary) =>
        previousById.has(summary.id) &&
        hasDocumentChanged(previousById.get(summary.id), summary, aircraft),
    ),
    removed: [...previousById.values()].filter(({ id }) => !currentById.has(id)),
    hasTrimChanged:
      serializeTrimData(previousCatalog, aircraft) !== serializeTrimData(currentCatalog, aircraft),
  };
}
