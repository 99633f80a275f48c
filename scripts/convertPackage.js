import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describeFlags } from '../app/conversion/flagTexts.js';
import { formatLocation } from '../app/conversion/sourceDefectTexts.js';
import { nameAircraft, splitList } from '../domain/conversion/createDraft.js';
import { getFileExtension } from '../domain/conversion/fileFormats.js';
import { assertNoDefects, writePackage } from '../domain/conversion/package/writePackage.js';
import { getDocumentTab, getFullText, listKeptDocuments } from '../domain/conversion/rows.js';
import { writeWorkbook } from '../domain/conversion/workbook/writeWorkbook.js';
import { formatCount } from '../domain/text/formatNumber.js';
import { createUsageError, InputError, parseCommandLine, resolvePath } from './commandLine.js';
import { readSourceFile, reportInputError } from './inputFiles.js';
import { createMappedDraft } from './mapColumns.js';

const USAGE = `npm run package:convert -- FILE --aircraft-type TYPE --qrh-version VERSION --msn MSN --output OUT.zip
  FILE       A .docx, .xlsx, .csv, Garmin .ace or efis-editor .json file
  --msn      Repeat it, or separate several with commas
  --output   OUT.zip for a package, or OUT.xlsx for the rows to edit
  --columns  [RANGE=]NAME,NAME,... names the columns that the file does not`;

const OPTIONS = {
  'aircraft-type': { type: 'string' },
  'qrh-version': { type: 'string' },
  msn: { type: 'string', multiple: true, default: [] },
  columns: { type: 'string', multiple: true },
  output: { type: 'string', default: '' },
};

/** A workbook's Handbook and Fleet sheets make the options unnecessary. */
function assertAircraftNamed({ handbook, fleet }) {
  const missingOptions = [
    !handbook.aircraftType && '--aircraft-type',
    !handbook.qrhVersion && '--qrh-version',
    fleet.length === 0 && '--msn',
  ].filter(Boolean);
  if (missingOptions.length > 0) {
    throw createUsageError(`Missing ${missingOptions.join(', ')}.`, USAGE);
  }
}

const WRITERS = {
  zip(draft) {
    assertAircraftNamed(draft);
    return writePackage(draft);
  },
  xlsx(draft) {
    assertNoDefects(draft.defects);
    return writeWorkbook(draft, describeFlags);
  },
};

async function writeOutputFile(outputPath, bytes) {
  try {
    await mkdir(path.dirname(outputPath), { recursive: true });
    await writeFile(outputPath, bytes);
  } catch (cause) {
    throw new InputError(`Cannot write ${outputPath}: ${cause.message}.`, { cause });
  }
}

function formatReport({ rows }, outputPath) {
  const documents = listKeptDocuments(rows);
  const flaggedRows = rows.filter(({ flags }) => flags.length > 0);
  const formatDocument = (document) => {
    const stepCount = document.rows.filter(({ type }) => type === 'step').length;
    const counts = `${formatCount(document.rows.length, 'line')}, ${formatCount(stepCount, 'step')}`;
    return `  ${getDocumentTab(document)}  ${getFullText(document.titleRow)} (${counts})`;
  };
  const formatFlaggedRow = (row) => [
    `  ${formatLocation(row.location)}: ${describeFlags(row)}`,
    ...(row.source ? row.source.split('\n').map((line) => `    ${line}`) : []),
  ];
  return [
    `Documents: ${documents.length}`,
    ...documents.map(formatDocument),
    `Flagged lines: ${flaggedRows.length}`,
    ...flaggedRows.flatMap(formatFlaggedRow),
    `Wrote ${outputPath}. Read it against its source before anyone flies with it.`,
  ].join('\n');
}

async function convertFile() {
  const { values, positionals } = parseCommandLine({
    usage: USAGE,
    options: OPTIONS,
    fileCount: 1,
  });
  const extension = getFileExtension(values.output);
  if (!Object.hasOwn(WRITERS, extension)) {
    throw createUsageError('--output must name a .zip or .xlsx file.', USAGE);
  }
  const outputPath = resolvePath(values.output);
  if (outputPath === resolvePath(positionals[0])) {
    throw createUsageError('--output must not overwrite FILE.', USAGE);
  }

  const source = await readSourceFile(positionals[0]);
  const draft = nameAircraft(await createMappedDraft(source, values.columns), {
    aircraftType: values['aircraft-type'],
    qrhVersion: values['qrh-version'],
    aircraft: values.msn.flatMap(splitList).map((msn) => ({ msn })),
  });
  await writeOutputFile(outputPath, await WRITERS[extension](draft));
  console.log(formatReport(draft, outputPath));
}

await convertFile().catch(reportInputError);
