import JSZip from 'jszip';

const DEFAULT_AIRCRAFT = [
  { msn: '1234', registration: 'X-SAMA' },
  { msn: '5678', registration: 'X-SAMB' },
];

const escapeAttribute = (value) =>
  String(value).replace(/[&<"]/g, (character) => `&#${character.charCodeAt(0)};`);

export const formatAttributes = (attributes) =>
  Object.entries(attributes)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}="${escapeAttribute(value)}"`)
    .join(' ');

/** Zips `files`, which maps paths to strings or bytes. A null content omits the entry. */
export function buildZip(files, { compression = 'DEFLATE' } = {}) {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(files)) {
    if (content !== null) zip.file(path, content, { createFolders: false });
  }
  return zip.generateAsync({ type: 'uint8array', compression });
}

/** Returns a package's files by path. Document N is at `documents/N.xml`, counted from 0. */
export function buildPackageFiles({
  documents = [],
  formatVersion = 2,
  aircraftType = 'CX-200',
  qrhVersion = '2027.1',
  effectiveDate,
  operator,
  aircraft = DEFAULT_AIRCRAFT,
  files = {},
}) {
  const documentEntries = documents.map((xml, index) => [`documents/${index}.xml`, xml]);
  const manifest = [
    `<manifest ${formatAttributes({ formatVersion, aircraftType, qrhVersion, effectiveDate, operator })}>`,
    ...aircraft.map((attributes) => `  <aircraft ${formatAttributes(attributes)}/>`),
    ...documentEntries.map(([path]) => `  <file path="${path}"/>`),
    '</manifest>',
  ].join('\n');
  return { 'manifest.xml': manifest, ...Object.fromEntries(documentEntries), ...files };
}

export const buildPackageZip = (options) => buildZip(buildPackageFiles(options));
