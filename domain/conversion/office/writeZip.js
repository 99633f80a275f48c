import JSZip from 'jszip';

// JSZip defaults to the current time, and the same content must give the same bytes.
const ENTRY_DATE = new Date('2000-01-01T00:00:00Z');

export const escapeXml = (text) =>
  text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);

/** `files` holds `[path, content]`. `compression` is "STORE" or "DEFLATE". */
export function writeZip(files, compression) {
  const zip = new JSZip();
  const encoder = new TextEncoder();
  for (const [path, content] of files) {
    const bytes = typeof content === 'string' ? encoder.encode(content) : content;
    zip.file(path, bytes, { date: ENTRY_DATE, createFolders: false });
  }
  return zip.generateAsync({ type: 'uint8array', compression });
}
