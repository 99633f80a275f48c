import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { SAMPLE_FILES } from './sampleFiles.js';
import { buildSampleZip } from './samplePackage/buildSampleZip.js';

/** Each function returns, or resolves to, the text or bytes of its file. */
const BUILDERS = {
  'sample-package.zip': buildSampleZip,
};

for (const { name } of SAMPLE_FILES) {
  const outputPath = path.resolve('dev/public', name);
  writeFileSync(outputPath, await BUILDERS[name]());
  console.log(outputPath);
}
