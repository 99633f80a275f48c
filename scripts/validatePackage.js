import { indexById } from '../domain/lists.js';
import { filterDocumentByMsn, isApplicable } from '../domain/qrh/applicability.js';
import { listLinks } from '../domain/qrh/documentContent.js';
import { parseCommandLine } from './commandLine.js';
import { readAnyPackage, reportInputError } from './inputFiles.js';

function listTabCounts({ documents, customTabs }) {
  return [...new Set(documents.map(({ tab }) => tab))].map((tabId) => {
    const documentCount = documents.filter(({ tab }) => tab === tabId).length;
    const customTab = customTabs.find(({ id }) => id === tabId);
    return `  ${tabId}: ${documentCount}${customTab ? ` (custom tab "${customTab.title}")` : ''}`;
  });
}

function listInapplicableLinks({ documents, aircraft }) {
  const documentsById = indexById(documents);
  const isIdApplicable = (id, msn) => isApplicable(documentsById.get(id).applicableMsns, msn);

  return documents.flatMap((document) => {
    const msnsByTarget = new Map();
    for (const { msn } of aircraft.filter((entry) => isIdApplicable(document.id, entry.msn))) {
      for (const { documentIds } of listLinks(filterDocumentByMsn(document, msn))) {
        if (documentIds.some((id) => isIdApplicable(id, msn))) continue;
        const target = documentIds.join(' ');
        msnsByTarget.set(target, (msnsByTarget.get(target) ?? new Set()).add(msn));
      }
    }
    return [...msnsByTarget].map(
      ([target, msns]) => `  ${document.id} -> ${target}: MSN ${[...msns].join(', ')}`,
    );
  });
}

function formatSummary(qrhPackage) {
  const inapplicableLinks = listInapplicableLinks(qrhPackage);
  return [
    `Package valid: ${qrhPackage.aircraftType}, QRH ${qrhPackage.qrhVersion}`,
    ...(qrhPackage.operator ? [`Operator: ${qrhPackage.operator}`] : []),
    `Effective date: ${qrhPackage.effectiveDate ?? 'none'}`,
    `Aircraft: ${qrhPackage.aircraft.length}`,
    `Documents: ${qrhPackage.documents.length}`,
    ...listTabCounts(qrhPackage),
    `Images: ${qrhPackage.images.length}`,
    `Trim tables: ${qrhPackage.trimTables.length}`,
    `Links shown as "not applicable": ${inapplicableLinks.length}`,
    ...inapplicableLinks,
  ].join('\n');
}

function formatJson(qrhPackage) {
  const images = qrhPackage.images.map(({ fileName, bytes }) => ({
    fileName,
    sizeBytes: bytes.length,
  }));
  return JSON.stringify({ ...qrhPackage, images }, null, 2);
}

try {
  const { values, positionals } = parseCommandLine({
    usage: 'npm run package:validate -- FILE.zip|FILE.xlsx [--json]',
    options: { json: { type: 'boolean' } },
    fileCount: 1,
  });
  const qrhPackage = await readAnyPackage(positionals[0]);
  console.log(values.json ? formatJson(qrhPackage) : formatSummary(qrhPackage));
} catch (error) {
  reportInputError(error);
}
