import { useDispatch, useSelector, useStore } from 'react-redux';
import { useSheet } from '../../hooks/useSheet.js';
import { selectNeedsDutySetup } from '../../store/ftl/dutySettingsSlice.js';
import { askForDutySetup } from '../../store/ftl/dutyThunks.js';
import { selectDutyView } from '../../store/ftl/dutyViewSlice.js';
import { DutyView } from './DutyView.js';
import { NewDutySheet } from './report/NewDutySheet.js';
import { RosterView } from './roster/RosterView.js';

/** The FTL tab. Role and home base are asked before the first duty. */
export function DutyScreen() {
  const dispatch = useDispatch();
  const view = useSelector(selectDutyView);
  const store = useStore();
  const newDutySheet = useSheet();

  function openNewDuty(date) {
    if (selectNeedsDutySetup(store.getState())) dispatch(askForDutySetup());
    else newDutySheet.open(date);
  }

  return (
    <>
      {view === 'duty' ? (
        <DutyView onNewDuty={openNewDuty} />
      ) : (
        <RosterView onNewDuty={openNewDuty} />
      )}
      {newDutySheet.isOpen && (
        <NewDutySheet
          date={newDutySheet.value}
          asksSectorTimes={view === 'roster'}
          onClose={newDutySheet.close}
        />
      )}
    </>
  );
}
