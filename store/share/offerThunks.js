import { EMPTY_REST_PLAN } from '../../domain/crewRest/restPlanSchema.js';
import { isHoldoverOfferExpired } from '../../domain/share/holdoverPayload.js';
import { selectUnassignedPlan } from '../crewRest/crewRestSlice.js';
import { applyRestAction } from '../crewRest/crewRestThunks.js';
import { dutiesChanged } from '../ftl/dutiesSlice.js';
import { showDuty } from '../ftl/dutyThunks.js';
import { acceptSharedHoldover } from '../holdover/holdoverThunks.js';
import { selectDutyOfferOutcome } from './dutyOfferSelectors.js';
import { offerAnswered } from './offersSlice.js';
import { selectNeedsRoleForOffer, selectPendingOffer } from './shareSelectors.js';

function createAcceptAction({ duty, restPlan, needsConfirmation, usesUnassignedPlan }) {
  if (!duty) return dutiesChanged({ unassignedPlan: restPlan });
  return dutiesChanged({
    saved: [{ ...duty, needsConfirmation, savedAt: Date.now() }],
    unassignedPlan: usesUnassignedPlan ? EMPTY_REST_PLAN : null,
  });
}

export const acceptDutyOffer = () => (dispatch, getState) => {
  const offer = selectPendingOffer(getState(), 'duty');
  if (!offer || selectNeedsRoleForOffer(getState())) return;
  const outcome = selectDutyOfferOutcome(getState());
  const { duty, ownDuty } = outcome;
  const undoAction = dutiesChanged({
    saved: ownDuty ? [ownDuty] : [],
    deletedIds: duty && !ownDuty ? [duty.id] : [],
    unassignedPlan: selectUnassignedPlan(getState()),
  });
  const notice = { code: 'shareAccepted', senderName: offer.senderName };

  dispatch(offerAnswered('duty'));
  dispatch(applyRestAction(createAcceptAction(outcome), undoAction, notice));
  dispatch(showDuty(duty?.id ?? null));
};

export const acceptHoldoverOffer = () => (dispatch, getState) => {
  const offer = selectPendingOffer(getState(), 'holdover');
  if (!offer || isHoldoverOfferExpired(offer, Date.now())) return;
  dispatch(offerAnswered('holdover'));
  dispatch(acceptSharedHoldover(offer));
};
