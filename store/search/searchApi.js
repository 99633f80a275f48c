import { indexById } from '../../domain/lists.js';
import { filterDocumentByMsn } from '../../domain/qrh/applicability.js';
import { createSearchEntry } from '../../domain/qrh/search.js';
import { createTimeSlicer } from '../../domain/timeSlicer.js';
import { handbookApi, loadCatalog, provideHandbookTag } from '../handbook/handbookApi.js';
import { readDocumentOrPlaceholder, readSearchEntries } from '../packages/packageFiles.js';

/** Resolves to the search entries of the documents and blocks that apply to `msn`. */
async function readApplicableEntries(services, { packageId, msn }, catalog) {
  const summariesById = indexById(catalog.documents);
  const timeSlicer = createTimeSlicer();
  const entries = [];
  for (const entry of await readSearchEntries(services, packageId)) {
    const summary = summariesById.get(entry.id);
    if (summary && entry.variesByMsn) {
      const document = await readDocumentOrPlaceholder(services, packageId, summary);
      entries.push(createSearchEntry(filterDocumentByMsn(document, msn)));
      await timeSlicer.yieldIfDue();
    } else if (summary) {
      entries.push(entry);
    }
  }
  return entries;
}

export const searchApi = handbookApi.injectEndpoints({
  // Fast Refresh evaluates this module again.
  overrideExisting: true,
  endpoints: (build) => ({
    getSearchEntries: build.query({
      providesTags: provideHandbookTag,
      query: (handbookKey) => async (services, dispatch) =>
        readApplicableEntries(services, handbookKey, await dispatch(loadCatalog(handbookKey))),
    }),
  }),
});

export const { useGetSearchEntriesQuery } = searchApi;
