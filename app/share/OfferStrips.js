import { useSelector } from 'react-redux';
import { StatusStrip } from '../../components/StatusStrip.js';
import { useSheet } from '../../hooks/useSheet.js';
import { selectActiveShareKind, selectPendingOffer } from '../../store/share/shareSelectors.js';
import { ShareSheet } from './ShareSheet.js';
import { formatOfferTitle } from './shareTexts.js';

function OfferStrip({ kind }) {
  const offer = useSelector((state) => selectPendingOffer(state, kind));
  const activeKind = useSelector(selectActiveShareKind);
  const shareSheet = useSheet();

  return (
    <>
      {offer && activeKind !== kind && (
        <StatusStrip
          icon="bluetooth"
          message={formatOfferTitle(kind, offer)}
          actionLabel="Review"
          onPress={shareSheet.open}
        />
      )}
      {shareSheet.isOpen && <ShareSheet kind={kind} onClose={shareSheet.close} />}
    </>
  );
}

/**
 * The offers that were unanswered when their share sheet closed. Any nearby device can send one,
 * so each waits on its own tab and never appears beside a procedure or checklist.
 */
export function OfferStrips({ activeTabId }) {
  return (
    <>
      {activeTabId === 'FTL' && <OfferStrip kind="duty" />}
      {activeTabId === 'HOT' && <OfferStrip kind="holdover" />}
    </>
  );
}
