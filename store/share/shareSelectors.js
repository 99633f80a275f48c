import { createSelector } from '@reduxjs/toolkit';
import { listMissingInputs } from '../../domain/holdover/inputs.js';
import { selectRestDuty, selectStoredRestPlan } from '../crewRest/crewRestSelectors.js';
import { selectIsHoldoverUnlocked } from '../entitlement/entitlementSlice.js';
import { selectDutySettings } from '../ftl/dutySettingsSlice.js';
import { selectHoldover } from '../holdover/holdoverSlice.js';

const selectOutgoingDuty = createSelector(
  [selectRestDuty, selectStoredRestPlan],
  (duty, restPlan) => (duty || restPlan.periods.length > 0 ? { duty, restPlan } : null),
);

function selectOutgoingHoldover(state) {
  const holdover = selectHoldover(state);
  return listMissingInputs(holdover.inputs).length === 0 ? holdover : null;
}

/** What this device would send, or null when it has nothing complete. */
export const selectOutgoingShare = (state, kind) =>
  kind === 'duty' ? selectOutgoingDuty(state) : selectOutgoingHoldover(state);

/** Whether shares of `kind` need an entitlement that this device lacks. */
export const selectIsShareLocked = (state, kind) =>
  kind === 'holdover' && !selectIsHoldoverUnlocked(state);

export const selectPendingOffer = (state, kind) =>
  selectIsShareLocked(state, kind) ? null : state.offers[kind];

/** The report and the limit of a received duty depend on the user's role. */
export const selectNeedsRoleForOffer = (state) =>
  Boolean(selectPendingOffer(state, 'duty')?.duty) && selectDutySettings(state).crewType === null;

export const selectActiveShareKind = (state) => state.share.activeKind;

export const selectRefusal = (state) => state.share.refusal;

/** Returns `[{ device, status? }]`. A device that has left stays listed with its delivery. */
export const selectRecipients = createSelector(
  [(state) => state.share.devices, (state) => state.share.deliveries],
  (devices, deliveries) => [
    ...devices.map((device) => ({
      device,
      status: deliveries.find((delivery) => delivery.device.id === device.id)?.status,
    })),
    ...deliveries.filter(({ device }) => devices.every(({ id }) => id !== device.id)),
  ],
);
