// A derived file holds entries that can be rebuilt from the catalog and the documents. It is stored
// in parts, so that an import never holds the text of a whole handbook in memory.
import { getPackagePath } from './packageDirectories.js';

// Increase a `version` when its entries change, and devices rebuild the file.
export const EMERGENCY_INDEX = { name: 'emergency', version: 2 };
export const SEARCH_ENTRIES = { name: 'search', version: 3 };

const PART_LENGTH = 500_000;

const getPartPath = (packageId, name, partIndex) =>
  getPackagePath(packageId, partIndex === 0 ? `${name}.json` : `${name}-${partIndex}.json`);

export function createDerivedFileWriter(fileStorage, packageId, { name, version }) {
  let partIndex = 0;
  let entryTexts = [];
  let textLength = 0;

  async function writePart({ hasNextPart }) {
    await fileStorage.writeFile(
      getPartPath(packageId, name, partIndex),
      `{"version":${version},"hasNextPart":${hasNextPart},"entries":[${entryTexts.join(',')}]}`,
    );
    partIndex += 1;
    entryTexts = [];
    textLength = 0;
  }

  return {
    async addEntry(entry) {
      if (textLength >= PART_LENGTH) await writePart({ hasNextPart: true });
      entryTexts.push(JSON.stringify(entry));
      textLength += entryTexts.at(-1).length;
    },
    finish: () => writePart({ hasNextPart: false }),
  };
}

/** Resolves to the entries, or to null when the file has another version. */
async function readParts(fileStorage, packageId, { name, version }) {
  const parts = [];
  do {
    const part = JSON.parse(await fileStorage.readText(getPartPath(packageId, name, parts.length)));
    if (part.version !== version || !part.entries) return null;
    parts.push(part);
  } while (parts.at(-1).hasNextPart);
  return parts.flatMap(({ entries }) => entries);
}

async function writeParts(fileStorage, packageId, derivedFile, entries) {
  const writer = createDerivedFileWriter(fileStorage, packageId, derivedFile);
  for (const entry of entries) await writer.addEntry(entry);
  await writer.finish();
}

/** `buildEntries` resolves to `{ entries, isComplete }` for a file that is damaged or outdated. */
export async function readDerivedFile(
  { fileStorage, logger },
  packageId,
  derivedFile,
  buildEntries,
) {
  const logError = (error) => logger.logError('packages/derivedFile', error);
  const storedEntries = await readParts(fileStorage, packageId, derivedFile).catch(logError);
  if (Array.isArray(storedEntries)) return storedEntries;

  const { entries, isComplete } = await buildEntries();
  if (isComplete) await writeParts(fileStorage, packageId, derivedFile, entries).catch(logError);
  return entries;
}
