import { createSelector } from '@reduxjs/toolkit';
import { assignRestPlan, canCarryRest } from '../../domain/crewRest/cruiseTimes.js';
import { isRestPending } from '../../domain/crewRest/rotations.js';
import { createDuty } from '../../domain/ftl/dutySchema.js';
import { assessSharedDuty } from '../../domain/share/assessSharedDuty.js';
import { findSameFlight } from '../../domain/share/matchFlight.js';
import { mergeSharedDuty } from '../../domain/share/mergeSharedDuty.js';
import { adoptSharedPlan, prefersSharedPlan } from '../../domain/share/sharedRest.js';
import { selectLastCrew, selectUnassignedPlan } from '../crewRest/crewRestSlice.js';
import { getDutyMonth, selectDuties } from '../ftl/dutiesSlice.js';
import { selectDutySettings } from '../ftl/dutySettingsSlice.js';
import { selectRoster } from '../ftl/rosterSelectors.js';
import { selectPendingOffer } from './shareSelectors.js';

const selectDutyOffer = (state) => selectPendingOffer(state, 'duty');

const findOwnDuty = (duties, { duty, restPlan }) =>
  duty ? findSameFlight(duties, duty) : duties.findLast((own) => canCarryRest(own, restPlan));

function mergeOffer(offer, duties, unassignedPlan, settings, lastCrew) {
  const ownDuty = findOwnDuty(duties, offer) ?? null;
  const { crewType, postFlightMinutes } = ownDuty ?? settings;
  const { cabinFacilityClass } = lastCrew;
  const baseDuty =
    ownDuty ?? createDuty({ id: offer.id, crewType, postFlightMinutes, cabinFacilityClass });

  function mergeDuty(ownPlan, sharedPlan) {
    if (offer.duty) {
      return mergeSharedDuty({ ...baseDuty, restPlan: ownPlan }, offer.duty, sharedPlan);
    }
    return { duty: ownDuty && assignRestPlan(ownDuty, sharedPlan ?? ownPlan) };
  }

  // Pending rest that the user planned without a duty is their own rest for this flight.
  const flight = offer.duty ? mergeDuty(baseDuty.restPlan, null).duty : ownDuty;
  const usesUnassignedPlan =
    baseDuty.restPlan.periods.length === 0 &&
    isRestPending(unassignedPlan.periods, offer.receivedAt) &&
    (!flight || canCarryRest(flight, unassignedPlan));
  const ownPlan = usesUnassignedPlan ? unassignedPlan : baseDuty.restPlan;
  const usesSharedPlan = offer.usesSharedPlan ?? prefersSharedPlan(ownPlan, offer, crewType);
  const sharedPlan = usesSharedPlan ? adoptSharedPlan(ownPlan, offer.restPlan) : null;
  const merged = mergeDuty(ownPlan, sharedPlan);
  const restPlan = merged.duty?.restPlan ?? sharedPlan ?? ownPlan;
  return { ...merged, restPlan, ownDuty, ownPlan, usesSharedPlan, usesUnassignedPlan };
}

const selectMergedOffer = createSelector(
  [selectDutyOffer, selectDuties, selectUnassignedPlan, selectDutySettings, selectLastCrew],
  (offer, ...inputs) => offer && mergeOffer(offer, ...inputs),
);

function selectRosterOfOffer(state) {
  const duty = selectMergedOffer(state)?.duty;
  return duty && selectRoster(state, getDutyMonth(duty));
}

/**
 * What accepting the pending duty offer would store: a `duty`, which is null for rest alone, and its
 * `restPlan`, in place of `ownDuty` and `ownPlan`. A duty also has the fields of assessSharedDuty.
 */
export const selectDutyOfferOutcome = createSelector(
  [selectMergedOffer, selectRosterOfOffer],
  (merged, roster) =>
    merged?.duty ? { ...merged, ...assessSharedDuty(roster, merged.duty) } : merged,
);
