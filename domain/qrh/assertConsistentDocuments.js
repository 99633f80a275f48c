import { isApplicable } from './applicability.js';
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

/** Checks the rules that span documents. Each of `documentFiles` is `{ path, document, links }`. */
export function assertConsistentDocuments(documentFiles, aircraft) {
  assertUnique(
    documentFiles,
    ({ document }) => document.id,
    ({ path, document }, earlierFile) =>
      `duplicate id "${document.id}" in ${earlierFile.path} and ${path}`,
  );
  assertKnownLinkTargets(documentFiles);
  assertOneDocumentPerEmergencyType(documentFiles, aircraft);
}
