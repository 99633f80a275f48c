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
} from '../packages/packageFiles.js';
import { selectActivePackageId, selectSelectedAircraft } from '../packages/packagesSlice.js';
import { prepareDocuments } from '../packages/prepareDocuments.js';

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

export const getHandbookTag = ({ packageId, msn }) => ({
  type: 'Handbook',
  id: `${packageId} ${msn}`,
});

/** The `providesTags` of a query whose result leaves the cache with its `{ packageId, msn }`. */
export const provideHandbookTag = (_result, _error, handbookKey) => [getHandbookTag(handbookKey)];

/** Like provideHandbookTag, for a result that reloadTabDocuments reads again. */
export const provideTabDocumentsTags = (_result, _error, handbookKey) => [
  getHandbookTag(handbookKey),
  'TabDocuments',
];

/** Loads package files on demand and caches them. Lists and blocks are filtered by MSN here. */
export const handbookApi = createApi({
  reducerPath: 'handbookApi',
  baseQuery: runFileQuery,
  // Package files are immutable.
  keepUnusedDataFor: Infinity,
  tagTypes: ['Handbook', 'TabDocuments'],
  endpoints: (build) => ({
    getEmergencyIndex: build.query({
      providesTags: provideHandbookTag,
      query:
        ({ packageId, msn }) =>
        async (services) =>
          filterByMsn(await readEmergencyIndex(services, packageId), msn),
    }),
    getCatalog: build.query({
      providesTags: provideHandbookTag,
      query:
        ({ packageId, msn }) =>
        async ({ fileStorage }) => {
          const { trimTables, documents } = await readCatalog(fileStorage, packageId);
          return { trimTables, documents: filterByMsn(documents, msn) };
        },
    }),
    getDocument: build.query({
      providesTags: provideHandbookTag,
      query:
        ({ packageId, msn, fileName }) =>
        async (services) => {
          const document = await readDocument(services.fileStorage, packageId, fileName);
          return (await prepareDocuments(services, { packageId, msn }, [document]))[0];
        },
    }),
    getTabDocuments: build.query({
      providesTags: provideTabDocumentsTags,
      query:
        ({ packageId, msn, tab, category }) =>
        async (services, dispatch) => {
          const catalog = await dispatch(loadCatalog({ packageId, msn }));
          const documents = await Promise.all(
            catalog.documents
              .filter(
                (summary) => summary.tab === tab && (!category || summary.category === category),
              )
              .map((summary) => readDocumentOrPlaceholder(services, packageId, summary)),
          );
          return prepareDocuments(services, { packageId, msn }, documents);
        },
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
  useGetImageUriQuery,
  useGetFleetQuery,
  usePrefetch,
} = handbookApi;

export const loadCatalog = (handbookKey) => (dispatch) =>
  dispatch(handbookApi.endpoints.getCatalog.initiate(handbookKey, { subscribe: false })).unwrap();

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
