import { readPackage } from '../../../domain/qrh/readPackage.js';
import {
  deletePackageDirectory,
  getPackagePath,
} from '../../../store/packages/packageDirectories.js';
import {
  getImagePath,
  readCatalog,
  readDocument,
  readEmergencyIndex,
  readSearchEntries,
} from '../../../store/packages/packageFiles.js';
import { writePackageFiles } from '../../../store/packages/writePackageFiles.js';
import { buildDocumentXml, buildPng } from '../../domain/qrh/fixtures.js';
import { createNodeCrypto } from '../../fakes/crypto.js';
import { createFakeFileStorage } from '../../fakes/fileStorage.js';
import { createFakeLogger } from '../../fakes/logger.js';
import { buildPackageZip } from '../../support/buildPackageZip.js';

const STALL_XML = buildDocumentXml('<image path="a.png" caption="Schéma"/>', {
  id: '../stall',
  msns: '1234',
});
const SMOKE_XML = buildDocumentXml('<image path="b.png"/>', { id: 'smoke', tab: 'EMR' });
const IMAGE_FILES = { 'a.png': buildPng(1, 1), 'b.png': buildPng(2, 2) };

const logger = createFakeLogger();
let fileStorage;

async function storePackage(
  packageId,
  { documents = [STALL_XML, SMOKE_XML], files = IMAGE_FILES, signal } = {},
) {
  const zipBytes = await buildPackageZip({ documents, files });
  await writePackageFiles({ fileStorage, crypto: createNodeCrypto() }, packageId, zipBytes, {
    signal,
  });
  return readPackage(zipBytes);
}

beforeEach(() => {
  fileStorage = createFakeFileStorage();
});

describe('a written package', () => {
  let qrhPackage;

  beforeEach(async () => {
    qrhPackage = await storePackage('first');
  });

  test('has a catalog of summaries with generated file names', async () => {
    expect(await readCatalog(fileStorage, 'first')).toEqual({
      aircraft: qrhPackage.aircraft,
      trimTables: [],
      imageHashes: { '0.png': expect.any(String), '1.png': expect.any(String) },
      documents: qrhPackage.documents.map(({ blocks, ...metadata }, index) => ({
        ...metadata,
        fileName: `${index}.json`,
        contentHash: expect.stringMatching(/^[\da-f]{64}$/),
      })),
    });
  });

  test('has an emergency index of only the EMR summaries', async () => {
    const { documents } = await readCatalog(fileStorage, 'first');
    expect(await readEmergencyIndex({ fileStorage, logger }, 'first')).toEqual([documents[1]]);
  });

  test('returns a document as it was parsed', async () => {
    expect(await readDocument(fileStorage, 'first', '0.json')).toEqual(qrhPackage.documents[0]);
  });

  test('has the bytes of an image block at getImagePath', () => {
    const { fileName } = qrhPackage.documents[1].blocks[0];
    expect(fileStorage.files.get(getImagePath('first', fileName))).toEqual(IMAGE_FILES['b.png']);
  });

  test('has search entries with applicability and a normalised body', async () => {
    const [entry] = await readSearchEntries({ fileStorage, logger }, 'first');
    expect(entry).toMatchObject({
      id: '../stall',
      applicableMsns: ['1234'],
      title: 'ENGINE STALL',
      ecam: '',
      body: 'engine stall schema general',
    });
  });
});

describe('contentHash', () => {
  async function computeStallHash(options) {
    await storePackage('first', options);
    const { documents } = await readCatalog(fileStorage, 'first');
    return documents.find(({ id }) => id === '../stall').contentHash;
  }

  test('is unchanged when other documents and their images are reordered', async () => {
    expect(await computeStallHash({ documents: [SMOKE_XML, STALL_XML] })).toBe(
      await computeStallHash(),
    );
  });

  test('is unchanged when the document applies to another aircraft too', async () => {
    const documents = [STALL_XML.replace('1234', '1234 5678')];
    expect(await computeStallHash({ documents })).toBe(await computeStallHash());
  });

  test('changes with the text of the document', async () => {
    const documents = [STALL_XML.replace('Schéma', 'Profile')];
    expect(await computeStallHash({ documents })).not.toBe(await computeStallHash());
  });

  test('changes with the bytes of an image of unchanged dimensions', async () => {
    const files = { ...IMAGE_FILES, 'a.png': Uint8Array.of(...IMAGE_FILES['a.png'], 1) };
    expect(await computeStallHash({ files })).not.toBe(await computeStallHash());
  });
});

test('writePackageFiles stops writing once the signal is aborted', async () => {
  const controller = new AbortController();
  const documents = [buildDocumentXml(), SMOKE_XML];
  const writeFile = jest
    .spyOn(fileStorage, 'writeFile')
    .mockImplementation(async () => controller.abort());
  await expect(
    storePackage('first', { documents, signal: controller.signal }),
  ).rejects.toMatchObject({
    name: 'AbortError',
  });
  expect(writeFile).toHaveBeenCalledTimes(1);
});

test('writePackageFiles writes a document before it parses the next', async () => {
  await expect(storePackage('first', { documents: [STALL_XML, '<document'] })).rejects.toThrow();
  expect(fileStorage.files.has(getPackagePath('first', 'documents/0.json'))).toBe(true);
});

describe('search text that fills several files', () => {
  const listSearchIds = async () =>
    (await readSearchEntries({ fileStorage, logger }, 'first')).map(({ id }) => id);

  beforeEach(async () => {
    const body = `<text>${'fuel '.repeat(55_000)}</text>`;
    await storePackage('first', {
      documents: ['a', 'b', 'c'].map((id) => buildDocumentXml(body, { id })),
    });
  });

  test('is read whole without the documents', async () => {
    fileStorage.files.delete(getPackagePath('first', 'catalog.json'));
    expect(await listSearchIds()).toEqual(['a', 'b', 'c']);
  });

  test('is rebuilt when a later file is missing', async () => {
    expect(fileStorage.files.delete(getPackagePath('first', 'search-1.json'))).toBe(true);
    expect(await listSearchIds()).toEqual(['a', 'b', 'c']);
  });
});

describe.each([
  ['search.json', readSearchEntries],
  ['emergency.json', readEmergencyIndex],
])('%s', (fileName, readEntries) => {
  test.each([
    ['is damaged', '{"version":'],
    ['has format 1', '[]'],
    ['has another version', '{"version":0,"entries":[]}'],
  ])('is rebuilt when it %s', async (_name, content) => {
    await storePackage('first');
    const path = getPackagePath('first', fileName);
    const expectedContent = JSON.parse(fileStorage.files.get(path));
    fileStorage.files.set(path, content);

    await readEntries({ fileStorage, logger }, 'first');

    expect(JSON.parse(fileStorage.files.get(path))).toEqual(expectedContent);
  });
});

test('search entries that lack the text of an unreadable document are not stored', async () => {
  await storePackage('first');
  fileStorage.files.delete(getPackagePath('first', 'search.json'));
  fileStorage.files.delete(getPackagePath('first', 'documents/0.json'));

  await readSearchEntries({ fileStorage, logger }, 'first');

  expect(fileStorage.files.has(getPackagePath('first', 'search.json'))).toBe(false);
});

test('deletePackageDirectory rejects a missing packageId', async () => {
  await expect(deletePackageDirectory(fileStorage, undefined)).rejects.toThrow('packageId must be');
});
