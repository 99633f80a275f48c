import { useSelector } from 'react-redux';
import { createLazyComponent } from '../../components/createLazyComponent.js';
import { selectNeedsDutySetup } from '../../store/ftl/dutySettingsSlice.js';
import { selectRequest } from '../../store/requests/requestsSlice.js';
import { selectRosterCalendar } from '../../store/roster/importSettingsSlice.js';
import { IMPORT_REQUEST } from '../../store/roster/sourceThunks.js';

const CalendarStrip = createLazyComponent(() => require('./CalendarStrip.js').CalendarStrip);

/** What waits in the roster calendar. It shows on FTL, except during an import. */
export function RosterStrip({ activeTabId }) {
  const calendar = useSelector(selectRosterCalendar);
  const isImporting = useSelector(
    (state) => selectRequest(state, IMPORT_REQUEST).status !== 'idle',
  );
  const needsSetup = useSelector(selectNeedsDutySetup);
  if (!calendar || activeTabId !== 'FTL' || isImporting || needsSetup) return null;
  return <CalendarStrip calendar={calendar} />;
}
