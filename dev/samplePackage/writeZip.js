import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSampleZip } from './buildSampleZip.js';

const OUTPUT_PATH = path.resolve('dev/public/sample-package.zip');

mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, await buildSampleZip());
console.log(OUTPUT_PATH);
