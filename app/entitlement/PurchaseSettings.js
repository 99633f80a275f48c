import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/RowGroup.js';
import { useServices } from '../../context/ServicesProvider.js';
import { isPurchaseSupported } from '../../domain/entitlement/entitlement.js';
import { selectEntitlements } from '../../store/entitlement/entitlementSlice.js';
import { restorePurchase, selectIsPurchaseBusy } from '../../store/entitlement/purchaseThunks.js';
import { noticeShown } from '../../store/notices/noticeSlice.js';
import { PURCHASE_MESSAGES, UNLOCKED_MESSAGES } from './purchaseMessages.js';

function describeEntitlements({ purchase, airline }) {
  if (purchase) return 'Purchased';
  return airline ? 'Airline licence' : 'Locked';
}

export function PurchaseSettings() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const canRestore = isPurchaseSupported(useServices());
  const entitlements = useSelector(selectEntitlements);
  const isBusy = useSelector(selectIsPurchaseBusy);

  async function handleRestore() {
    const status = await dispatch(restorePurchase());
    if (status in UNLOCKED_MESSAGES || status in PURCHASE_MESSAGES) {
      dispatch(noticeShown({ code: 'restoreFinished', status }));
    }
  }

  return (
    <RowGroup label="Add-on">
      <ListRow
        icon="snow-outline"
        title="Holdover times"
        value={describeEntitlements(entitlements)}
        onPress={() => navigation.navigate('HOT')}
      />
      {canRestore && (
        <ListRow
          icon="bag-check-outline"
          title="Restore purchase"
          value={isBusy ? 'Checking…' : undefined}
          trailing={null}
          disabled={isBusy}
          onPress={handleRestore}
        />
      )}
    </RowGroup>
  );
}
