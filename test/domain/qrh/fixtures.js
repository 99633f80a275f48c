import { formatInvalidPackage } from '../../../app/packages/defectMessages.js';
import { readPackage } from '../../../domain/qrh/readPackage.js';
import { buildPackageZip, formatAttributes } from '../../support/buildPackageZip.js';

export const buildDocumentXml = (body = '<text>Body</text>', attributes = {}) =>
  `<document ${formatAttributes({ id: 'stall', tab: 'ABN', title: 'ENGINE STALL', ...attributes })}>${body}</document>`;

export const buildManifestXml = (extraChildren = '', attributes = {}) =>
  `<manifest ${formatAttributes({ formatVersion: 1, aircraftType: 'CX-200', qrhVersion: '1', ...attributes })}>
    <aircraft msn="1234"/><file path="documents/0.xml"/>${extraChildren}
  </manifest>`;

export const readBuiltPackage = async (options) => readPackage(await buildPackageZip(options));

export async function readBuiltDocument(body, attributes) {
  const { documents } = await readBuiltPackage({ documents: [buildDocumentXml(body, attributes)] });
  return documents[0];
}

/** Resolves to the failure with which `reading`, a promise of readPackage, rejects. */
export async function getRefusal(reading) {
  await expect(reading).rejects.toMatchObject({ code: 'invalidPackage' });
  return reading.catch((error) => error.failure);
}

/** Asserts that `reading` rejects with exactly one defect, whose message has `expectedText`. */
export async function expectDefect(reading, expectedText) {
  const report = formatInvalidPackage(await getRefusal(reading));
  expect(report.split('\n')).toEqual([expect.stringContaining(expectedText)]);
}

function buildPngChunk(type, data) {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  return chunk;
}

/** Returns the chunks of a PNG file. Their CRCs and `pixelData` are not valid. */
export function buildPng(width, height, pixelData = Buffer.alloc(8)) {
  const header = Buffer.alloc(13);
  header.writeUInt32BE(width, 0);
  header.writeUInt32BE(height, 4);
  return new Uint8Array(
    Buffer.concat([
      Buffer.from('89504e470d0a1a0a', 'hex'),
      buildPngChunk('IHDR', header),
      buildPngChunk('IDAT', pixelData),
      buildPngChunk('IEND', Buffer.alloc(0)),
    ]),
  );
}

/** Returns a progressive JPEG: a segment with a thumbnail's markers, the frame header, the end. */
export function buildJpeg(width, height) {
  const bytes = Buffer.from('ffd8ffe00006ffc0ffd9ffc20011080000000000d9000000ffd9', 'hex');
  bytes.writeUInt16BE(height, 15);
  bytes.writeUInt16BE(width, 17);
  return new Uint8Array(bytes);
}
