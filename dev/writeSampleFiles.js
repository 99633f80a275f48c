import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { SAMPLE_FILES } from './sampleFiles.js';
import { buildSampleZip } from './samplePackage/buildSampleZip.js';
import { buildSampleCalendarFile } from './sampleRoster/sampleCalendar.js';
import { buildSampleLogbook } from './sampleRoster/sampleLogbook.js';
import { buildSampleWordFile } from './sampleSources/buildSampleWordFile.js';
import { buildSampleWorkbook } from './sampleSources/buildSampleWorkbook.js';

/** Each function returns, or resolves to, the text or bytes of its file. */
const BUILDERS = {
  'sample-package.zip': buildSampleZip,
  'sample-checklists.docx': buildSampleWordFile,
  'sample-handbook.xlsx': buildSampleWorkbook,
  'sample-roster.ics': buildSampleCalendarFile,
  'sample-logbook.csv': buildSampleLogbook,
};

for (const { name } of SAMPLE_FILES) {
  const outputPath = path.resolve('dev/public', name);
  writeFileSync(outputPath, await BUILDERS[name]());
  console.log(outputPath);
}
