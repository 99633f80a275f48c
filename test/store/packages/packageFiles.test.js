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
  writePackageFiles,
} from '../../../store/packages/packageFiles.js';
import { buildDocumentXml, buildPng, readBuiltPackage } from '../../domain/qrh/fixtures.js';
import { createNodeCrypto } from '../../fakes/crypto.js';
import { createFakeFileStorage } from '../../fakes/fileStorage.js';
import { createFakeLogger } from '../../fakes/logger.js';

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
  const qrhPackage = await readBuiltPackage({ documents, files });
  await writePackageFiles({ fileStorage, crypto: createNodeCrypto() }, packageId, qrhPackage, {
    signal,
  });
  return qrhPackage;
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
    expect(entry).toEqual({
      id: '../stall',
      applicableMsns: ['1234'],
      title: 'ENGINE STALL',
      ecam: '',
      body: 'engine stall schema',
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
  const writeFile = jest
    .spyOn(fileStorage, 'writeFile')
    .mockImplementation(async () => controller.abort());
  await expect(storePackage('first', { signal: controller.signal })).rejects.toMatchObject({
    name: 'AbortError',
  });
  expect(writeFile).toHaveBeenCalledTimes(1);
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
