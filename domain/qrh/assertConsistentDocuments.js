import { filterDocumentByMsn, isApplicable } from './applicability.js';
import { flattenBlocks } from './documentContent.js';
import { PackageError } from './PackageError.js';
import { assertUnique } from './parsers/assertUnique.js';

function assertKnownLinkTargets(documentFiles) {
  const knownIds = new Set(documentFiles.map(({ document }) => document.id));
  for (const { path, links } of documentFiles) {
    const unknownId = links
      .flatMap(({ documentIds }) => documentIds)
      .find((id) => !knownIds.has(id));
    if (unknownId) throw new PackageError(`${path}: link to the unknown id "${unknownId}"`);
  }
}

function assertOneDocumentPerEmergencyType(documentFiles, aircraft) {
  const emergencyFiles = documentFiles.filter(({ document }) => document.emergencyType !== null);
  for (const { msn } of aircraft) {
    assertUnique(
      emergencyFiles.filter(({ document }) => isApplicable(document.applicableMsns, msn)),
      ({ document }) => document.emergencyType,
      ({ path, document }, earlierFile) =>
        `${earlierFile.path} and ${path} both have emergencyType="${document.emergencyType}" for MSN ${msn}`,
    );
  }
}

const listDeferredBlocks = ({ blocks }) =>
  flattenBlocks(blocks).filter(({ type }) => type === 'deferred');

function assertDeferredChecklists(documentFiles, aircraft) {
  const findChecklist = (id) =>
    documentFiles.find(({ document }) => document.id === id && document.tab === 'CKL')?.document;
  for (const { path, document } of documentFiles) {
    const namedIds = listDeferredBlocks(document).flatMap(({ checklistIds }) => checklistIds);
    if (namedIds.length === 0) continue;
    const unknownId = namedIds.find((id) => !findChecklist(id));
    if (unknownId)
      throw new PackageError(`${path}: "${unknownId}" is not the id of a CKL document`);
    for (const { msn } of aircraft) {
      if (!isApplicable(document.applicableMsns, msn)) continue;
      for (const { checklistIds } of listDeferredBlocks(filterDocumentByMsn(document, msn))) {
        if (!checklistIds.some((id) => isApplicable(findChecklist(id).applicableMsns, msn))) {
          throw new PackageError(`${path}: <deferred> names no checklist that MSN ${msn} has`);
        }
      }
    }
  }
}

/** Checks the rules that span documents. Each of `documentFiles` is `{ path, document, links }`. */
export function assertConsistentDocuments(documentFiles, aircraft) {
  assertUnique(
    documentFiles,
    ({ document }) => document.id,
    ({ path, document }, earlierFile) =>
      `duplicate id "${document.id}" in ${earlierFile.path} and ${path}`,
  );
  assertKnownLinkTargets(documentFiles);
  assertDeferredChecklists(documentFiles, aircraft);
  assertOneDocumentPerEmergencyType(documentFiles, aircraft);
}
