import { readFile, stat } from 'node:fs/promises';
import { describeSourceDefect } from '../app/conversion/sourceDefectTexts.js';
import { SOURCE_FAILURE_TEXTS } from '../app/conversion/sourceFailureTexts.js';
import { formatInvalidPackage } from '../app/packages/defectMessages.js';
import { describeFailure } from '../components/failureTexts.js';
import { isConvertibleFile } from '../domain/conversion/fileFormats.js';
import { rethrowAsSourceFailure } from '../domain/conversion/limits.js';
import { writePackage } from '../domain/conversion/package/writePackage.js';
import { readSource } from '../domain/conversion/readSource.js';
import { assertZipSize } from '../domain/qrh/limits.js';
import { readPackage } from '../domain/qrh/readPackage.js';
import { InputError, resolvePath } from './commandLine.js';
import { createMappedDraft } from './mapColumns.js';

const READ_FAILURE_REASONS = { ENOENT: 'the file does not exist', EISDIR: 'it is a directory' };

/** Resolves to the bytes of a file named on the command line, within the size limit of a package. */
async function readInputFile(typedPath) {
  const filePath = resolvePath(typedPath);
  function rethrowAsInputError(cause) {
    const reason = READ_FAILURE_REASONS[cause.code] ?? cause.message;
    throw new InputError(`Cannot read ${filePath}: ${reason}.`, { cause });
  }

  assertZipSize((await stat(filePath).catch(rethrowAsInputError)).size);
  return readFile(filePath).catch(rethrowAsInputError);
}

/** Resolves to `{ zipBytes, qrhPackage }`, or rejects with an InputError that lists the defects. */
export async function readPackageFile(typedPath) {
  try {
    const zipBytes = await readInputFile(typedPath);
    return { zipBytes, qrhPackage: await readPackage(zipBytes) };
  } catch (cause) {
    if (cause.code !== 'invalidPackage') throw cause;
    throw new InputError(formatInvalidPackage(cause.failure), { cause });
  }
}

export async function readSourceFile(typedPath) {
  const bytes = await readInputFile(typedPath).catch(rethrowAsSourceFailure);
  return readSource({ name: typedPath, bytes });
}

/** Resolves to the result of readPackage for a ZIP file or a workbook. */
export async function readAnyPackage(typedPath) {
  if (!isConvertibleFile(typedPath)) return (await readPackageFile(typedPath)).qrhPackage;
  return readPackage(await writePackage(await createMappedDraft(await readSourceFile(typedPath))));
}

function formatInvalidSource({ defects, isTruncated }) {
  const lines = defects
    .map(describeSourceDefect)
    .map(({ location, reason }) =>
      ['Package invalid', location, reason].filter(Boolean).join(': '),
    );
  if (isTruncated) lines.push(`Only the first ${defects.length} defects are listed.`);
  return lines.join('\n');
}

/** Prints a fault of the arguments or the file and sets the exit code. Rethrows any other `error`. */
export function reportInputError(error) {
  if (error instanceof InputError) {
    console.error(error.message);
  } else if (error.code === 'invalidSource') {
    console.error(formatInvalidSource(error.failure));
  } else if (error.code in SOURCE_FAILURE_TEXTS) {
    const { title, message } = describeFailure(error.failure, SOURCE_FAILURE_TEXTS);
    console.error(`${title}. ${message}`);
  } else {
    throw error;
  }
  process.exitCode = 1;
}
