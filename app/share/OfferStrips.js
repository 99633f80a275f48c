import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { StatusStrip } from '../../components/StatusStrip.js';
import { selectActiveShareKind, selectPendingOffer } from '../../store/share/shareSelectors.js';
import { ShareSheet } from './ShareSheet.js';
import { formatOfferTitle } from './shareTexts.js';

function OfferStrip({ kind, tabId }) {
  const navigation = useNavigation();
  const offer = useSelector((state) => selectPendingOffer(state, kind));
  const activeKind = useSelector(selectActiveShareKind);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // The sheet opens on its own tab, so that it never covers a procedure or checklist.
  function openOffer() {
    navigation.navigate(tabId);
    setIsSheetOpen(true);
  }

  return (
    <>
      {offer && activeKind !== kind && (
        <StatusStrip
          icon="bluetooth"
          message={formatOfferTitle(kind, offer)}
          actionLabel="Review"
          onPress={openOffer}
        />
      )}
      {isSheetOpen && <ShareSheet kind={kind} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** The offers that were unanswered when their share sheet closed. */
export function OfferStrips({ activeTabId }) {
  if (activeTabId === 'EMR') return null;
  return (
    <>
      <OfferStrip kind="duty" tabId="FTL" />
      <OfferStrip kind="holdover" tabId="HOT" />
    </>
  );
}
