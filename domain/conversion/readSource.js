import { FailureError } from '../failure.js';
import { createTimeSlicer } from '../timeSlicer.js';
import { readExcel } from './excel/readExcel.js';
import { getFileExtension, isConvertibleFile } from './fileFormats.js';
import { readAce } from './readers/readAce.js';
import { readCsv } from './readers/readCsv.js';
import { readEfisJson } from './readers/readEfisJson.js';
import { readWord } from './word/readWord.js';

const READERS = {
  docx: readWord,
  xlsx: readExcel,
  xlsm: readExcel,
  csv: readCsv,
  tsv: readCsv,
  ace: readAce,
  json: readEfisJson,
};

const EMPTY_SOURCE = {
  parts: [],
  sheets: [],
  rows: [],
  marginParts: [],
  suggestedAircraftType: '',
};

/**
 * Resolves to the content of an operator's file, for createDraft: the `parts` of a Word file (see
 * sourceParts.js), the grids of a spreadsheet as `sheets`, or the `rows` of a structured format.
 */
export async function readSource({ name, bytes }, { onProgress, signal } = {}) {
  const extension = getFileExtension(name);
  if (!isConvertibleFile(name)) throw new FailureError('unsupportedFormat', { extension });
  if (bytes.length === 0) throw new FailureError('sourceEmpty');
  const content = await READERS[extension](bytes, createTimeSlicer({ onProgress, signal }));
  return { ...EMPTY_SOURCE, ...content };
}
