import { createSelector } from '@reduxjs/toolkit';
import { createApi, skipToken } from '@reduxjs/toolkit/query/react';
import { isApplicable } from '../../domain/qrh/applicability.js';
import {
  getImagePath,
  readCatalog,
  readDocument,
  readEmergencyIndex,
  readSearchEntries,
} from '../packages/packageFiles.js';
import { selectActivePackageId, selectSelectedAircraft } from '../packages/packagesSlice.js';

const filterByMsn = (entries, msn) =>
  entries.filter((entry) => isApplicable(entry.applicableMsns, msn));

async function runFileQuery(readData, { extra, dispatch }) {
  try {
    return { data: await readData(extra.fileStorage, dispatch) };
  } catch (error) {
    return { error: { message: error.message } };
  }
}

/** Loads package files on demand and caches them in memory. Lists are filtered by MSN here. */
export const handbookApi = createApi({
  reducerPath: 'handbookApi',
  baseQuery: runFileQuery,
  // Package files are immutable.
  keepUnusedDataFor: Infinity,
  endpoints: (build) => ({
    getEmergencyIndex: build.query({
      query:
        ({ packageId, msn }) =>
        async (fileStorage) =>
          filterByMsn(await readEmergencyIndex(fileStorage, packageId), msn),
    }),
    getCatalog: build.query({
      query:
        ({ packageId, msn }) =>
        async (fileStorage) => {
          const { trimTables, documents } = await readCatalog(fileStorage, packageId);
          return { trimTables, documents: filterByMsn(documents, msn) };
        },
    }),
    getDocument: build.query({
      query:
        ({ packageId, fileName }) =>
        (fileStorage) =>
          readDocument(fileStorage, packageId, fileName),
    }),
    getTabDocuments: build.query({
      query:
        ({ packageId, msn, tab, category }) =>
        async (fileStorage, dispatch) => {
          const { getCatalog } = handbookApi.endpoints;
          const catalog = await dispatch(
            getCatalog.initiate({ packageId, msn }, { subscribe: false }),
          ).unwrap();
          return Promise.all(
            catalog.documents
              .filter(
                (summary) => summary.tab === tab && (!category || summary.category === category),
              )
              .map((summary) => readDocument(fileStorage, packageId, summary.fileName)),
          );
        },
    }),
    getSearchEntries: build.query({
      query:
        ({ packageId, msn }) =>
        async (fileStorage) =>
          filterByMsn(await readSearchEntries(fileStorage, packageId), msn),
    }),
    getImageUri: build.query({
      query:
        ({ packageId, fileName }) =>
        (fileStorage) =>
          fileStorage.getUri(getImagePath(packageId, fileName)),
    }),
    getFleet: build.query({
      query: (packageId) => async (fileStorage) =>
        (await readCatalog(fileStorage, packageId)).aircraft,
    }),
  }),
});

export const {
  useGetEmergencyIndexQuery,
  useGetCatalogQuery,
  useGetDocumentQuery,
  useGetTabDocumentsQuery,
  useGetSearchEntriesQuery,
  useGetImageUriQuery,
  useGetFleetQuery,
  usePrefetch,
} = handbookApi;

/** The query argument `{ packageId, msn }`, or `skipToken` while no aircraft is selected. */
export const selectHandbookKey = createSelector(
  [selectActivePackageId, selectSelectedAircraft],
  (packageId, aircraft) => (aircraft ? { packageId, msn: aircraft.msn } : skipToken),
);

const selectCatalogQuerySelector = createSelector([selectHandbookKey], (handbookKey) =>
  handbookApi.endpoints.getCatalog.select(handbookKey),
);

/** The catalog of the handbook in use, or undefined until a query has loaded it. */
export const selectCatalog = (state) => selectCatalogQuerySelector(state)(state).data;
