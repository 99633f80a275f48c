import { listReplacementRisks } from '../../domain/revisions/replacementRisks.js';
import { isEffective } from '../../domain/revisions/revisionSchedule.js';
import { selectHasCrewWork } from '../checklist/checklistSelectors.js';
import { selectActiveProcedures } from '../checklist/progressSelectors.js';
import {
  selectChangesHandbook,
  selectInstalledPackageOfType,
  selectSelectedAircraft,
} from '../packages/packagesSlice.js';

/** Returns `{ code, ...values }` for each reason to ask before installing `stagedPackage`. */
export function selectInstallRisks(state, stagedPackage, now) {
  const { qrhPackage } = stagedPackage;
  const { aircraftType, checksum, effectiveDate, source } = qrhPackage;
  const installedPackage = selectInstalledPackageOfType(state, aircraftType);
  const isReplacement = Boolean(installedPackage) && installedPackage.checksum !== checksum;
  const changesHandbook = selectChangesHandbook(state, qrhPackage);
  const aircraft = changesHandbook ? selectSelectedAircraft(state) : null;
  const titles = selectActiveProcedures(state).map(({ title }) => title);

  const risks = [
    ...(isReplacement ? listReplacementRisks(stagedPackage, installedPackage, aircraft) : []),
    !isEffective(qrhPackage, now) && { code: 'notYetEffective', effectiveDate },
    changesHandbook && selectHasCrewWork(state) && { code: 'clearsChecks' },
    changesHandbook && titles.length > 0 && { code: 'clearsProcedures', titles },
  ].filter(Boolean);

  // The question is the only chance to compare a file, which is not kept as a download is.
  return isReplacement && (risks.length > 0 || source !== 'server')
    ? [...risks, { code: 'replacesRevision', qrhPackage, installedPackage }]
    : risks;
}
