import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runExpoTool } from './runExpoTool.js';

const EXPORT_TIMEOUT_MS = 20 * 60_000;
const outputDirectory = mkdtempSync(join(tmpdir(), 'crosscheck-export-'));

function listProjectSources(platform) {
  const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(join(bundleDirectory, fileName), 'utf8')).sources,
    )
    .filter((source) => !source.includes('node_modules/'));
}

beforeAll(() => {
  runExpoTool('expo', [
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
}, EXPORT_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

test.each(['ios', 'android'])(
  'the %s bundle holds the app and nothing from dev/ or test/',
  (platform) => {
    const sources = listProjectSources(platform);

    expect(sources).toContain('/app/App.js');
    expect(sources.filter((source) => /^\/(dev|test|scripts)\//.test(source))).toEqual([]);
  },
);
