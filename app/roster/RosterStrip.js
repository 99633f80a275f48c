import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { StatusStrip } from '../../components/StatusStrip.js';
import { formatCount } from '../../domain/text/formatNumber.js';
import { selectNeedsDutySetup } from '../../store/ftl/dutySettingsSlice.js';
import { selectRequest } from '../../store/requests/requestsSlice.js';
import { selectRosterCalendar } from '../../store/roster/importSettingsSlice.js';
import { summarizeRefresh } from '../../store/roster/reviewImport.js';
import { CALENDAR_REFRESH_KEY, IMPORT_KEY } from '../../store/roster/sourceThunks.js';
import { useSourceCheck } from './useSourceCheck.js';

function describeSummary({ hasDuties, changeCount, unreadCount, newFindingCount, isChecked }) {
  if (!hasDuties) return { message: 'Your roster calendar holds no duty' };
  if (changeCount === 0) {
    return unreadCount > 0 && { message: `${formatCount(unreadCount, 'calendar event')} to check` };
  }
  const changeText = `Roster changed: ${formatCount(changeCount, 'duty', 'duties')}`;
  if (newFindingCount > 0) {
    return {
      tone: 'warning',
      message: `${changeText}, ${formatCount(newFindingCount, 'new finding')}`,
    };
  }
  return { message: `${changeText}, ${isChecked ? 'no new finding' : 'not checked yet'}` };
}

/** It stays mounted while hidden, so that a return to FTL checks nothing again. */
function CalendarStrip({ calendar, isHidden }) {
  const navigation = useNavigation();
  const refresh = useSelector((state) => selectRequest(state, CALENDAR_REFRESH_KEY));
  const check = useSourceCheck(summarizeRefresh, isHidden ? null : refresh.result);
  const description =
    refresh.failure || check.failure
      ? { message: 'Your roster calendar could not be read' }
      : check.result && describeSummary(check.result);
  if (isHidden || !description) return null;

  return (
    <StatusStrip
      tone="caution"
      actionLabel="Review"
      onPress={() => navigation.navigate('FTL', { screen: 'RosterImport', params: { calendar } })}
      {...description}
    />
  );
}

/** What waits in the roster calendar. It shows on FTL, except during an import. */
export function RosterStrip({ activeTabId }) {
  const calendar = useSelector(selectRosterCalendar);
  const isImporting = useSelector((state) => selectRequest(state, IMPORT_KEY).status !== 'idle');
  const needsSetup = useSelector(selectNeedsDutySetup);
  if (!calendar || isImporting || needsSetup) return null;
  return <CalendarStrip calendar={calendar} isHidden={activeTabId !== 'FTL'} />;
}
