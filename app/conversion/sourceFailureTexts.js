// The scripts import this file in plain Node.
const SAVE_AS_WORD = 'Save it as a Word file (.docx) and use that.';
const SAVE_AS_EXCEL = 'Save it as an Excel file (.xlsx) and use that.';

const FORMAT_ADVICE = new Map([
  [
    'pdf',
    'A PDF does not say which response belongs to which line. Use the Word or Excel file that it was made from, or copy its lines into the spreadsheet template.',
  ],
  ['fmd', 'Open the ForeFlight file in efis-editor, export it as JSON and use that.'],
  ...['doc', 'docm', 'odt', 'rtf', 'pages'].map((extension) => [extension, SAVE_AS_WORD]),
  ...['xls', 'xlsb', 'ods', 'numbers'].map((extension) => [extension, SAVE_AS_EXCEL]),
]);

const createSizeText = (limit) => ({
  title: 'The file is too large',
  message: `The limit is ${limit}. Remove what is not part of the handbook, or shrink its pictures.`,
});

export const SOURCE_FAILURE_TEXTS = {
  unsupportedFormat: ({ extension }) => ({
    title: `Crosscheck cannot read ${extension ? `${extension.toUpperCase()} files` : 'this file'}`,
    message:
      FORMAT_ADVICE.get(extension) ??
      'Use a package (.zip), or a Word (.docx), Excel (.xlsx), CSV, Garmin (.ace) or efis-editor (.json) file.',
  }),
  sourceEmpty: {
    title: 'The file has no lines',
    message: 'Check that it is the right file and that it was saved.',
  },
  sourceDamaged: {
    title: 'The file is damaged or has a password',
    message: 'Open it in the program that made it, and save a copy without a password.',
  },
  sourceNotUtf8: {
    title: 'The text is not UTF-8',
    message: 'Save the file as "CSV UTF-8" or as an Excel file (.xlsx).',
  },
  unclosedQuote: ({ rowNumber }) => ({
    title: `Row ${rowNumber} has a stray quotation mark`,
    message: 'Correct that row, or save the file again from a spreadsheet program.',
  }),
  unknownJson: {
    title: 'This is not an efis-editor checklist',
    message: 'In efis-editor, export the checklist again as JSON.',
  },
  sourceTooLarge: ({ limitMb }) => createSizeText(`${limitMb} MB`),
  tooManyLines: ({ limit }) => createSizeText(`${limit} lines`),
  tooManyParts: ({ limit }) => createSizeText(`${limit} pictures and other parts`),
};
