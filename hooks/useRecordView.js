import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { documentViewed } from '../store/search/recentDocumentsSlice.js';

/** Adds `documentId`, if there is one, to the recent procedures of the search screen. */
export function useRecordView(documentId) {
  const dispatch = useDispatch();
  useEffect(() => {
    if (documentId) dispatch(documentViewed(documentId));
  }, [dispatch, documentId]);
}
