import { compareRevisions } from '../../domain/server/compareRevisions.js';
import { handbookApi } from '../handbook/handbookApi.js';
import { readCatalog } from './packageFiles.js';
import { readPreviousRevision } from './previousRevision.js';

export const { useGetRevisionChangesQuery } = handbookApi.injectEndpoints({
  // Fast Refresh evaluates this module again.
  overrideExisting: true,
  endpoints: (build) => ({
    getRevisionChanges: build.query({
      query:
        ({ packageId, aircraft }) =>
        async (fileStorage) => {
          const { catalog } = await readPreviousRevision(fileStorage, packageId);
          return compareRevisions(catalog, await readCatalog(fileStorage, packageId), aircraft);
        },
    }),
  }),
});
