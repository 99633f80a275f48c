import { findAircraft, parseCommandLine } from './commandLine.js';
import { readAnyPackage } from './readAnyPackage.js';
import { reportInputError } from './readSourceFile.js';
import { formatComparison } from './revisions/formatComparison.js';

try {
  const { values, positionals } = parseCommandLine({
    usage: 'npm run package:compare -- PREVIOUS.zip NEW.zip [--msn MSN]',
    options: { msn: { type: 'string' } },
    fileCount: 2,
  });
  const previousPackage = await readAnyPackage(positionals[0]);
  const qrhPackage = await readAnyPackage(positionals[1]);
  const msn = values.msn === undefined ? null : findAircraft(qrhPackage, values.msn).msn;
  console.log(await formatComparison(previousPackage, qrhPackage, msn));
} catch (error) {
  reportInputError(error);
}
