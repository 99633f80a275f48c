import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button.js';
import {
  loadOffer,
  purchaseHoldover,
  verifyLatestPurchase,
} from '../../store/entitlement/purchaseThunks.js';

/** The next step of the purchase. After a payment it offers verification, never a second payment. */
export function OfferButton({ offer, purchaseStatus }) {
  const dispatch = useDispatch();

  if (purchaseStatus === 'verifying') return <Button label="Confirming purchase…" isBusy />;
  if (purchaseStatus === 'unverified') {
    return (
      <Button
        label="Confirm purchase"
        icon="refresh"
        onPress={() => dispatch(verifyLatestPurchase())}
      />
    );
  }
  if (offer.status === 'unavailable') return null;
  if (offer.status === 'loading') return <Button label="Getting the price…" isBusy />;
  if (offer.status === 'unreachable') {
    return <Button label="Try again" icon="refresh" onPress={() => dispatch(loadOffer())} />;
  }
  // StoreKit does not report a declined approval, so a pending purchase can be repeated.
  return (
    <Button
      variant={['pending', 'rejected'].includes(purchaseStatus) ? 'secondary' : 'primary'}
      label={`Buy for ${offer.displayPrice}`}
      isBusy={purchaseStatus === 'purchasing'}
      disabled={purchaseStatus === 'restoring'}
      onPress={() => dispatch(purchaseHoldover())}
    />
  );
}
