import { configureStore } from '@reduxjs/toolkit';
import {
  crewRestSectorSelected,
  dutyClosed,
  dutyEdited,
  dutyReplaced,
  dutySlice,
  dutyStarted,
  selectDuty,
  selectDutyHistory,
  selectDutyPresets,
} from '../../../store/ftl/dutySlice.js';
import { editDuty } from '../../../store/ftl/dutyThunks.js';
import { noticeShown, noticeSlice, selectNotice } from '../../../store/notices/noticeSlice.js';
import { buildDuty, buildRecord } from '../../fixtures/ftlDuties.js';

function getStateAfter(...actions) {
  const store = configureStore({
    reducer: { duty: dutySlice.reducer, notice: noticeSlice.reducer },
  });
  [dutyStarted(buildDuty()), ...actions].forEach((action) => store.dispatch(action));
  return store.getState();
}

test('closing a duty twice records it once', () => {
  const closeAction = dutyClosed([buildRecord(0, { dutyId: 'duty' })]);
  expect(selectDutyHistory(getStateAfter(closeAction, closeAction))).toHaveLength(1);
});

test('closing a duty that was received again replaces its records', () => {
  const [firstRecord, secondRecord] = [0, 1].map((dayCount) =>
    buildRecord(dayCount, { dutyId: 'duty' }),
  );

  const state = getStateAfter(
    dutyClosed([firstRecord]),
    dutyReplaced(buildDuty()),
    dutyClosed([secondRecord]),
  );

  expect(selectDutyHistory(state)).toEqual([secondRecord]);
});

test('only the last selected sector carries the crew rest', () => {
  const state = getStateAfter(
    crewRestSectorSelected('sector-1'),
    crewRestSectorSelected('sector-2'),
  );
  expect(selectDuty(state).sectors.map((sector) => sector.carriesCrewRest)).toEqual([false, true]);
});

test('ignores an edit of another duty', () => {
  expect(selectDuty(getStateAfter(dutyEdited({ id: 'other', crewType: 'CC' })))).toEqual(
    buildDuty(),
  );
});

test('an edit withdraws the undo of an earlier edit', () => {
  const notice = { message: 'Sector 1 deleted', undoAction: dutyEdited({ id: 'duty' }) };
  expect(
    selectNotice(getStateAfter(noticeShown(notice), editDuty({ id: 'duty', crewType: 'CC' }))),
  ).toBeNull();
});

test('the crew type of an unconfirmed received duty does not preset the next duty', () => {
  const state = getStateAfter(
    dutyReplaced(buildDuty({ crewType: 'CC', needsConfirmation: true })),
    dutyEdited({ id: 'duty' }),
  );
  expect(selectDutyPresets(state).crewType).toBe('FC');
});
