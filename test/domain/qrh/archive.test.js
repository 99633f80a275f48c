import { createHash } from 'node:crypto';
import * as fc from 'fast-check';
import JSZip from 'jszip';
import { assertZipSize } from '../../../domain/qrh/limits.js';
import { readPackage } from '../../../domain/qrh/readPackage.js';
import { buildPackageFiles, buildPackageZip, buildZip } from '../../support/buildPackageZip.js';
import { buildDocumentXml, buildPng, readBuiltPackage, expectDefect } from './fixtures.js';

const BYTES_PER_MB = 1024 * 1024;
const FILES = buildPackageFiles({ documents: [buildDocumentXml('<text>215 kt</text>')] });

/** Overwrites the uncompressed size in the central directory, 22 bytes before the entry's name. */
async function buildZipWithDeclaredSize(sizeBytes) {
  const zipBytes = Buffer.from(await buildZip(FILES));
  zipBytes.writeUInt32LE(sizeBytes, zipBytes.lastIndexOf('documents/0.xml') - 22);
  return zipBytes;
}

test('refuses a file that is not a ZIP', async () => {
  await expectDefect(
    readPackage(Buffer.from('%PDF-1.7')),
    'Package invalid: the file is not a ZIP archive',
  );
});

test('refuses a truncated ZIP', async () => {
  const zipBytes = (await buildZip(FILES)).slice(0, -30);
  await expectDefect(readPackage(zipBytes), 'the ZIP file is incomplete or damaged');
});

test('refuses a changed digit by its CRC and names the file', async () => {
  const zipBytes = Buffer.from(await buildZip(FILES, { compression: 'STORE' }));
  zipBytes.write('115 kt', zipBytes.indexOf('215 kt'));
  await expectDefect(readPackage(zipBytes), 'documents/0.xml: the file is damaged');
});

test.each([
  [10, 'documents/0.xml: the file is damaged'],
  [5000, 'documents/0.xml: the file is damaged'],
  [5 * BYTES_PER_MB + 1, 'documents/0.xml: the file is larger than the limit of 5 MB'],
  [200 * BYTES_PER_MB, 'the unpacked content is larger than the limit of 200 MB'],
  [3000 * BYTES_PER_MB, 'the unpacked content is larger than the limit of 200 MB'],
])('refuses a document that declares a size of %i bytes', async (sizeBytes, expectedReason) => {
  await expectDefect(readPackage(await buildZipWithDeclaredSize(sizeBytes)), expectedReason);
});

// The loop that createLoadableView avoids runs to `this.data.length` of JSZip's reader.
test('leaves JSZip no bytes to rewrite', async () => {
  const loadAsync = jest.spyOn(JSZip, 'loadAsync');
  await readPackage(await buildZip(FILES));
  expect(loadAsync.mock.calls[0][0]).toHaveLength(0);
  loadAsync.mockRestore();
});

test('limits the ZIP file to 100 MB', () => {
  expect(() => assertZipSize(100 * BYTES_PER_MB)).not.toThrow();
  expect(() => assertZipSize(100 * BYTES_PER_MB + 1)).toThrow('zipTooLarge');
});

test('refuses more than 5,000 entries', async () => {
  const files = Object.fromEntries(
    Array.from({ length: 5001 }, (_, index) => [`${index}.txt`, '']),
  );
  await expectDefect(readPackage(await buildZip(files)), 'has 5001 entries');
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
  await expectDefect(readPackage(await buildZip(files)), expectedReason);
});

test('returns the exact bytes of an image that inflates in many chunks', async () => {
  const incompressibleBytes = createHash('shake256', { outputLength: 200_000 }).digest();
  const imageBytes = buildPng(1, 1, Buffer.concat([Buffer.alloc(200_000), incompressibleBytes]));
  const { images } = await readBuiltPackage({
    documents: [buildDocumentXml('<image path="a.png"/>')],
    files: { 'a.png': imageBytes },
  });
  expect(Buffer.compare(imageBytes, images[0].bytes)).toBe(0);
});

test('gives the original package or a refusal when any one byte is changed', async () => {
  const zipBytes = await buildPackageZip({ documents: [buildDocumentXml()] });
  const acceptedOutcomes = [await readPackage(zipBytes), 'invalidPackage'];
  await fc.assert(
    fc.asyncProperty(fc.nat(zipBytes.length - 1), fc.nat(255), async (index, byte) => {
      const outcome = await readPackage(zipBytes.with(index, byte)).catch((error) => error.code);
      expect(acceptedOutcomes).toContainEqual(outcome);
    }),
    { seed: 1, numRuns: 300 },
  );
});
