import { compareRevisions } from '../../domain/revisions/compareRevisions.js';
import { handbookApi } from '../handbook/handbookApi.js';
import { openPreviousRevision, openRevision } from '../packages/previousRevision.js';

/** Compares a staged `qrhPackage` with `installedPackage`, or an installed one with what it replaced. */
export async function readRevisionChanges(services, { qrhPackage, installedPackage, msn }) {
  const previous = installedPackage
    ? await openRevision(services, installedPackage)
    : await openPreviousRevision(services, qrhPackage.id);
  return compareRevisions(previous, await openRevision(services, qrhPackage), msn);
}

export const { useGetRevisionChangesQuery } = handbookApi.injectEndpoints({
  // Fast Refresh evaluates this module again.
  overrideExisting: true,
  endpoints: (build) => ({
    getRevisionChanges: build.query({
      keepUnusedDataFor: 0,
      query: (comparedPackages) => (services) => readRevisionChanges(services, comparedPackages),
    }),
  }),
});
