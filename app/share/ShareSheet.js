import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Sheet } from '../../components/Sheet.js';
import { selectPendingOffer } from '../../store/share/shareSelectors.js';
import { startSharing } from '../../store/share/shareThunks.js';
import { DutyOffer } from './DutyOffer.js';
import { HoldoverOffer } from './HoldoverOffer.js';
import { NearbyDevices } from './NearbyDevices.js';
import { OfferButtons } from './OfferButtons.js';
import { formatOfferTitle, SHARE_TEXTS } from './shareTexts.js';

const OFFER_COMPONENTS = { duty: DutyOffer, holdover: HoldoverOffer };

/** Sends and receives while it is open. A pending offer takes the place of the device list. */
export function ShareSheet({ kind, onClose }) {
  const dispatch = useDispatch();
  const offer = useSelector((state) => selectPendingOffer(state, kind));
  const Offer = OFFER_COMPONENTS[kind];

  useEffect(() => {
    const stopSharing = dispatch(startSharing(kind));
    return stopSharing;
  }, [dispatch, kind]);

  return (
    <Sheet
      title={offer ? formatOfferTitle(kind, offer) : SHARE_TEXTS[kind].title}
      footer={offer && <OfferButtons kind={kind} offer={offer} onAccepted={onClose} />}
      onClose={onClose}
    >
      {offer ? <Offer offer={offer} /> : <NearbyDevices kind={kind} />}
    </Sheet>
  );
}
