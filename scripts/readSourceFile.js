import { describeSourceDefect } from '../app/conversion/sourceDefectTexts.js';
import { SOURCE_FAILURE_TEXTS } from '../app/conversion/sourceFailureTexts.js';
import { describeFailure } from '../components/failureTexts.js';
import { rethrowAsSourceFailure } from '../domain/conversion/limits.js';
import { readSource } from '../domain/conversion/readSource.js';
import { InputError, readInputFile } from './readInputFile.js';

export async function readSourceFile(typedPath) {
  const bytes = await readInputFile(typedPath).catch(rethrowAsSourceFailure);
  return readSource({ name: typedPath, bytes });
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
