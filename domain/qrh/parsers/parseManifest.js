import { isApplicable, normalizeMsn, parseMsnRange } from '../applicability.js';
import { normalizePath } from '../archive/normalizePath.js';
import { PackageError } from '../PackageError.js';
import {
  assertKnownAttributes,
  createAttributeError,
  readIdentifier,
  readOptionalDate,
  readOptionalText,
  readRequiredText,
} from '../xml/attributes.js';
import { assertNoChildren, getChildElements } from '../xml/elements.js';
import { assertUnique } from './assertUnique.js';
import { assertDeclaredFormat, readFormatVersion } from './formatVersion.js';
import { isCustomTab, readTabId } from './tabIds.js';

const MANIFEST_ATTRIBUTES = [
  'formatVersion',
  'aircraftType',
  'qrhVersion',
  'effectiveDate',
  'operator',
];
const MSN_PATTERN = /^[a-z\d]+(-[a-z\d]+)*$/i;

function parseAircraft(element) {
  assertKnownAttributes(element, ['msn', 'registration', 'variant']);
  const msn = readIdentifier(element, 'msn');
  if (!MSN_PATTERN.test(msn)) throw createAttributeError(element, 'msn', 'is not a single MSN');
  return {
    msn,
    registration: readOptionalText(element, 'registration'),
    variant: readOptionalText(element, 'variant'),
  };
}

// In `msns`, an MSN such as 560-5001 also reads as a range, which must not cover another aircraft.
function assertNoMsnCoversAnother(aircraft) {
  for (const { msn } of aircraft.filter((entry) => parseMsnRange(entry.msn))) {
    const covered = aircraft.find((other) => other.msn !== msn && isApplicable([msn], other.msn));
    if (covered) {
      throw new PackageError(`MSN "${msn}" reads as a range that includes MSN "${covered.msn}"`);
    }
  }
}

function parseTab(element) {
  assertKnownAttributes(element, ['id', 'title']);
  const id = readTabId(element, 'id');
  if (!isCustomTab(id)) {
    throw createAttributeError(element, 'id', 'is a standard tab, which cannot be renamed');
  }
  return { id, title: readOptionalText(element, 'title') };
}

function parseFile(element) {
  assertKnownAttributes(element, ['path']);
  return readRequiredText(element, 'path');
}

export function parseManifest(element) {
  // Checked first: a newer format would otherwise be reported as an unknown element or attribute.
  const formatVersion = readFormatVersion(element);
  assertDeclaredFormat(element, formatVersion);
  assertKnownAttributes(element, MANIFEST_ATTRIBUTES);
  const children = getChildElements(element, ['aircraft', 'tab', 'file']);
  children.forEach(assertNoChildren);

  const aircraft = children.filter(({ name }) => name === 'aircraft').map(parseAircraft);
  const tabs = children.filter(({ name }) => name === 'tab').map(parseTab);
  const documentPaths = children.filter(({ name }) => name === 'file').map(parseFile);
  if (aircraft.length === 0) throw new PackageError('no <aircraft> is listed');
  if (documentPaths.length === 0) throw new PackageError('no <file> is listed');
  assertUnique(
    aircraft,
    ({ msn }) => normalizeMsn(msn),
    ({ msn }) => `duplicate MSN "${msn}"`,
  );
  assertUnique(
    aircraft.filter(({ registration }) => registration !== null),
    ({ registration }) => registration.toUpperCase(),
    ({ registration }) => `duplicate registration "${registration}"`,
  );
  assertUnique(
    tabs,
    ({ id }) => id,
    ({ id }) => `duplicate tab "${id}"`,
  );
  assertNoMsnCoversAnother(aircraft);
  assertUnique(documentPaths, normalizePath, (path) => `duplicate file "${path}"`);

  return {
    formatVersion,
    operator: readOptionalText(element, 'operator'),
    aircraftType: readIdentifier(element, 'aircraftType'),
    qrhVersion: readRequiredText(element, 'qrhVersion'),
    effectiveDate: readOptionalDate(element, 'effectiveDate'),
    aircraft,
    tabs,
    documentPaths,
  };
}
