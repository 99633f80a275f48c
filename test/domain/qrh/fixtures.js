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

/** Returns the start of a PNG file, up to its dimensions. */
export function buildPngHeader(width, height) {
  const header = Buffer.from('89504e470d0a1a0a0000000d494844520000000000000000', 'hex');
  header.writeUInt32BE(width, 16);
  header.writeUInt32BE(height, 20);
  return new Uint8Array(header);
}

/** Returns the start of a progressive JPEG file: an application segment, then the frame header. */
export function buildJpegHeader(width, height) {
  const header = Buffer.from('ffd8ffe00004ffc0ffc200110800000000', 'hex');
  header.writeUInt16BE(height, 13);
  header.writeUInt16BE(width, 15);
  return new Uint8Array(header);
}
