import { parseArgs } from 'node:util';
import { isSameMsn } from '../domain/qrh/applicability.js';
import { formatCount } from '../domain/text/formatNumber.js';
import { InputError } from './readInputFile.js';

export const createUsageError = (message, usage, cause) =>
  new InputError(`${message}\nUsage: ${usage}`, { cause });

/** Returns the result of parseArgs for a command that takes `fileCount` paths. */
export function parseCommandLine({ usage, options, fileCount }) {
  if (process.argv.includes('--help')) {
    console.log(`Usage: ${usage}`);
    process.exit();
  }
  try {
    const { values, positionals } = parseArgs({ options, allowPositionals: true });
    if (positionals.length === fileCount) return { values, positionals };
  } catch (error) {
    throw createUsageError(error.message, usage, error);
  }
  throw createUsageError(`Expected ${formatCount(fileCount, 'file')}.`, usage);
}

/** Returns the aircraft of `qrhPackage` that the option --msn names. */
export function findAircraft({ aircraft: fleet, qrhVersion }, typedMsn) {
  const aircraft = fleet.find(({ msn }) => isSameMsn(msn, typedMsn));
  if (aircraft) return aircraft;
  const msns = fleet.map(({ msn }) => msn).join(', ');
  throw new InputError(`--msn "${typedMsn}" is not in QRH ${qrhVersion}, which has ${msns}.`);
}
