import { listSectorTimes } from '../../../domain/ftl/sectorTimes.js';
import { buildDutyPayload, readDutyPayload } from '../../../domain/share/dutyPayload.js';
import { formatClockTime } from '../../../domain/time/formatTime.js';
import { selectDuties } from '../../../store/ftl/dutiesSlice.js';
import { saveDuty } from '../../../store/ftl/dutyThunks.js';
import { selectDuty } from '../../../store/ftl/dutyViewSlice.js';
import { selectDutyEvaluation } from '../../../store/ftl/rosterSelectors.js';
import { selectDutyOfferOutcome } from '../../../store/share/dutyOfferSelectors.js';
import { offerReceived } from '../../../store/share/offersSlice.js';
import { acceptDutyOffer } from '../../../store/share/offerThunks.js';
import { copyAsJson } from '../../domain/share/fixtures.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';
import { parseTime } from '../../fixtures/ftlDuties.js';
import { launchStore } from '../../support/launchStore.js';
import { seedStoredState } from '../../support/storedState.js';

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(parseTime('06:00')));

export const formatSectorTimes = ({ sectors }) =>
  listSectorTimes(sectors)
    .map((instant) => (instant ? formatClockTime(instant) : 'none'))
    .join(' ');

/** Resolves to a device with `state` stored, which receives duties without a radio. */
export async function launchReceiver(state) {
  const services = createFakeServices();
  await seedStoredState(services, state);
  const { dispatch, getState } = await launchStore(services);
  let offerCount = 0;

  /** Returns what accepting the offer would do. */
  function receiveOffer(duty, restPlan = duty.restPlan) {
    const payload = copyAsJson(buildDutyPayload({ senderName: 'Sender', duty, restPlan }));
    const { share } = readDutyPayload(payload, Date.now());
    offerCount += 1;
    dispatch(offerReceived({ kind: 'duty', offer: { ...share, id: `offer-${offerCount}` } }));
    return selectDutyOfferOutcome(getState());
  }

  const getDuty = () => selectDuty(getState());

  return {
    dispatch,
    getState,
    getDuty,
    receiveOffer,
    listDuties: () => selectDuties(getState()),
    getEvaluation: () => selectDutyEvaluation(getState()),
    confirmDuty: (changes) =>
      dispatch(saveDuty({ ...getDuty(), ...changes, needsConfirmation: false })),
    /** Returns the shown duty afterwards. */
    acceptShare(duty, restPlan) {
      receiveOffer(duty, restPlan);
      dispatch(acceptDutyOffer());
      return getDuty();
    },
  };
}
