import { useSelector } from 'react-redux';
import { selectIsHoldoverUnlocked } from '../../store/entitlement/entitlementSlice.js';
import { HoldoverScreen } from '../holdover/HoldoverScreen.js';

export function HoldoverTab() {
  const isUnlocked = useSelector(selectIsHoldoverUnlocked);
  return isUnlocked ? <HoldoverScreen /> : null;
}
