import { selectDuties } from '../../../store/ftl/dutiesSlice.js';
import { selectDutySettings } from '../../../store/ftl/dutySettingsSlice.js';
import { saveDuty, showDuty } from '../../../store/ftl/dutyThunks.js';
import { selectDuty } from '../../../store/ftl/dutyViewSlice.js';
import { selectDutyEvaluation } from '../../../store/ftl/rosterSelectors.js';
import { appForegrounded } from '../../../store/lifecycleActions.js';
import { selectNotice } from '../../../store/notices/noticeSlice.js';
import { flushState } from '../../../store/persistence/persistenceThunks.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';
import { buildDuty, buildDutyState, parseTime } from '../../fixtures/ftlDuties.js';
import { launchStore } from '../../support/launchStore.js';
import { seedStoredState } from '../../support/storedState.js';

async function launchWithState(state) {
  const services = createFakeServices();
  await seedStoredState(services, state);
  return { services, ...(await launchStore(services)) };
}

const listIds = (state) => selectDuties(state).map(({ id }) => id);

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(parseTime('09:00')));

test('a duty that moves to another month is stored once and in order', async () => {
  const { dispatch, getState } = await launchWithState(
    buildDutyState([buildDuty({ id: 'first' }), buildDuty({ id: 'second', day: 25 })]),
  );

  dispatch(saveDuty(buildDuty({ id: 'first', day: 30 })));

  expect(listIds(getState())).toEqual(['second', 'first']);
});

test('an edit writes only the month of its duty', async () => {
  const duties = [-60, -30, 0].map((day) => buildDuty({ day }));
  const { dispatch, services } = await launchWithState(buildDutyState(duties));
  const writeFile = jest.spyOn(services.fileStorage, 'writeFile');

  dispatch(saveDuty({ ...duties[1], plannedExtension: true }));
  await dispatch(flushState());

  const paths = writeFile.mock.calls.map(([path]) => path).filter((path) => path.endsWith('.json'));
  expect(paths).toEqual([expect.stringContaining('duties.2026-12')]);
});

test('an edit withdraws the undo of an earlier edit', async () => {
  const { dispatch, getState } = await launchWithState(buildDutyState(buildDuty()));
  dispatch(saveDuty(buildDuty(), { code: 'sectorDeleted' }));

  dispatch(saveDuty(buildDuty()));

  expect(selectNotice(getState())).toBeNull();
});

test('a stored duty that lacks fields takes their defaults', async () => {
  const { id, reportAt } = buildDuty();
  const duties = { '2027-01': [{ id, reportAt, sectors: [{ id: 'sector' }] }] };

  const { getState } = await launchWithState({ ...buildDutyState(null), duties });

  expect(selectDutyEvaluation(getState())).toMatchObject({ maxFdpMinutes: 780, status: null });
});

describe('a stored duty without any time', () => {
  const state = buildDutyState(buildDuty({ id: 'whole' }), { knownFromDate: '2027-01-01' });
  state.duties['2027-01'].push({ id: 'damaged', sectors: [{ id: 'sector' }] });

  test('costs no other duty', async () => {
    expect(listIds((await launchWithState(state)).getState())).toEqual(['whole']);
  });

  test('withdraws the confirmation that the roster is complete', async () => {
    expect(selectDutySettings((await launchWithState(state)).getState()).knownFromDate).toBeNull();
  });
});

test.each([
  ['09:20', 'tomorrow'],
  ['09:40', 'today'],
])('on return to the app at %s, the duty of %s is shown', async (time, expectedId) => {
  const duties = [buildDuty({ id: 'today' }), buildDuty({ id: 'tomorrow', day: 1 })];
  const { dispatch, getState } = await launchWithState(buildDutyState(duties));
  dispatch(showDuty('tomorrow'));

  Date.now.mockReturnValue(parseTime(time));
  dispatch(appForegrounded());

  expect(selectDuty(getState()).id).toBe(expectedId);
});
