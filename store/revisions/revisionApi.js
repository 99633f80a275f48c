import { compareRevisions } from '../../domain/revisions/compareRevisions.js';
import { handbookApi } from '../handbook/handbookApi.js';
import { readCatalog } from '../packages/packageFiles.js';
import { readPreviousRevision } from '../packages/previousRevision.js';

export const { useGetRevisionChangesQuery } = handbookApi.injectEndpoints({
  // Fast Refresh evaluates this module again.
  overrideExisting: true,
  endpoints: (build) => ({
    getRevisionChanges: build.query({
      query:
        ({ packageId, aircraft }) =>
        async ({ fileStorage }) => {
          const { catalog } = await readPreviousRevision(fileStorage, packageId);
          return compareRevisions(catalog, await readCatalog(fileStorage, packageId), aircraft);
        },
    }),
  }),
});
