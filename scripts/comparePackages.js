import { getAircraft, parseCommandLine } from './commandLine.js';
import { readAnyPackage, reportInputError } from './inputFiles.js';
import { formatComparison } from './revisions/formatComparison.js';

try {
  const { values, positionals } = parseCommandLine({
    usage: 'npm run package:compare -- PREVIOUS.zip NEW.zip [--msn MSN]',
    options: { msn: { type: 'string' } },
    fileCount: 2,
  });
  const previousPackage = await readAnyPackage(positionals[0]);
  const qrhPackage = await readAnyPackage(positionals[1]);
  const msn = values.msn === undefined ? null : getAircraft(qrhPackage, values.msn).msn;
  console.log(await formatComparison(previousPackage, qrhPackage, msn));
} catch (error) {
  reportInputError(error);
}
