import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button.js';
import {
  loadProduct,
  purchaseHoldover,
  verifyLatestPurchase,
} from '../../store/entitlement/purchaseThunks.js';

/** The next step of the purchase. After a payment it offers verification, never a second payment. */
export function PurchaseButton({ productRequest, purchaseStatus }) {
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
  if (['idle', 'pending'].includes(productRequest.status)) {
    return <Button label="Getting the price…" isBusy />;
  }
  if (productRequest.status === 'failed') {
    return <Button label="Try again" icon="refresh" onPress={() => dispatch(loadProduct())} />;
  }
  if (!productRequest.result) return null;
  // StoreKit does not report a declined approval, so a pending purchase can be repeated.
  return (
    <Button
      variant={['pending', 'rejected'].includes(purchaseStatus) ? 'secondary' : 'primary'}
      label={`Buy for ${productRequest.result.displayPrice}`}
      isBusy={purchaseStatus === 'purchasing'}
      disabled={purchaseStatus === 'restoring'}
      onPress={() => dispatch(purchaseHoldover())}
    />
  );
}
