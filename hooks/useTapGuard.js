import { useContext } from 'react';
import { TAP_GUARD_DURATION_MS } from '../constants/layout.js';
import { RestartTapGuardContext, TapGuardContext } from '../context/TapGuardContext.js';
import { useIsRecent } from './useIsRecent.js';

/** True briefly after mounting or a change of `changeKey`, and while an enclosing guard is active. */
export function useTapGuard(changeKey) {
  const isParentGuarded = useContext(TapGuardContext);
  return useIsRecent(changeKey, TAP_GUARD_DURATION_MS) || isParentGuarded;
}

/** Returns a function that guards the enclosing sheet, or else the whole app. */
export const useRestartTapGuard = () => useContext(RestartTapGuardContext);
