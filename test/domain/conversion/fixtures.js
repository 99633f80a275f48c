import { describeSourceDefect } from '../../../app/conversion/sourceDefectTexts.js';
import { createDraft, nameAircraft } from '../../../domain/conversion/createDraft.js';
import { writePackage } from '../../../domain/conversion/package/writePackage.js';
import { readSource } from '../../../domain/conversion/readSource.js';
import { getFullText } from '../../../domain/conversion/rows.js';
import { readPackage } from '../../../domain/qrh/readPackage.js';
import { buildExcelFile } from '../../support/buildExcelFile.js';
import { buildWordFile, formatHeading } from '../../support/buildWordFile.js';

const DETAILS = {
  aircraftType: 'CX-100',
  qrhVersion: '2.10',
  aircraft: [{ msn: '0021' }, { msn: '22' }],
};

export const readDraft = async (name, content, mappings) =>
  createDraft(await readSource({ name, bytes: new Uint8Array(Buffer.from(content)) }), mappings);

export const readCsvDraft = (lines, mappings) => readDraft('a.csv', lines.join('\n'), mappings);
export const readExcelDraft = async (...sheets) =>
  readDraft('a.xlsx', await buildExcelFile(...sheets));
export const readWordDraft = async (...content) =>
  readDraft('a.docx', await buildWordFile(...content));

/** Returns text such as "PF: Flaps = UP" or "text: Taxi [possibleStep]". */
function summarizeRow(row) {
  const { type, role, text, response, flags } = row;
  const line =
    type === 'step'
      ? `${role && `${role}: `}${text} = ${response}`
      : `${type}: ${getFullText(row)}`;
  return [line.trim(), ...new Set(flags.map(({ code }) => `[${code}]`))].join(' ');
}

export const summarizeRows = ({ rows }) => rows.map(summarizeRow);

/** Summarizes `blocks` as the content of one checklist. */
export const summarizeWordLines = async (blocks, parts) =>
  summarizeRows(await readWordDraft([formatHeading('Taxi'), ...blocks], parts)).slice(1);

export const nameDraft = (draft) => nameAircraft(draft, DETAILS);

export const convertDraft = async (draft) => readPackage(await writePackage(nameDraft(draft)));

export async function listDefectTexts(draft) {
  const { failure } = await writePackage(nameDraft(draft)).catch((error) => error);
  return failure.defects
    .map(describeSourceDefect)
    .map(({ location, reason }) => `${location}: ${reason}`);
}
