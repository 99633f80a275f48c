import { createDuty } from '../../domain/ftl/createDuty.js';
import { listAlarmChanges } from '../../domain/share/alarmChanges.js';
import { isHoldoverOfferExpired } from '../../domain/share/holdoverPayload.js';
import { selectCrewRest } from '../crewRest/crewRestSelectors.js';
import { restAlarmToggled, restPeriodsReplaced } from '../crewRest/crewRestSlice.js';
import { dutyReplaced, selectDuty, selectDutyPresets } from '../ftl/dutySlice.js';
import { acceptSharedHoldover } from '../holdover/holdoverThunks.js';
import { noticeShown } from '../notices/noticeSlice.js';
import { selectPendingOffer } from './shareSelectors.js';
import { offerAnswered } from './shareSlice.js';

// Crew rest that arrives without a duty can change the limit of the user's own duty.
function buildUnconfirmedDuty(state, offer) {
  const ownDuty = selectDuty(state);
  const fields = offer.duty ?? ownDuty;
  const { crewType } = ownDuty ?? selectDutyPresets(state);
  return (
    fields && createDuty({ ...fields, ...(crewType && { crewType }), needsConfirmation: true })
  );
}

export const acceptDutyOffer = () => (dispatch, getState) => {
  const offer = selectPendingOffer(getState(), 'duty');
  if (!offer) return;
  const alarmChanges = listAlarmChanges(selectCrewRest(getState()), offer.periods, Date.now());

  dispatch(offerAnswered('duty'));
  dispatch(dutyReplaced(buildUnconfirmedDuty(getState(), offer)));
  dispatch(restPeriodsReplaced(offer.periods));
  for (const { id, nextAlarmAt } of alarmChanges) {
    if (nextAlarmAt !== null) dispatch(restAlarmToggled({ id, alarmOn: true }));
  }

  // This notice supersedes the one for the alarms that dutyReplaced removed.
  const removedAlarm = alarmChanges.find(({ nextAlarmAt }) => nextAlarmAt === null);
  const notice = removedAlarm
    ? { code: 'restAlarmDropped', crewLabel: removedAlarm.crewLabel }
    : { code: 'shareAccepted', senderName: offer.senderName };
  dispatch(noticeShown(notice));
};

export const acceptHoldoverOffer = () => (dispatch, getState) => {
  const offer = selectPendingOffer(getState(), 'holdover');
  if (!offer || isHoldoverOfferExpired(offer, Date.now())) return;
  dispatch(offerAnswered('holdover'));
  dispatch(acceptSharedHoldover(offer));
  dispatch(noticeShown({ code: 'shareAccepted', senderName: offer.senderName }));
};
