import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { isApplicable } from '../domain/qrh/applicability.js';
import { listLinks } from '../domain/qrh/documentContent.js';
import { assertZipSize } from '../domain/qrh/limits.js';
import { PackageError } from '../domain/qrh/PackageError.js';
import { readPackage } from '../domain/qrh/readPackage.js';

const USAGE = 'Usage: npm run package:validate -- FILE.zip [--json]';

class UsageError extends Error {}

function parseArguments() {
  const { values, positionals } = parseArgs({
    options: { json: { type: 'boolean' } },
    strict: false,
  });
  const unknownOption = Object.keys(values).find((name) => name !== 'json');
  if (unknownOption) throw new UsageError(`Unknown option "${unknownOption}".`);
  if (positionals.length !== 1) throw new UsageError('Expected the path of one ZIP file.');
  // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
  return {
    zipPath: path.resolve(process.env.INIT_CWD ?? '', positionals[0]),
    printsJson: values.json,
  };
}

async function readZipFile(zipPath) {
  try {
    assertZipSize((await stat(zipPath)).size);
    return await readFile(zipPath);
  } catch (error) {
    if (error instanceof PackageError) throw error;
    const reasons = { ENOENT: 'the file does not exist', EISDIR: 'it is a directory' };
    throw new UsageError(`Cannot read ${zipPath}: ${reasons[error.code] ?? error.message}.`);
  }
}

function listTabCounts({ documents, customTabs }) {
  return [...new Set(documents.map(({ tab }) => tab))].map((tabId) => {
    const documentCount = documents.filter(({ tab }) => tab === tabId).length;
    const customTab = customTabs.find(({ id }) => id === tabId);
    return `  ${tabId}: ${documentCount}${customTab ? ` (custom tab "${customTab.title}")` : ''}`;
  });
}

function listInapplicableLinks({ documents, aircraft }) {
  const documentsById = new Map(documents.map((document) => [document.id, document]));
  const isIdApplicable = (id, msn) => isApplicable(documentsById.get(id).applicableMsns, msn);

  return documents.flatMap((document) => {
    const sourceMsns = aircraft
      .map(({ msn }) => msn)
      .filter((msn) => isIdApplicable(document.id, msn));
    const lines = listLinks(document).flatMap(({ documentIds }) => {
      const msns = sourceMsns.filter((msn) => !documentIds.some((id) => isIdApplicable(id, msn)));
      return msns.length > 0
        ? `  ${document.id} -> ${documentIds.join(' ')}: MSN ${msns.join(', ')}`
        : [];
    });
    return [...new Set(lines)];
  });
}

function formatSummary(qrhPackage) {
  const inapplicableLinks = listInapplicableLinks(qrhPackage);
  return [
    `Package valid: ${qrhPackage.aircraftType}, QRH ${qrhPackage.qrhVersion}`,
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
  const { zipPath, printsJson } = parseArguments();
  const qrhPackage = await readPackage(await readZipFile(zipPath));
  console.log(printsJson ? formatJson(qrhPackage) : formatSummary(qrhPackage));
} catch (error) {
  if (error instanceof PackageError) console.error(error.message);
  else if (error instanceof UsageError) console.error(`${error.message}\n${USAGE}`);
  else throw error;
  process.exitCode = 1;
}
