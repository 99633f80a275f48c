import { compareRevisions } from '../../domain/server/compareRevisions.js';
import { readCatalog } from '../packages/packageFiles.js';
import { readPreviousRevision } from '../packages/previousRevision.js';
import { handbookApi } from './handbookApi.js';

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
