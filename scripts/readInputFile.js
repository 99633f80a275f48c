import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { formatInvalidPackage } from '../app/packages/defectMessages.js';
import { assertZipSize } from '../domain/qrh/limits.js';
import { readPackage } from '../domain/qrh/readPackage.js';

const READ_FAILURE_REASONS = { ENOENT: 'the file does not exist', EISDIR: 'it is a directory' };

/** A fault in a command's arguments or input file. `message` is printed without a stack trace. */
export class InputError extends Error {}

// npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
export const resolvePath = (typedPath) => path.resolve(process.env.INIT_CWD ?? '', typedPath);

/** Resolves to the bytes of a file named on the command line, within the size limit of a package. */
export async function readInputFile(typedPath) {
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
