import { createSelector } from '@reduxjs/toolkit';
import { mayBeRunning } from '../../domain/ftl/dutyPhase.js';
import { getDutyStartAt } from '../../domain/ftl/dutyTimes.js';
import { listMissingInputs } from '../../domain/holdover/inputs.js';
import {
  selectRestDuty,
  selectRestPeriods,
  selectUnassignedRest,
} from '../crewRest/crewRestSelectors.js';
import { selectIsHoldoverUnlocked } from '../entitlement/entitlementSlice.js';
import { selectDuties } from '../ftl/dutiesSlice.js';
import { selectHoldover } from '../holdover/holdoverSlice.js';

const selectOutgoingDuty = createSelector([selectRestDuty, selectRestPeriods], (duty, periods) =>
  duty || periods.length > 0 ? { duty, periods } : null,
);

function selectOutgoingHoldover(state) {
  const holdover = selectHoldover(state);
  return listMissingInputs(holdover.inputs).length === 0 ? holdover : null;
}

/** What this device would send, or null when it has nothing complete. */
export const selectOutgoingShare = (state, kind) =>
  kind === 'duty' ? selectOutgoingDuty(state) : selectOutgoingHoldover(state);

/** A holdover offer is hidden while HOT is locked. */
export const selectPendingOffer = (state, kind) =>
  kind === 'holdover' && !selectIsHoldoverUnlocked(state) ? null : state.share.offers[kind];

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

/** The user's flight duty that the pending offer overlaps, and that accepting it replaces; or null. */
export const selectReplacedDuty = createSelector(
  [selectDuties, (state) => selectPendingOffer(state, 'duty')],
  (duties, offer) => {
    if (!offer) return null;
    const overlapsOffer = (duty) =>
      offer.duty
        ? mayBeRunning(duty, getDutyStartAt(offer.duty)) ||
          mayBeRunning(offer.duty, getDutyStartAt(duty))
        : mayBeRunning(duty, offer.periods[0].startAt);
    return duties.findLast((duty) => duty.type === 'flight' && overlapsOffer(duty)) ?? null;
  },
);

export const selectReplacedCrewRest = createSelector(
  [selectUnassignedRest, selectReplacedDuty],
  (unassignedRest, duty) => ({ ...unassignedRest, ...duty?.restPlan }),
);
