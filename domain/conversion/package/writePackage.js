import { FailureError } from '../../failure.js';
import { MAX_DEFECT_COUNT } from '../../qrh/defects.js';
import { streamPackage } from '../../qrh/readPackage.js';
import { isAircraftNamed } from '../createDraft.js';
import { writeZip } from '../office/writeZip.js';
import { createPackageFiles } from './createPackageFiles.js';
import { writeXml } from './writeXml.js';

// The column of an attribute, where the two have different names.
const ATTRIBUTE_COLUMN_KEYS = {
  emergencyType: 'emergencyButton',
  crewRole: 'role',
  documentIds: 'link',
  checklistIds: 'link',
};
// The column of a defect that names no attribute.
const DEFECT_COLUMN_KEYS = {
  emptyElement: 'text',
  deferredOnTab: 'type',
  nestedElement: 'type',
  noChecklist: 'link',
  duplicateEmergencyType: 'emergencyButton',
};

function locateDefect(defect, record, columnKey) {
  const { location, columnIndexes } = record ?? {};
  const columnIndex = columnIndexes?.[columnKey] ?? location?.columnIndex;
  const value = columnKey === 'type' ? undefined : record?.[columnKey];
  return { ...defect, columnKey, value, location: location && { ...location, columnIndex } };
}

/** Moves a defect of the package reader from its XML line to the cell that the line came from. */
function translateDefect({ path, line, ...defect }, elementsByPath) {
  const { name, record } = elementsByPath.get(path)?.[line - 1] ?? {};
  const { attributeName, code } = defect;
  if (code === 'missingChild') return defect;
  if (name === 'image') return locateDefect({ code: 'pictureMissing' }, record, 'type');
  const isSectionTitle = name === 'section' && attributeName === 'title';
  const columnKey =
    ATTRIBUTE_COLUMN_KEYS[attributeName] ?? attributeName ?? DEFECT_COLUMN_KEYS[code];
  return locateDefect(defect, record, isSectionTitle ? 'text' : columnKey);
}

function compareLocations({ location: first = {} }, { location: second = {} }) {
  return (
    String(first.gridName).localeCompare(String(second.gridName)) ||
    first.rowIndex - second.rowIndex ||
    first.columnIndex - second.columnIndex ||
    0
  );
}

function createCheckedFiles(draft) {
  const defects = [...draft.defects];
  const files = createPackageFiles(draft, (code, row, columnKey, values) =>
    defects.push(locateDefect({ code, ...values }, row, columnKey)),
  );
  return { ...files, defects };
}

export function assertNoDefects(defects, isTruncated = false) {
  if (defects.length === 0) return;
  throw new FailureError('invalidSource', {
    defects: defects.sort(compareLocations).slice(0, MAX_DEFECT_COUNT),
    isTruncated: isTruncated || defects.length > MAX_DEFECT_COUNT,
  });
}

/**
 * Resolves to the ZIP bytes of `draft`, which the package reader has accepted. The same draft always
 * gives the same bytes. Rejects with `{ code: 'invalidSource', defects, isTruncated }`, where each
 * defect has the `location`, `columnKey` and `value` of its cell.
 */
export async function writePackage(draft, { onProgress, signal } = {}) {
  const { xmlFiles, imageFiles, defects } = createCheckedFiles(draft);
  const writtenFiles = xmlFiles.map(([path, root]) => ({ path, ...writeXml(root) }));
  // Compressing would block a phone for seconds, to save little beside the pictures.
  const zipBytes = await writeZip(
    [...writtenFiles.map(({ path, xml }) => [path, xml]), ...imageFiles],
    'STORE',
  );

  let isTruncated = false;
  try {
    await streamPackage(zipBytes, { onDocument() {}, onImage() {}, onProgress, signal });
  } catch (error) {
    if (error.code !== 'invalidPackage') throw error;
    const elementsByPath = new Map(writtenFiles.map(({ path, elements }) => [path, elements]));
    defects.push(...error.failure.defects.map((defect) => translateDefect(defect, elementsByPath)));
    ({ isTruncated } = error.failure);
  }

  assertNoDefects(defects, isTruncated);
  return zipBytes;
}

/** Rejects as writePackage does, for the defects that show before the aircraft is named too. */
export async function checkDraft(draft, options) {
  if (isAircraftNamed(draft)) await writePackage(draft, options);
  else assertNoDefects(createCheckedFiles(draft).defects);
}
