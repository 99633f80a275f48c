import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const IMPORT_PATTERN = /(?:from |import\()'(\.[^']+)'/g;

const getTopName = (storePath) => storePath.split(path.sep)[0];

/** Maps each directory or top-level file of store/ to the others that it imports. */
function readImportGraph() {
  const graph = new Map();
  const filePaths = readdirSync('store', { recursive: true }).filter((name) =>
    name.endsWith('.js'),
  );
  for (const filePath of filePaths) {
    const name = getTopName(filePath);
    const importedNames = [...readFileSync(`store/${filePath}`, 'utf8').matchAll(IMPORT_PATTERN)]
      .map(([, specifier]) => getTopName(path.join(path.dirname(filePath), specifier)))
      .filter((importedName) => importedName !== name && importedName !== '..');
    graph.set(name, new Set([...(graph.get(name) ?? []), ...importedNames]));
  }
  return graph;
}

function findCycle(graph, trail) {
  for (const name of graph.get(trail.at(-1))) {
    const cycle = trail.includes(name) ? [...trail, name] : findCycle(graph, [...trail, name]);
    if (cycle) return cycle;
  }
  return null;
}

test('no directories of store/ import each other, directly or in a cycle', () => {
  const graph = readImportGraph();

  const cycles = [...graph.keys()].map((name) => findCycle(graph, [name])?.join(' > '));

  expect(cycles.filter(Boolean)).toEqual([]);
});
