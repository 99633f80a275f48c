// A revision is `{ operator, customTabs, catalog, readDocument }`. `readDocument(summary)` resolves
// to the document with its `imageHashes`, or to null when only its summary is known.
import { findTrimTable, getTrimDirection } from '../checklist/calculateTrim.js';
import { indexById } from '../lists.js';
import {
  filterDocumentByMsn,
  findAircraft,
  isApplicable,
  isSameMsn,
  normalizeMsn,
} from '../qrh/applicability.js';
import { createTimeSlicer } from '../timeSlicer.js';
import { compareLines, matchInOrder } from './compareLines.js';
import { listDocumentLines } from './documentLines.js';

/** "1.0° UP". Unlike the calculator's result, a value of the table is not rounded. */
export function formatTrimValue(thsDeg) {
  const magnitude = Number.isInteger(thsDeg) ? Math.abs(thsDeg).toFixed(1) : Math.abs(thsDeg);
  return `${magnitude}° ${getTrimDirection(thsDeg)}`.trim();
}

const createLine = (kind, cells, attributes = {}, context = null) => ({
  kind,
  cells,
  attributes,
  context,
});

/** For lines that their first cell identifies, and whose order means nothing. */
function compareEntries(previousLines, currentLines) {
  const [previousByKey, currentByKey] = [previousLines, currentLines].map(
    (lines) =>
      new Map(lines.map((line) => [`${line.kind} ${line.context} ${line.cells[0]}`, [line]])),
  );
  return [...new Set([...currentByKey.keys(), ...previousByKey.keys()])].flatMap((key) =>
    compareLines(previousByKey.get(key) ?? [], currentByKey.get(key) ?? []),
  );
}

const listManifestLines = ({ operator, customTabs }) => [
  ...(operator ? [createLine('operator', [operator])] : []),
  ...customTabs.map(({ id, title }) => createLine('tab', [id, title])),
];

const listFleetLines = ({ catalog }, msn) =>
  catalog.aircraft
    .filter((aircraft) => !msn || isSameMsn(aircraft.msn, msn))
    .map((aircraft) =>
      createLine('aircraft', [`MSN ${normalizeMsn(aircraft.msn)}`], {
        registration: aircraft.registration ?? undefined,
        variant: aircraft.variant ?? undefined,
      }),
    );

function listTrimLines({ catalog: { trimTables } }, aircraft) {
  const tables = aircraft ? [findTrimTable(trimTables, aircraft.variant)] : trimTables;
  return tables
    .filter(Boolean)
    .flatMap(({ variant, rows }) =>
      rows.map(({ cgPercent, thsDeg }) =>
        createLine(
          'trimRow',
          [`CG ${cgPercent} %`, formatTrimValue(thsDeg)],
          {},
          aircraft ? null : variant,
        ),
      ),
    );
}

/** Only the order within a tab shows. */
function findMovedIds(previousSummaries, currentSummaries) {
  const movedIds = [...new Set(currentSummaries.map(({ tab }) => tab))].flatMap((tab) => {
    const [previousIds, currentIds] = [previousSummaries, currentSummaries].map((summaries) =>
      summaries.filter((summary) => summary.tab === tab).map(({ id }) => id),
    );
    const matches = matchInOrder(previousIds, currentIds);
    const previousIdSet = new Set(previousIds);
    return currentIds.filter((id, index) => previousIdSet.has(id) && !matches.has(index));
  });
  return new Set(movedIds);
}

async function readLines(revision, summary, msn) {
  const document = await revision.readDocument(summary);
  if (!document) return null;
  return listDocumentLines(msn ? filterDocumentByMsn(document, msn) : document, {
    includesMsns: !msn,
  });
}

/**
 * Compares two summaries, of which `previousSummary` may be absent. For one `msn`, a change of
 * applicability is an addition, a removal or no change, so it does not count here.
 */
export const isSameDocument = (previousSummary, summary, msn) =>
  previousSummary?.contentHash === summary.contentHash &&
  (Boolean(msn) || previousSummary.applicableMsns.join() === summary.applicableMsns.join());

async function compareDocuments(previous, current, msn) {
  const [previousSummaries, currentSummaries] = [previous, current].map(({ catalog }) =>
    catalog.documents.filter(({ applicableMsns }) => !msn || isApplicable(applicableMsns, msn)),
  );
  const previousById = indexById(previousSummaries);
  const movedIds = findMovedIds(previousSummaries, currentSummaries);
  const timeSlicer = createTimeSlicer();

  async function listChanges(previousSummary, summary) {
    if (isSameDocument(previousSummary, summary, msn)) return [];
    const previousLines = previousSummary ? await readLines(previous, previousSummary, msn) : [];
    const currentLines = await readLines(current, summary, msn);
    return previousLines && currentLines && compareLines(previousLines, currentLines);
  }

  const documents = [];
  for (const summary of currentSummaries) {
    const previousSummary = previousById.get(summary.id);
    const changes = await listChanges(previousSummary, summary);
    const entry = { summary, changes, isMoved: movedIds.has(summary.id) };
    if (!previousSummary) documents.push({ ...entry, type: 'added' });
    else if (changes?.length !== 0) documents.push({ ...entry, type: 'changed' });
    else if (entry.isMoved) documents.push({ ...entry, type: 'moved' });
    previousById.delete(summary.id);
    await timeSlicer.yieldIfDue();
  }
  for (const summary of previousById.values()) {
    documents.push({ summary, changes: [], isMoved: false, type: 'removed' });
  }
  return documents;
}

/**
 * Compares two revisions as the aircraft `msn` sees them, or in full when `msn` is null. Resolves to
 * `{ manifest, fleet, trim, documents }`. The first three are results of compareLines. Each document
 * is `{ type, summary, isMoved, changes }`, where `changes` is null when a version is not stored.
 */
export async function compareRevisions(previous, current, msn = null) {
  const compareParts = (listLines) => compareEntries(listLines(previous), listLines(current));

  return {
    // A revision that was replaced under storage format 1 has only its catalog.
    manifest: previous.customTabs ? compareParts(listManifestLines) : [],
    fleet: compareParts((revision) => listFleetLines(revision, msn)),
    // A revision can change the variant of an MSN, and with it the table that applies.
    trim: compareParts((revision) =>
      listTrimLines(
        revision,
        msn && findAircraft([...revision.catalog.aircraft, ...current.catalog.aircraft], msn),
      ),
    ),
    documents: await compareDocuments(previous, current, msn),
  };
}
