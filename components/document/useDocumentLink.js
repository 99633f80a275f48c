import { useNavigation } from '@react-navigation/native';
import { findLinkTarget } from '../../domain/qrh/applicability.js';
import { useCatalog } from '../../hooks/useHandbook.js';

/** Returns a function that opens the link, or null when no target applies to the selected MSN. */
export function useDocumentLink(documentIds) {
  const navigation = useNavigation();
  const { currentData: catalog } = useCatalog();
  if (catalog && !findLinkTarget(documentIds, catalog.documents)) return null;
  return () => navigation.push('Document', { documentIds });
}
