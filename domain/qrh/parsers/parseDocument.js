import { filterDocumentByMsn, isApplicable } from '../applicability.js';
import {
  checkAttributeNames,
  readChoice,
  readIdentifier,
  readOptionalText,
  readRequiredText,
  rejectValue,
} from '../xml/attributes.js';
import { reportDefect } from '../xml/elements.js';
import { parseBlocks, readSeverity } from './parseBlocks.js';
import { readApplicableMsns } from './readApplicableMsns.js';
import { readTabId } from './tabIds.js';

const DOCUMENT_ATTRIBUTES = ['id', 'tab', 'category', 'title', 'severity', 'msns', 'emergencyType'];
const EMERGENCY_TYPES = ['evacuation', 'emergencyLanding'];
const HEADING_TYPES = ['section', 'actionBlock'];
const DEFAULT_CATEGORY = 'General';
// Matches no `msns`, so it selects the blocks that every aircraft sees.
const UNLISTED_MSN = '';

function checkDocumentAttributes(element) {
  const { role, ...attributes } = element.attributes;
  if (role !== undefined) {
    reportDefect(element, 'renamedAttribute', { attributeName: 'role', newName: 'emergencyType' });
  }
  checkAttributeNames({ ...element, attributes }, DOCUMENT_ATTRIBUTES);
}

function readEmergencyType(element, tab) {
  const emergencyType = readChoice(element, 'emergencyType', EMERGENCY_TYPES);
  return emergencyType && tab && tab !== 'EMR'
    ? rejectValue(element, 'emergencyType', 'emergencyTypeOnTab', { tab })
    : emergencyType;
}

const hasContent = ({ blocks }) =>
  blocks.some((block) => !HEADING_TYPES.includes(block.type) || hasContent(block));

function checkContent(element, document, aircraft) {
  const isEmptyFor = (msn) =>
    !document.blocks.some((block) => hasContent(filterDocumentByMsn({ blocks: [block] }, msn)));
  if (!hasContent(document)) {
    reportDefect(element, 'emptyDocument');
  } else if (isEmptyFor(UNLISTED_MSN)) {
    const affectedAircraft = aircraft.find(
      ({ msn }) => isApplicable(document.applicableMsns, msn) && isEmptyFor(msn),
    );
    if (affectedAircraft) reportDefect(element, 'emptyForAircraft', { msn: affectedAircraft.msn });
  }
}

/**
 * Returns the `document` and what it refers to:
 * - `links`: `{ documentIds, line }` for each link and linked ECAM reference;
 * - `deferrals`: `{ checklistIds, msnScopes, line }` for each deferred block, where `msnScopes`
 *   holds the `applicableMsns` of the block and of everything around it;
 * - `imageReferences`: `{ block, entry }` for each image block, which has no `fileName`, `width`
 *   or `height` until the caller has read the archive entry.
 */
export function parseDocument(element, { formatVersion, aircraft, fleetMsns, archive }) {
  checkDocumentAttributes(element);
  const id = readIdentifier(element, 'id');
  const tab = readTabId(element, 'tab');
  const metadata = {
    id,
    tab,
    category: readOptionalText(element, 'category') ?? DEFAULT_CATEGORY,
    title: readRequiredText(element, 'title'),
    severity: readSeverity(element),
    emergencyType: readEmergencyType(element, tab),
    applicableMsns: readApplicableMsns(element, fleetMsns),
  };

  const references = { links: [], deferrals: [], imageReferences: [] };
  const earlierDefectCount = archive.defects.getCount();
  let actionCount = 0;
  let conditionCount = 0;
  const blocks = parseBlocks(element, {
    ...references,
    formatVersion,
    fleetMsns,
    archive,
    tab,
    msnScopes: [metadata.applicableMsns],
    createActionId: () => `${id}:${actionCount++}`,
    createConditionId: () => `${id}:condition${conditionCount++}`,
  });

  const document = { ...metadata, blocks };
  // A refused block is missing from `blocks`, which does not make the document empty.
  if (archive.defects.getCount() === earlierDefectCount) checkContent(element, document, aircraft);
  return { document, ...references };
}
