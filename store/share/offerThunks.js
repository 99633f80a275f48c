import { nanoid } from '@reduxjs/toolkit';
import { createDuty } from '../../domain/ftl/dutySchema.js';
import { listAlarmChanges } from '../../domain/share/alarmChanges.js';
import { isHoldoverOfferExpired } from '../../domain/share/holdoverPayload.js';
import { unassignedRestChanged } from '../crewRest/crewRestSlice.js';
import { selectDutySettings } from '../ftl/dutySettingsSlice.js';
import { saveDuty } from '../ftl/dutyThunks.js';
import { acceptSharedHoldover } from '../holdover/holdoverThunks.js';
import { noticeShown } from '../notices/noticeSlice.js';
import {
  selectPendingOffer,
  selectReplacedCrewRest,
  selectReplacedDuty,
} from './shareSelectors.js';
import { offerAnswered } from './shareSlice.js';

export const acceptDutyOffer = () => (dispatch, getState) => {
  const offer = selectPendingOffer(getState(), 'duty');
  if (!offer) return;
  const ownDuty = selectReplacedDuty(getState());
  const alarmChanges = listAlarmChanges(
    selectReplacedCrewRest(getState()),
    offer.periods,
    Date.now(),
  );
  const keepsAlarm = (period) =>
    alarmChanges.some(({ id, nextAlarmAt }) => id === period.id && nextAlarmAt !== null);
  const periods = offer.periods
    .map((period) => ({ ...period, alarmOn: keepsAlarm(period) }))
    .sort((first, second) => first.startAt - second.startAt);
  const restPlan = { periods, cruiseTimer: null };

  dispatch(offerAnswered('duty'));
  // Crew rest that arrives without a duty can change the limit of the user's own duty.
  const fields = offer.duty ?? ownDuty;
  if (fields) {
    const { crewType } = ownDuty ?? selectDutySettings(getState());
    const id = ownDuty?.id ?? nanoid();
    dispatch(saveDuty(createDuty({ ...fields, id, crewType, restPlan, needsConfirmation: true })));
  }
  if (!ownDuty) {
    dispatch(unassignedRestChanged(fields ? { periods: [], cruiseTimer: null } : restPlan));
  }

  // This notice supersedes the one for a dropped alarm.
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
};
