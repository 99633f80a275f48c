import { isEffective } from '../../domain/server/packageUpdates.js';
import { selectHasChecklistEntries } from '../checklist/checklistSelectors.js';
import { currentStepsSlice } from '../handbook/currentStepsSlice.js';
import { selectActivePackage, selectInstalledPackageOfType } from './packagesSlice.js';

const selectHasMarkedSteps = (state) =>
  Object.keys(currentStepsSlice.selectSlice(state)).length > 0;

/** Whether installing `candidate` would replace the handbook in use with different content. */
export function selectChangesHandbook(state, candidate) {
  const activePackage = selectActivePackage(state);
  return (
    activePackage?.aircraftType === candidate.aircraftType &&
    activePackage.checksum !== candidate.checksum
  );
}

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
