import { createSelector } from '@reduxjs/toolkit';
import { createApi, skipToken } from '@reduxjs/toolkit/query/react';
import { getFailure } from '../../domain/failure.js';
import { isApplicable } from '../../domain/qrh/applicability.js';
import {
  getImagePath,
  readCatalog,
  readDocument,
  readDocumentOrPlaceholder,
  readEmergencyIndex,
  readSearchEntries,
} from '../packages/packageFiles.js';
import { selectActivePackageId, selectSelectedAircraft } from '../packages/packagesSlice.js';

const filterByMsn = (entries, msn) =>
  entries.filter((entry) => isApplicable(entry.applicableMsns, msn));

async function runFileQuery(readData, { extra, dispatch }) {
  try {
    return { data: await readData(extra, dispatch) };
  } catch (error) {
    extra.logger.logError('handbook/read', error);
    return { error: getFailure(error) };
  }
}

/** Loads package files on demand and caches them in memory. Lists are filtered by MSN here. */
export const handbookApi = createApi({
  reducerPath: 'handbookApi',
  baseQuery: runFileQuery,
  // Package files are immutable.
  keepUnusedDataFor: Infinity,
  tagTypes: ['TabDocuments'],
  endpoints: (build) => ({
    getEmergencyIndex: build.query({
      query:
        ({ packageId, msn }) =>
        async (services) =>
          filterByMsn(await readEmergencyIndex(services, packageId), msn),
    }),
    getCatalog: build.query({
      query:
        ({ packageId, msn }) =>
        async ({ fileStorage }) => {
          const { trimTables, documents } = await readCatalog(fileStorage, packageId);
          return { trimTables, documents: filterByMsn(documents, msn) };
        },
    }),
    getDocument: build.query({
      query:
        ({ packageId, fileName }) =>
        ({ fileStorage }) =>
          readDocument(fileStorage, packageId, fileName),
    }),
    getTabDocuments: build.query({
      providesTags: ['TabDocuments'],
      query:
        ({ packageId, msn, tab, category }) =>
        async (services, dispatch) => {
          const { getCatalog } = handbookApi.endpoints;
          const catalog = await dispatch(
            getCatalog.initiate({ packageId, msn }, { subscribe: false }),
          ).unwrap();
          return Promise.all(
            catalog.documents
              .filter(
                (summary) => summary.tab === tab && (!category || summary.category === category),
              )
              .map((summary) => readDocumentOrPlaceholder(services, packageId, summary)),
          );
        },
    }),
    getSearchEntries: build.query({
      query:
        ({ packageId, msn }) =>
        async (services) =>
          filterByMsn(await readSearchEntries(services, packageId), msn),
    }),
    getImageUri: build.query({
      query:
        ({ packageId, fileName }) =>
        ({ fileStorage }) =>
          fileStorage.getUri(getImagePath(packageId, fileName)),
    }),
    getFleet: build.query({
      query:
        (packageId) =>
        async ({ fileStorage }) =>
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

export const reloadTabDocuments = () => handbookApi.util.invalidateTags(['TabDocuments']);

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
