import path from 'node:path';
import { parseArgs } from 'node:util';
import { findAircraft } from '../domain/qrh/applicability.js';
import { formatCount } from '../domain/text/formatNumber.js';

/** A fault in a command's arguments or input file. `message` is printed without a stack trace. */
export class InputError extends Error {}

// npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
export const resolvePath = (typedPath) => path.resolve(process.env.INIT_CWD ?? '', typedPath);

export const createUsageError = (message, usage, cause) =>
  new InputError(`${message}\nUsage: ${usage}`, { cause });

/** Returns the result of parseArgs for a command that takes `fileCount` paths. */
export function parseCommandLine({ usage, options, fileCount = 0 }) {
  if (process.argv.includes('--help')) {
    console.log(`Usage: ${usage}`);
    process.exit();
  }
  try {
    const { values, positionals } = parseArgs({ options, allowPositionals: fileCount > 0 });
    if (positionals.length === fileCount) return { values, positionals };
  } catch (error) {
    throw createUsageError(error.message, usage, error);
  }
  throw createUsageError(`Expected ${formatCount(fileCount, 'file')}.`, usage);
}

/** Returns the aircraft of `qrhPackage` that the option --msn names. */
export function getAircraft({ aircraft: fleet, qrhVersion }, typedMsn) {
  const aircraft = findAircraft(fleet, typedMsn);
  if (aircraft) return aircraft;
  const msns = fleet.map(({ msn }) => msn).join(', ');
  throw new InputError(`--msn "${typedMsn}" is not in QRH ${qrhVersion}, which has ${msns}.`);
}
