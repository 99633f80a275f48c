import { createHash } from 'node:crypto';
import * as fc from 'fast-check';
import { assertZipSize } from '../../../domain/qrh/limits.js';
import { PackageError } from '../../../domain/qrh/PackageError.js';
import { readPackage } from '../../../domain/qrh/readPackage.js';
import { buildPackageFiles, buildPackageZip, buildZip } from '../../support/buildPackageZip.js';
import { buildDocumentXml, buildPngHeader, readBuiltPackage } from './fixtures.js';

const BYTES_PER_MB = 1024 * 1024;
const FILES = buildPackageFiles({ documents: [buildDocumentXml('<text>215 kt</text>')] });

/** Overwrites the uncompressed size in the central directory, 22 bytes before the entry's name. */
async function buildZipWithDeclaredSize(sizeBytes) {
  const zipBytes = Buffer.from(await buildZip(FILES));
  zipBytes.writeUInt32LE(sizeBytes, zipBytes.lastIndexOf('documents/0.xml') - 22);
  return zipBytes;
}

test('refuses a file that is not a ZIP', async () => {
  await expect(readPackage(Buffer.from('%PDF-1.7'))).rejects.toThrow(
    'Package invalid: the file is not a ZIP archive',
  );
});

test('refuses a truncated ZIP', async () => {
  const zipBytes = (await buildZip(FILES)).slice(0, -30);
  await expect(readPackage(zipBytes)).rejects.toThrow('the ZIP file is incomplete or damaged');
});

test('refuses a changed digit by its CRC and names the file', async () => {
  const zipBytes = Buffer.from(await buildZip(FILES, { compression: 'STORE' }));
  zipBytes.write('115 kt', zipBytes.indexOf('215 kt'));
  await expect(readPackage(zipBytes)).rejects.toThrow(
    'documents/0.xml is damaged (its CRC check failed)',
  );
});

test.each([
  [10, 'documents/0.xml is damaged (it is larger than the size that the ZIP file declares)'],
  [5000, 'documents/0.xml is damaged'],
  [5 * BYTES_PER_MB + 1, 'documents/0.xml is larger than the limit of 5 MB'],
  [200 * BYTES_PER_MB, 'the unpacked content is larger than the limit of 200 MB'],
  [3000 * BYTES_PER_MB, 'the unpacked content is larger than the limit of 200 MB'],
])('refuses a document that declares a size of %i bytes', async (sizeBytes, expectedReason) => {
  await expect(readPackage(await buildZipWithDeclaredSize(sizeBytes))).rejects.toThrow(
    expectedReason,
  );
});

test('limits the ZIP file to 100 MB', () => {
  expect(() => assertZipSize(100 * BYTES_PER_MB)).not.toThrow();
  expect(() => assertZipSize(100 * BYTES_PER_MB + 1)).toThrow('larger than the limit of 100 MB');
});

test('refuses more than 5,000 entries', async () => {
  const files = Object.fromEntries(
    Array.from({ length: 5001 }, (_, index) => [`${index}.txt`, '']),
  );
  await expect(readPackage(await buildZip(files))).rejects.toThrow('has 5001 entries');
});

test.each([
  [
    'an entry outside the package',
    { ...FILES, '../a.txt': 'a' },
    'the path "../a.txt" is outside the package',
  ],
  [
    'entries that differ only in letter case',
    { ...FILES, 'Documents/0.xml': 'a' },
    'are the same path',
  ],
  ['two packages', { 'a/manifest.xml': 'a', 'b/manifest.xml': 'b' }, 'more than one manifest'],
])('refuses a ZIP with %s', async (_, files, expectedReason) => {
  await expect(readPackage(await buildZip(files))).rejects.toThrow(expectedReason);
});

test('returns the exact bytes of an image that inflates in many chunks', async () => {
  const incompressibleBytes = createHash('shake256', { outputLength: 200_000 }).digest();
  const imageBytes = Buffer.concat([
    buildPngHeader(1, 1),
    Buffer.alloc(200_000),
    incompressibleBytes,
  ]);
  const { images } = await readBuiltPackage({
    documents: [buildDocumentXml('<image path="a.png"/>')],
    files: { 'a.png': imageBytes },
  });
  expect(imageBytes.equals(images[0].bytes)).toBe(true);
});

test('gives the original package or a PackageError when any one byte is changed', async () => {
  const zipBytes = await buildPackageZip({ documents: [buildDocumentXml()] });
  const acceptedOutcomes = [await readPackage(zipBytes), PackageError];
  await fc.assert(
    fc.asyncProperty(fc.nat(zipBytes.length - 1), fc.nat(255), async (index, byte) => {
      const outcome = await readPackage(zipBytes.with(index, byte)).catch(
        (error) => error.constructor,
      );
      expect(acceptedOutcomes).toContainEqual(outcome);
    }),
    { seed: 1, numRuns: 300 },
  );
});
