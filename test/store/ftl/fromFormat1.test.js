import { getZoneOffsetMinutes } from '../../../domain/time/timeZones.js';
import { MINUTE_MS } from '../../../domain/time/units.js';
import { selectRestPlan } from '../../../store/crewRest/crewRestSelectors.js';
import { selectDuty } from '../../../store/ftl/dutyViewSlice.js';
import { migrateDuties } from '../../../store/ftl/fromFormat1.js';
import { listEntities } from '../../../store/ftl/monthPartitions.js';
import { selectDutyEvaluation } from '../../../store/ftl/rosterSelectors.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';
import { launchStore } from '../../support/launchStore.js';
import { readFixtureFile } from '../../support/releasedStorage.js';

const RELEASED_STATE = JSON.parse(readFixtureFile('storage-v1-full', 'state/25.json'));

/** Resolves to the state after a launch on the fixture with these changes to its duty slice. */
async function migrateState(dutyFields, sliceFields) {
  const services = createFakeServices();
  const { duty } = RELEASED_STATE;
  const state = {
    ...RELEASED_STATE,
    duty: { ...duty, current: { ...duty.current, ...dutyFields }, ...sliceFields },
  };
  services.fileStorage.files.set('state/1.json', JSON.stringify(state));
  return (await launchStore(services)).getState();
}

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(RELEASED_STATE.duty.current.reportAt));

test('the offset of home base becomes its zone', async () => {
  expect(selectDuty(await migrateState()).timeZone).toBe('Europe/Berlin');
});

test.each([Date.UTC(2027, 0, 15), Date.UTC(2027, 6, 15)])(
  'every whole-hour and Indian offset at %i becomes a zone with that offset',
  (reportAt) => {
    const offsets = [...Array.from({ length: 26 }, (_, index) => (index - 11) * 60), 330, 345];

    const zoneOffsets = offsets.map((localOffsetMinutes) => {
      const current = { ...RELEASED_STATE.duty.current, reportAt, localOffsetMinutes };
      const [duty] = listEntities(migrateDuties({ duty: { current, homeBaseTimeZone: null } }));
      return getZoneOffsetMinutes(duty.timeZone, reportAt);
    });

    expect(zoneOffsets).toEqual(offsets);
  },
);

test('an acclimatisation answer gives the same reference time', async () => {
  const acclimatisation = { type: 'otherZone', acclimatisedOffsetMinutes: -480, elapsedMinutes: 0 };

  const state = await migrateState({ acclimatisation, augmentation: 'none' });

  // 19:00 UTC is 11:00 at that offset.
  expect(selectDutyEvaluation(state)).toMatchObject({
    acclimatisationState: 'B',
    maxFdpMinutes: 780,
  });
});

test('rest planned without a duty stays planned', async () => {
  const state = await migrateState({}, { current: null });

  expect(selectRestPlan(state).periods).toEqual(RELEASED_STATE.crewRest.periods);
});

test('the rest recorded after the last closed duty is still checked', async () => {
  const { earliestReportAt } = RELEASED_STATE.duty.history.at(-1).rest;

  const state = await migrateState({
    reportAt: earliestReportAt - MINUTE_MS,
    standby: null,
    sectors: [{ id: 'sector' }],
  });

  expect(selectDutyEvaluation(state).violations).toEqual(['minimumRest']);
});

test('a recorded extension still counts', async () => {
  expect(selectDutyEvaluation(await migrateState()).input.otherExtensionCountIn7Days).toBe(1);
});
