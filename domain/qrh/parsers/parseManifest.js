import { isApplicable, isNumericMsn, normalizeMsn, parseMsnRange } from '../applicability.js';
import { normalizePath } from '../archive/normalizePath.js';
import {
  checkAttributeNames,
  checkUniqueValues,
  readIdentifier,
  readOptionalDate,
  readOptionalText,
  readRequiredText,
  rejectValue,
} from '../xml/attributes.js';
import { checkNoChildren, getChildElements, reportDefect } from '../xml/elements.js';
import { checkDeclaredFormat, readFormatVersion } from './formatVersion.js';
import { readFileEntry } from './readFileEntry.js';
import { isCustomTab, readTabId } from './tabIds.js';

const MANIFEST_ATTRIBUTES = [
  'formatVersion',
  'aircraftType',
  'qrhVersion',
  'effectiveDate',
  'operator',
];
const MSN_PATTERN = /^[a-z\d]+(-[a-z\d]+)*$/i;

const toUpperCase = (text) => text.toUpperCase();

function parseAircraft(element) {
  checkAttributeNames(element, ['msn', 'registration', 'variant']);
  const msn = readIdentifier(element, 'msn');
  if (msn !== null && !MSN_PATTERN.test(msn)) rejectValue(element, 'msn', 'notSingleMsn');
  return {
    msn: msn ?? '',
    registration: readOptionalText(element, 'registration'),
    variant: readOptionalText(element, 'variant'),
  };
}

function parseFleet(elements) {
  checkUniqueValues(elements, 'msn', normalizeMsn);
  checkUniqueValues(elements, 'registration', toUpperCase);
  const aircraft = elements.map(parseAircraft);
  const numericMsns = aircraft.map(({ msn }) => msn).filter(isNumericMsn);
  // In `msns`, an MSN such as 560-5001 also reads as a range, which must not cover another aircraft.
  aircraft.forEach(({ msn }, index) => {
    const otherMsn = parseMsnRange(msn) && numericMsns.find((other) => isApplicable([msn], other));
    if (otherMsn) rejectValue(elements[index], 'msn', 'msnCoversAnother', { otherMsn });
  });
  return aircraft;
}

function parseTab(element) {
  checkAttributeNames(element, ['id', 'title']);
  const id = readTabId(element, 'id');
  if (!isCustomTab(id)) rejectValue(element, 'id', 'standardTab');
  return { id, title: readOptionalText(element, 'title') };
}

function parseFileList(elements, archive) {
  checkUniqueValues(elements, 'path', (path) => normalizePath(path) ?? path);
  const entries = elements.map((element) => {
    checkAttributeNames(element, ['path']);
    return readFileEntry(element, archive, 'fileMissing');
  });
  return [...new Set(entries.filter(Boolean))];
}

/** Returns null for an unknown format version, in which nothing else can be judged. */
export function parseManifest(element, archive) {
  const formatVersion = readFormatVersion(element);
  if (formatVersion === null) return null;
  checkDeclaredFormat(element, formatVersion);
  checkAttributeNames(element, MANIFEST_ATTRIBUTES);
  const children = getChildElements(element, ['aircraft', 'tab', 'file']);
  children.forEach(checkNoChildren);

  const getChildren = (childName) => children.filter(({ name }) => name === childName);
  for (const childName of ['aircraft', 'file']) {
    if (getChildren(childName).length === 0) reportDefect(element, 'missingChild', { childName });
  }
  checkUniqueValues(getChildren('tab'), 'id', toUpperCase);

  return {
    formatVersion,
    aircraftType: readIdentifier(element, 'aircraftType'),
    qrhVersion: readRequiredText(element, 'qrhVersion'),
    effectiveDate: readOptionalDate(element, 'effectiveDate'),
    operator: readOptionalText(element, 'operator'),
    aircraft: parseFleet(getChildren('aircraft')),
    tabs: getChildren('tab').map(parseTab),
    documentEntries: parseFileList(getChildren('file'), archive),
  };
}
