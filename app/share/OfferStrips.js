import { useState } from 'react';
import { useSelector } from 'react-redux';
import { StatusStrip } from '../../components/StatusStrip.js';
import { selectActiveShareKind, selectPendingOffer } from '../../store/share/shareSelectors.js';
import { ShareSheet } from './ShareSheet.js';
import { formatOfferTitle } from './shareTexts.js';

function OfferStrip({ kind }) {
  const offer = useSelector((state) => selectPendingOffer(state, kind));
  const activeKind = useSelector(selectActiveShareKind);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {offer && activeKind !== kind && (
        <StatusStrip
          icon="bluetooth"
          message={formatOfferTitle(kind, offer)}
          actionLabel="Review"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <ShareSheet kind={kind} onClose={() => setIsSheetOpen(false)} />}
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
