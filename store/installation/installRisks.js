import { isEffective } from '../../domain/server/packageUpdates.js';
import { selectHasChecklistEntries } from '../checklist/checklistSelectors.js';
import { currentStepsSlice } from '../checklist/currentStepsSlice.js';
import { selectChangesHandbook, selectInstalledPackageOfType } from '../packages/packagesSlice.js';

const selectHasMarkedSteps = (state) =>
  Object.keys(currentStepsSlice.selectSlice(state)).length > 0;

/** Returns the reasons to ask before installing `{ aircraftType, checksum, effectiveDate }`. */
export function selectInstallRisks(state, candidate, now) {
  const installedPackage = selectInstalledPackageOfType(state, candidate.aircraftType);
  // A missing date parses to NaN, which makes the comparison false.
  const effectiveAt = Date.parse(candidate.effectiveDate);
  const changesHandbook = selectChangesHandbook(state, candidate);
  const risks = {
    clearsChecks: changesHandbook && selectHasChecklistEntries(state),
    clearsMarkedSteps: changesHandbook && selectHasMarkedSteps(state),
    isEarlierRevision: effectiveAt < Date.parse(installedPackage?.effectiveDate),
    isNotYetEffective: !isEffective(candidate, now),
  };
  return Object.keys(risks).filter((risk) => risks[risk]);
}
