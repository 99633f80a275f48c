import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  createUsageError,
  getAircraft,
  InputError,
  parseCommandLine,
  resolvePath,
} from './commandLine.js';
import { readAnyPackage, reportInputError } from './inputFiles.js';
import { launchChromium } from './launchChromium.js';
import { printPdf, writePageFiles } from './print/printPdf.js';
import { PAPERS, renderHandbook } from './print/renderHandbook.js';
import { selectHandbook } from './print/selectHandbook.js';
import { createRevision } from './revisions/createRevision.js';

const USAGE =
  'npm run package:print -- FILE.zip [--msn MSN] [--output-directory PATH] [--previous PREVIOUS.zip] [--paper A4|A5|Letter]';
const OPTIONS = {
  msn: { type: 'string', multiple: true },
  'output-directory': { type: 'string', default: '.' },
  previous: { type: 'string' },
  paper: { type: 'string', default: 'A4' },
};
// The first version that prints the page margins' revision and page number.
const MIN_CHROMIUM_VERSION = 131;

function getFileName({ aircraftType, qrhVersion }, { msn }) {
  const name = `QRH ${aircraftType} ${qrhVersion} MSN ${msn}`;
  return `${name.replace(/[^\p{L}\p{N}.]+/gu, '-')}.pdf`;
}

async function readPrintJob() {
  const { values, positionals } = parseCommandLine({
    usage: USAGE,
    options: OPTIONS,
    fileCount: 1,
  });
  const paper = Object.keys(PAPERS).find(
    (name) => name.toLowerCase() === values.paper.toLowerCase(),
  );
  if (!paper) throw createUsageError(`--paper "${values.paper}" is not supported.`, USAGE);

  const qrhPackage = await readAnyPackage(positionals[0]);
  const msns = values.msn?.flatMap((text) => text.split(','));
  const fleet = msns?.map((msn) => getAircraft(qrhPackage, msn)) ?? qrhPackage.aircraft;
  const previousRevision = values.previous
    ? createRevision(await readAnyPackage(values.previous))
    : null;
  const outputDirectory = resolvePath(values['output-directory']);
  await mkdir(outputDirectory, { recursive: true }).catch((cause) => {
    throw new InputError(`Cannot create --output-directory ${outputDirectory}: ${cause.code}.`, {
      cause,
    });
  });
  return { qrhPackage, previousRevision, fleet, paper, outputDirectory };
}

async function printFleet(
  { qrhPackage, previousRevision, fleet, paper, outputDirectory },
  browser,
  directory,
) {
  if (Number.parseInt(browser.version(), 10) < MIN_CHROMIUM_VERSION) {
    throw new InputError(`Chromium ${browser.version()} is older than ${MIN_CHROMIUM_VERSION}.`);
  }
  const revision = createRevision(qrhPackage);
  const page = await browser.newPage();
  await writePageFiles(directory, qrhPackage.images);

  for (const aircraft of fleet) {
    const handbook = await selectHandbook(revision, previousRevision, aircraft);
    const html = renderHandbook({ ...handbook, revision, previousRevision, aircraft, paper });
    const { bytes, pageCount } = await printPdf(page, directory, html);
    const outputPath = path.join(outputDirectory, getFileName(revision, aircraft));
    await writeFile(outputPath, bytes);
    console.log(`Wrote ${outputPath} (${pageCount} pages)`);
  }
}

try {
  const printJob = await readPrintJob();
  const browser = await launchChromium();
  const directory = await mkdtemp(path.join(tmpdir(), 'crosscheck-print-'));
  await printFleet(printJob, browser, directory).finally(() =>
    Promise.all([browser.close(), rm(directory, { recursive: true })]),
  );
} catch (error) {
  reportInputError(error);
}
