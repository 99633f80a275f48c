import { useSelector } from 'react-redux';
import { LoadingView } from '../../components/LoadingView.js';
import { Screen } from '../../components/Screen.js';
import {
  selectIsEntitlementCacheLoaded,
  selectIsHoldoverUnlocked,
} from '../../store/entitlement/entitlementSlice.js';
import { HoldoverScreen } from '../holdover/HoldoverScreen.js';
import { PurchaseScreen } from './PurchaseScreen.js';

export function HoldoverTab() {
  const isCacheLoaded = useSelector(selectIsEntitlementCacheLoaded);
  const isUnlocked = useSelector(selectIsHoldoverUnlocked);

  if (!isCacheLoaded) {
    return (
      <Screen title="Holdover">
        <LoadingView message="Opening holdover times…" />
      </Screen>
    );
  }
  return isUnlocked ? <HoldoverScreen /> : <PurchaseScreen />;
}
