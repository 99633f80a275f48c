import CRC32 from 'crc-32';
import { groupItems } from '../../lists.js';
import { isCustomTab } from '../../qrh/parsers/tabIds.js';
import { DEFAULT_CATEGORY, getDocumentTab, getFullText, listKeptDocuments } from '../rows.js';
import { createKeywordLookup, EMERGENCY_BUTTONS, listTitles } from '../workbook/columns.js';
import { createBlocks } from './createBlocks.js';
import { createElement } from './writeXml.js';

const FORMAT_VERSION = 2;
const MAX_ID_LENGTH = 60;

const findEmergencyType = createKeywordLookup(EMERGENCY_BUTTONS);

const normalizeTitle = (title) => title.toLowerCase().replace(/\s+/g, ' ');

/** Accepts "25%", "1,5" and "−1", as spreadsheets show them. */
const normalizeNumber = (text = '') =>
  text
    .replace(/\s?[%°]$/, '')
    .replace(',', '.')
    .replace('−', '-');

/** An id follows the title, so that a procedure keeps it in the next revision. */
function identifyDocuments(documents) {
  const usedIds = new Set(['constructor']);
  const countsByName = new Map();
  return documents.map((document) => {
    const title = getFullText(document.titleRow);
    const words = title.toLowerCase().match(/[\p{L}\d]+/gu) ?? ['untitled'];
    const name = [...words.join('-')].slice(0, MAX_ID_LENGTH).join('');
    let id = name;
    while (usedIds.has(id)) {
      countsByName.set(name, (countsByName.get(name) ?? 1) + 1);
      id = `${name}-${countsByName.get(name)}`;
    }
    usedIds.add(id);
    // A list that repeats the Title on each line repeats the document's MSNs too.
    const [lineMsns, ...otherMsns] = new Set(document.rows.map((row) => row.msns));
    const msns = document.titleRow.msns ?? (otherMsns.length === 0 ? lineMsns : undefined);
    return { ...document, id, title, msns, tab: getDocumentTab(document) };
  });
}

function createLinkResolver(documents, reportDefect) {
  const documentsByTitle = groupItems(documents, ({ title }) => normalizeTitle(title));

  /** Returns the ids of the documents that `row.link` names: several when they differ by MSN. */
  return function findDocumentIds(row, requiredTab) {
    const targets = (documentsByTitle.get(normalizeTitle(row.link ?? '')) ?? []).filter(
      ({ tab }) => !requiredTab || tab === requiredTab,
    );
    if (targets.length === 0) {
      reportDefect(requiredTab ? 'notChecklistTitle' : 'notTitle', row, 'link');
    } else if (targets.length > 1 && targets.some(({ msns }) => !msns)) {
      reportDefect('ambiguousTitle', row, 'link');
    }
    return targets.map(({ id }) => id).join(' ');
  };
}

function createDocument({ id, tab, title, msns, titleRow, rows }, draft, context) {
  const { category, severity, emergencyButton } = titleRow;
  const emergencyType = emergencyButton && findEmergencyType(emergencyButton);
  if (emergencyButton && !emergencyType) {
    const choices = listTitles(EMERGENCY_BUTTONS);
    context.reportDefect('unknownChoice', titleRow, 'emergencyButton', { choices });
  }
  // A mistyped EMR would otherwise move a procedure to a new tab.
  if (isCustomTab(tab) && !draft.tabs.some((record) => record.id?.toUpperCase() === tab)) {
    context.reportDefect('notTab', titleRow, 'tab');
  }
  const attributes = { id, tab, category: category || DEFAULT_CATEGORY, title, msns };
  const blocks = createBlocks(rows, context);
  return createElement('document', titleRow, { ...attributes, severity, emergencyType }, blocks);
}

function createManifest({ handbook, fleet, tabs }, documentPaths) {
  const { aircraftType, qrhVersion, effectiveDate, operator } = handbook;
  const attributes = { aircraftType, qrhVersion, effectiveDate, operator };
  return createElement('manifest', handbook, { formatVersion: FORMAT_VERSION, ...attributes }, [
    ...fleet.map((record) => {
      const { msn, registration, variant } = record;
      return createElement('aircraft', record, { msn, registration, variant });
    }),
    ...tabs.map((record) => createElement('tab', record, { id: record.id, title: record.title })),
    ...documentPaths.map((path) => createElement('file', null, { path })),
  ]);
}

function createTrim(records) {
  const createPoint = (record) =>
    createElement('row', record, {
      cgPercent: normalizeNumber(record.cgPercent),
      thsDeg: normalizeNumber(record.thsDeg),
    });
  const tables = [...groupItems(records, ({ variant }) => variant ?? '')].map(([variant, points]) =>
    createElement('trimTable', points[0], { variant }, points.map(createPoint)),
  );
  return createElement('trim', records[0], {}, tables);
}

/**
 * Returns `[path, content]` pairs: `xmlFiles` with root elements and `imageFiles` with bytes.
 * Calls `reportDefect(code, row, columnKey, values)` for what only a spreadsheet can get wrong.
 */
export function createPackageFiles(draft, reportDefect) {
  const documents = identifyDocuments(listKeptDocuments(draft.rows));
  const imageFiles = new Map();
  const context = {
    reportDefect,
    findDocumentIds: createLinkResolver(documents, reportDefect),
    addImage(image) {
      if (!image) return undefined;
      const { bytes, extension } = image;
      const path = `media/${CRC32.buf(bytes) >>> 0}-${bytes.length}.${extension}`;
      imageFiles.set(path, bytes);
      return path;
    },
  };

  const documentFiles = documents.map((document, index) => [
    `documents/${index + 1}.xml`,
    createDocument(document, draft, context),
  ]);
  const documentPaths = documentFiles.map(([path]) => path);
  return {
    xmlFiles: [
      ['manifest.xml', createManifest(draft, documentPaths)],
      ...(draft.trim.length > 0 ? [['trim.xml', createTrim(draft.trim)]] : []),
      ...documentFiles,
    ],
    imageFiles: [...imageFiles],
  };
}
