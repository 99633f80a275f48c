import { readdirSync, readFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import Parser from 'web-tree-sitter';
import { runExpoTool } from './runExpoTool.js';

const GRAMMARS = { '.swift': 'swift', '.kt': 'kotlin' };
const sourcePaths = readdirSync('modules', { recursive: true }).filter(
  (path) => GRAMMARS[extname(path)],
);

test.each([
  ['apple', ['ble-peripheral', 'rest-alarm', 'store-billing']],
  ['android', ['ble-peripheral', 'rest-alarm']],
])('autolinking for %s finds %p', (platform, expectedNames) => {
  const { modules } = JSON.parse(
    runExpoTool('expo-modules-autolinking', ['resolve', '--platform', platform, '--json']),
  );

  expect(modules.map((module) => module.packageName)).toEqual(
    expect.arrayContaining(expectedNames),
  );
});

// This checks syntax only; types need the native compilers.
test.each(sourcePaths)('%s has no syntax error', async (path) => {
  await Parser.init();
  const grammarPath = `node_modules/tree-sitter-wasms/out/tree-sitter-${GRAMMARS[extname(path)]}.wasm`;
  const parser = new Parser();
  parser.setLanguage(await Parser.Language.load(grammarPath));

  expect(parser.parse(readFileSync(join('modules', path), 'utf8')).rootNode.hasError).toBe(false);
});
