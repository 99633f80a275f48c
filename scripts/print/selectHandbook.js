import { BUILT_IN_TABS } from '../../constants/tabs.js';
import { findTrimTable } from '../../domain/checklist/calculateTrim.js';
import { indexById } from '../../domain/lists.js';
import { filterDocumentByMsn, isApplicable } from '../../domain/qrh/applicability.js';
import { compareRevisions } from '../../domain/revisions/compareRevisions.js';
import { markRevisedLines } from '../../domain/revisions/markRevisedLines.js';

/**
 * Resolves to `{ tabs, trimTable }`: what `aircraft` sees of `revision`, with an `anchor` for each
 * document of a tab. With `previousRevision`, whatever differs from it has `isRevised`.
 */
export async function selectHandbook(revision, previousRevision, { msn, variant }) {
  const previousById = indexById(previousRevision?.catalog.documents ?? []);
  const documents = revision.catalog.documents
    .filter(({ applicableMsns }) => isApplicable(applicableMsns, msn))
    .map((document) =>
      previousRevision
        ? markRevisedLines(document, previousById.get(document.id), msn)
        : filterDocumentByMsn(document, msn),
    )
    .map((document, index) => ({ ...document, anchor: `document-${index}` }));
  const trimTable = findTrimTable(revision.catalog.trimTables, variant);
  const comparison = previousRevision && (await compareRevisions(previousRevision, revision, msn));

  return {
    tabs: [...BUILT_IN_TABS, ...revision.customTabs]
      .map((tab) => ({
        ...tab,
        documents: documents.filter((document) => document.tab === tab.id),
      }))
      .filter((tab) => tab.documents.length > 0),
    trimTable: trimTable && { ...trimTable, isRevised: comparison?.trim.length > 0 },
  };
}
