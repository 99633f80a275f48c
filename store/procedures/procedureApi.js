import { addDeferralItems } from '../../domain/checklist/deferredItems.js';
import { findLinkTarget } from '../../domain/qrh/applicability.js';
import { listLinks } from '../../domain/qrh/documentContent.js';
import { handbookApi, loadCatalog, provideTabDocumentsTags } from '../handbook/handbookApi.js';
import { createPlaceholder } from '../packages/packageFiles.js';

const { getDocument, getTabDocuments } = handbookApi.endpoints;

/** Resolves to the document, a placeholder for a damaged one, or null if the aircraft has none. */
export const loadDocumentById = (handbookKey, documentId) => async (dispatch) => {
  const catalog = await dispatch(loadCatalog(handbookKey));
  const summary = findLinkTarget([documentId], catalog.documents);
  if (!summary) return null;
  const query = getDocument.initiate(
    { ...handbookKey, fileName: summary.fileName },
    { subscribe: false },
  );
  const { data: document } = await dispatch(query);
  return document ? addDeferralItems(document) : createPlaceholder(summary);
};

function indexBulletins(bulletins, summaries) {
  const bulletinsById = {};
  for (const bulletin of bulletins) {
    const { id, title, isUnreadable } = bulletin;
    // An unreadable bulletin could link to any document.
    const targets = isUnreadable
      ? summaries
      : listLinks(bulletin).flatMap((link) => findLinkTarget(link.documentIds, summaries) ?? []);
    for (const target of new Set(targets.filter(({ tab }) => tab !== 'OEB'))) {
      bulletinsById[target.id] = [...(bulletinsById[target.id] ?? []), { id, title, isUnreadable }];
    }
  }
  return bulletinsById;
}

export const { useGetBulletinsByIdQuery } = handbookApi.injectEndpoints({
  // Fast Refresh evaluates this module again.
  overrideExisting: true,
  endpoints: (build) => ({
    /** Maps each document id to the OEBs that link to it. */
    getBulletinsById: build.query({
      providesTags: provideTabDocumentsTags,
      query: (handbookKey) => async (_services, dispatch) => {
        const catalog = await dispatch(loadCatalog(handbookKey));
        const query = getTabDocuments.initiate(
          { ...handbookKey, tab: 'OEB' },
          { subscribe: false },
        );
        return indexBulletins(await dispatch(query).unwrap(), catalog.documents);
      },
    }),
  }),
});
