const CONVERTIBLE_EXTENSIONS = ['docx', 'xlsx', 'xlsm', 'csv', 'tsv', 'ace', 'json'];
// These are ZIP archives too, and would otherwise be refused as packages without a manifest.
const OTHER_ARCHIVE_EXTENSIONS = ['odt', 'ods', 'pages', 'numbers', 'pptx', 'xlsb'];

export const getFileExtension = (fileName) => /\.(\w+)$/.exec(fileName)?.[1].toLowerCase() ?? '';

export const isConvertibleFile = (fileName) =>
  CONVERTIBLE_EXTENSIONS.includes(getFileExtension(fileName));

/** Mail and cloud providers rename files, so a package may have any name but a document's. */
export function isPackageFile(fileName, bytes) {
  const extension = getFileExtension(fileName);
  if (extension === 'zip') return true;
  const isDocument = [...CONVERTIBLE_EXTENSIONS, ...OTHER_ARCHIVE_EXTENSIONS].includes(extension);
  return !isDocument && String.fromCharCode(bytes[0], bytes[1]) === 'PK';
}
