// Queries of the handbook in use. They need a selected aircraft, which HandbookScreen guarantees.
// Read `currentData`: `data` keeps the previous aircraft's result while the next one loads.
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectAreLookupsEnabled } from '../store/checklist/startedDocumentsSlice.js';
import {
  selectHandbookKey,
  useGetCatalogQuery,
  useGetDocumentQuery,
  useGetTabDocumentsQuery,
} from '../store/handbook/handbookApi.js';
import { useGetBulletinsByIdQuery } from '../store/procedures/procedureApi.js';

const UNKNOWN_BULLETIN = { id: '', title: 'OEBs', isUnreadable: true };

export const useCatalog = () => useGetCatalogQuery(useSelector(selectHandbookKey));

export function useDocument(fileName) {
  return useGetDocumentQuery({ ...useSelector(selectHandbookKey), fileName });
}

export function useTabDocuments(tab, category) {
  return useGetTabDocumentsQuery({ ...useSelector(selectHandbookKey), tab, category });
}

/** Maps document ids to the OEBs that link to them. It is null while `documents` have none. */
export function useBulletinsById(documents) {
  const skip = !useSelector(selectAreLookupsEnabled);
  const { currentData, isError } = useGetBulletinsByIdQuery(useSelector(selectHandbookKey), {
    skip,
  });
  return useMemo(() => {
    if (isError) return Object.fromEntries(documents.map(({ id }) => [id, [UNKNOWN_BULLETIN]]));
    return documents.some(({ id }) => currentData?.[id]) ? currentData : null;
  }, [currentData, documents, isError]);
}
