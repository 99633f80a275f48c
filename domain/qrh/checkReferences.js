// The rules that span documents. An outline is what they need of one document:
// `{ path, line, id, tab, emergencyType, applicableMsns, links, deferrals }`.
import { isApplicable } from './applicability.js';

function indexOutlines(outlines, defects) {
  const outlinesById = new Map();
  for (const outline of outlines) {
    const { id, path, line } = outline;
    const otherPath = outlinesById.get(id)?.path;
    if (otherPath) defects.add('duplicateId', { id, otherPath, path, line });
    else if (id !== null) outlinesById.set(id, outline);
  }
  return outlinesById;
}

function checkLinks({ path, links }, { outlinesById, unreadableIds }, defects) {
  for (const { documentIds, line } of links) {
    for (const id of documentIds) {
      const isKnown = outlinesById.has(id) || unreadableIds.has(id);
      if (!isKnown) defects.add('unknownLinkTarget', { id, path, line });
    }
  }
}

function checkDeferrals({ path, deferrals }, { outlinesById, unreadableIds, aircraft }, defects) {
  for (const { checklistIds, msnScopes, line } of deferrals) {
    if (checklistIds.some((id) => unreadableIds.has(id))) continue;
    const unknownIds = checklistIds.filter((id) => outlinesById.get(id)?.tab !== 'CKL');
    for (const id of unknownIds) defects.add('unknownChecklist', { id, path, line });
    if (unknownIds.length > 0) continue;

    const affectedAircraft = aircraft.find(
      ({ msn }) =>
        !checklistIds.some((id) => isApplicable(outlinesById.get(id).applicableMsns, msn)) &&
        msnScopes.every((applicableMsns) => isApplicable(applicableMsns, msn)),
    );
    if (affectedAircraft) defects.add('noChecklist', { msn: affectedAircraft.msn, path, line });
  }
}

function checkEmergencyTypes(outlines, aircraft, defects) {
  const pathsByKey = new Map();
  for (const { emergencyType, applicableMsns, path, line } of outlines) {
    if (emergencyType === null) continue;
    const getKey = (msn) => `${emergencyType} ${msn}`;
    const msns = aircraft.map(({ msn }) => msn).filter((msn) => isApplicable(applicableMsns, msn));
    const sharedMsn = msns.find((msn) => pathsByKey.has(getKey(msn)));
    if (sharedMsn) {
      const otherPath = pathsByKey.get(getKey(sharedMsn));
      defects.add('duplicateEmergencyType', {
        emergencyType,
        msn: sharedMsn,
        otherPath,
        path,
        line,
      });
    }
    for (const msn of msns) pathsByKey.set(getKey(msn), path);
  }
}

/** A document in `unreadableIds` has a defect of its own, so a reference to it is not another. */
export function checkReferences({ outlines, unreadableIds, aircraft }, defects) {
  const context = { outlinesById: indexOutlines(outlines, defects), unreadableIds, aircraft };
  for (const outline of outlines) {
    checkLinks(outline, context, defects);
    checkDeferrals(outline, context, defects);
  }
  checkEmergencyTypes(outlines, aircraft, defects);
}
