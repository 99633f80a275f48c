// Queries of the handbook in use. They need a selected aircraft, which HandbookScreen guarantees.
// Read `currentData`: `data` keeps the previous aircraft's result while the next one loads.
import { useSelector } from 'react-redux';
import {
  selectHandbookKey,
  useGetCatalogQuery,
  useGetDocumentQuery,
  useGetTabDocumentsQuery,
} from '../store/handbook/handbookApi.js';

export const useCatalog = () => useGetCatalogQuery(useSelector(selectHandbookKey));

export function useDocument(fileName) {
  return useGetDocumentQuery({ ...useSelector(selectHandbookKey), fileName });
}

export function useTabDocuments(tab, category) {
  return useGetTabDocumentsQuery({ ...useSelector(selectHandbookKey), tab, category });
}
