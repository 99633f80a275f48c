import { PackageError } from '../PackageError.js';
import {
  assertKnownAttributes,
  readChoice,
  readIdentifier,
  readOptionalText,
  readRequiredText,
} from '../xml/attributes.js';
import { parseBlocks, readSeverity } from './parseBlocks.js';
import { readApplicableMsns } from './readApplicableMsns.js';
import { readTabId } from './tabIds.js';

const DOCUMENT_ATTRIBUTES = [
  'id',
  'tab',
  'category',
  'title',
  'severity',
  'msns',
  'emergencyType',
  'role',
];
const EMERGENCY_TYPES = ['evacuation', 'emergencyLanding'];
const DEFAULT_CATEGORY = 'General';

function readEmergencyType(element, tab) {
  // `role` is a synonym of `emergencyType`.
  const role = readChoice(element, 'role', EMERGENCY_TYPES);
  const emergencyType = readChoice(element, 'emergencyType', EMERGENCY_TYPES) ?? role;
  if (role !== null && role !== emergencyType) {
    throw new PackageError(`emergencyType="${emergencyType}" and role="${role}" differ`);
  }
  if (emergencyType !== null && tab !== 'EMR') {
    throw new PackageError(
      `emergencyType="${emergencyType}" is allowed on tab EMR only, not on ${tab}`,
    );
  }
  return emergencyType;
}

/**
 * Returns the document and its `imageReferences`: `{ block, entry }` for each image block, which
 * has no `fileName`, `width` or `height` until the caller has read the archive entry.
 */
export function parseDocument(element, { formatVersion, aircraft, archive }) {
  assertKnownAttributes(element, DOCUMENT_ATTRIBUTES);
  const id = readIdentifier(element, 'id');
  const tab = readTabId(element, 'tab');
  const imageReferences = [];
  let actionCount = 0;
  let conditionCount = 0;

  const context = {
    formatVersion,
    aircraft,
    tab,
    createActionId: () => `${id}:${actionCount++}`,
    createConditionId: () => `${id}:condition${conditionCount++}`,
    addImageReference(block, path) {
      const entry = archive.findEntry(path);
      if (!entry) throw new PackageError(`the image "${path}" is missing`);
      imageReferences.push({ block, entry });
    },
  };

  const document = {
    id,
    tab,
    category: readOptionalText(element, 'category') ?? DEFAULT_CATEGORY,
    title: readRequiredText(element, 'title'),
    severity: readSeverity(element),
    emergencyType: readEmergencyType(element, tab),
    applicableMsns: readApplicableMsns(element, aircraft),
    blocks: parseBlocks(element, context),
  };
  return { document, imageReferences };
}
