// The words for the defects of domain/qrh/defects.js. The scripts import this file in plain Node.
const MAX_QUOTED_LENGTH = 40;

const quoteText = (text) =>
  text.length > MAX_QUOTED_LENGTH ? `"${text.slice(0, MAX_QUOTED_LENGTH)}…"` : `"${text}"`;

const describeTrimTable = (variant) =>
  variant === null ? 'trim table without a variant' : `trim table for variant "${variant}"`;

// The subject of a message is the attribute and its value when the defect has a `value`.
const DEFECT_MESSAGES = {
  // The ZIP file
  notZip: () => 'the file is not a ZIP archive',
  zipDamaged: () => 'the ZIP file is incomplete or damaged',
  zipEncrypted: () => 'the ZIP file is password-protected',
  zipTooLarge: ({ limitMb }) => `the ZIP file is larger than the limit of ${limitMb} MB`,
  unpackedTooLarge: ({ limitMb }) =>
    `the unpacked content is larger than the limit of ${limitMb} MB`,
  tooManyEntries: ({ entryCount, limit }) =>
    `the ZIP file has ${entryCount} entries, more than the limit of ${limit}`,
  pathOutsidePackage: ({ filePath }) => `the path "${filePath}" is outside the package`,
  samePath: ({ filePath, otherPath }) => `"${otherPath}" and "${filePath}" are the same path`,
  manifestMissing: () => 'manifest.xml is missing',
  severalManifests: ({ filePath, otherPath }) =>
    `there is more than one manifest: ${filePath}, ${otherPath}`,

  // Files
  fileMissing: ({ filePath }) => `${filePath} is listed but is missing`,
  fileUnlisted: () => 'the file is not listed in manifest.xml',
  fileDamaged: () => 'the file is damaged (its size or CRC check failed)',
  fileTooLarge: ({ limitMb }) => `the file is larger than the limit of ${limitMb} MB`,
  imageMissing: ({ filePath }) => `the image "${filePath}" is missing`,
  notImage: () => 'the file is not a PNG or JPEG image',
  imageTruncated: () => 'the image is truncated; export it again',
  imageTooLarge: ({ width, height, limitMegapixels, limitPixels }) =>
    `the image is ${width} × ${height} pixels; the limit is ${limitMegapixels} megapixels and ${limitPixels} pixels a side`,

  // XML
  notUtf8: () => 'the text is not UTF-8; save the file as UTF-8',
  emptyFile: () => 'the file is empty',
  doctype: () => 'a DOCTYPE is not allowed',
  malformedMarkup: ({ text }) => `malformed XML at ${quoteText(text)}`,
  malformedXml: ({ detail }) => `malformed XML: ${detail}`,
  truncatedXml: () => 'malformed XML: the file is truncated or has unclosed elements',
  contentOutsideRoot: () => 'malformed XML: content outside the root element',
  unknownReference: ({ text }) => `unknown character reference ${quoteText(text)}`,
  nestedTooDeep: ({ limit }) => `elements are nested more than ${limit} deep`,
  wrongRoot: ({ elementName, rootName }) =>
    `the root element is <${elementName}>, expected <${rootName}>`,

  // Elements
  unknownElement: ({ elementName, parentName }) =>
    `unknown element <${elementName}> in <${parentName}>`,
  unknownAttribute: ({ elementName, attributeName }) =>
    `unknown attribute "${attributeName}" on <${elementName}>`,
  renamedAttribute: ({ elementName, attributeName, newName }) =>
    `unknown attribute "${attributeName}" on <${elementName}>; rename it to "${newName}"`,
  missingAttribute: ({ elementName, attributeName }) =>
    `<${elementName}> is missing the attribute "${attributeName}"`,
  missingChild: ({ elementName, childName }) => `<${elementName}> is missing its <${childName}>`,
  repeatedChild: ({ elementName, childName }) =>
    `<${elementName}> has more than one <${childName}>`,
  nestedElement: ({ elementName }) => `<${elementName}> is inside another <${elementName}>`,
  emptyElement: ({ elementName }) => `<${elementName}> is empty`,
  notPlainText: ({ elementName }) => `<${elementName}> takes plain text only`,
  strayText: ({ elementName, text }) =>
    `text outside a text block in <${elementName}>: ${quoteText(text)}`,
  needsFormat2: ({ name }) => `"${name}" needs formatVersion="2" in the manifest`,
  deferredOnTab: ({ tab }) => `<deferred> is allowed on tabs EMR and ABN only, not on ${tab}`,
  tooManyColumns: ({ columnCount, limit }) =>
    `the row spans ${columnCount} columns, more than the limit of ${limit}`,
  emptyDocument: () => 'the document is empty',
  emptyForAircraft: ({ msn }) => `the document is empty for MSN ${msn}`,

  // Attribute values
  unknownChoice: ({ choices }) => `must be ${choices.join(' or ')}`,
  notNumber: () => 'is not a number such as 2 or -1.5',
  notCount: () => 'is not a whole number from 1 up',
  notDate: () => 'is not a date in the form YYYY-MM-DD',
  aboveLimit: ({ limit }) => `is more than ${limit}`,
  duplicateValue: () => 'is a duplicate',
  reservedName: () => 'is a reserved name',
  reservedTab: () => 'is a reserved tab',
  standardTab: () => 'is a standard tab, which cannot be renamed',
  newerFormat: () => 'is newer than this app supports; update the app',
  emergencyTypeOnTab: ({ tab }) => `is allowed on tab EMR only, not on ${tab}`,
  notSingleMsn: () => 'is not a single MSN',
  msnCoversAnother: ({ otherMsn }) => `reads as a range that includes MSN "${otherMsn}"`,
  noMsn: () => 'has no MSN',
  unknownMsn: ({ entry }) => `has "${entry}", which is not an MSN or a range`,
  reversedRange: ({ entry }) => `has the reversed range "${entry}"`,
  pastLastRow: () => 'extends past the last row',
  cellOverlap: () => 'overlaps a cell from an earlier row',

  // References
  duplicateId: ({ id, otherPath }) => `duplicate id "${id}", also in ${otherPath}`,
  unknownLinkTarget: ({ id }) => `link to the unknown id "${id}"`,
  unknownChecklist: ({ id }) => `"${id}" is not the id of a CKL document`,
  noChecklist: ({ msn }) => `the deferred items name no checklist that MSN ${msn} has`,
  duplicateEmergencyType: ({ emergencyType, msn, otherPath }) =>
    `${otherPath} also has emergencyType="${emergencyType}" for MSN ${msn}`,

  // Trim tables
  variantSpelling: ({ variant, manifestVariant }) =>
    `variant "${variant}" is spelled "${manifestVariant}" in the manifest`,
  tooFewTrimRows: ({ variant }) => `the ${describeTrimTable(variant)} needs at least two rows`,
  duplicateTrimTable: ({ variant }) => `duplicate ${describeTrimTable(variant)}`,
};

/** Returns what is wrong, without the location. */
export function describeDefect(defect) {
  const { code, elementName, attributeName, value } = defect;
  const message = DEFECT_MESSAGES[code](defect);
  return value ? `${attributeName}=${quoteText(value)} on <${elementName}> ${message}` : message;
}

/** Returns text such as "trim.xml, line 4", or null for a defect of the ZIP file itself. */
export const formatDefectLocation = ({ path, line }) => (line ? `${path}, line ${line}` : path);

export const formatDefect = (defect) =>
  [formatDefectLocation(defect), describeDefect(defect)].filter(Boolean).join(': ');

/** Returns the report of an "invalidPackage" failure, with one defect on each line. */
export function formatInvalidPackage({ defects, isTruncated }) {
  const lines = defects.map((defect) => `Package invalid: ${formatDefect(defect)}`);
  if (isTruncated) lines.push(`Only the first ${defects.length} defects are listed.`);
  return lines.join('\n');
}
