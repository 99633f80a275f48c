import { parseArgs } from 'node:util';
import { indexById } from '../domain/lists.js';
import { filterDocumentByMsn, isApplicable } from '../domain/qrh/applicability.js';
import { listLinks } from '../domain/qrh/documentContent.js';
import { readAnyPackage } from './readAnyPackage.js';
import { InputError } from './readInputFile.js';
import { reportInputError } from './readSourceFile.js';

const USAGE = 'Usage: npm run package:validate -- FILE.zip|FILE.xlsx [--json]';

const createUsageError = (message) => new InputError(`${message}\n${USAGE}`);

function parseArguments() {
  const { values, positionals } = parseArgs({
    options: { json: { type: 'boolean' } },
    strict: false,
  });
  const unknownOption = Object.keys(values).find((name) => name !== 'json');
  if (unknownOption) throw createUsageError(`Unknown option "${unknownOption}".`);
  if (positionals.length !== 1) {
    throw createUsageError('Expected the path of one ZIP file or workbook.');
  }
  return { typedPath: positionals[0], printsJson: values.json };
}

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
  const { typedPath, printsJson } = parseArguments();
  const qrhPackage = await readAnyPackage(typedPath);
  console.log(printsJson ? formatJson(qrhPackage) : formatSummary(qrhPackage));
} catch (error) {
  reportInputError(error);
}
