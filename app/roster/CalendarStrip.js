import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { StatusStrip } from '../../components/StatusStrip.js';
import { isChange } from '../../domain/roster/assessImport.js';
import { formatCount } from '../../domain/text/formatNumber.js';
import { selectRequest } from '../../store/requests/requestsSlice.js';
import { selectImportPlan, selectImportReview } from '../../store/roster/reviewSelectors.js';
import { REFRESH_REQUEST } from '../../store/roster/sourceThunks.js';

function ChangeStrip({ source, ...stripProps }) {
  const { entries, newFindings, unreadEvents } = useSelector((state) =>
    selectImportReview(state, source),
  );
  const changedEntries = entries.filter(isChange);
  const isUnchecked =
    unreadEvents.length > 0 ||
    changedEntries.some(({ duty, result }) => duty.type === 'flight' && result.status === null);
  const quietEffect = isUnchecked ? 'not checked yet' : 'no new finding';
  const effect =
    newFindings.length > 0 ? formatCount(newFindings.length, 'new finding') : quietEffect;

  return (
    <StatusStrip
      {...stripProps}
      tone={newFindings.length > 0 ? 'warning' : 'caution'}
      message={`Roster changed: ${formatCount(changedEntries.length, 'duty', 'duties')}, ${effect}`}
    />
  );
}

export function CalendarStrip({ calendar }) {
  const navigation = useNavigation();
  const { result: source, failure } = useSelector((state) => selectRequest(state, REFRESH_REQUEST));
  const plan = useSelector((state) => source && selectImportPlan(state, source));
  const stripProps = {
    tone: 'caution',
    actionLabel: 'Review',
    onPress: () => navigation.navigate('FTL', { screen: 'RosterImport', params: { calendar } }),
  };

  if (failure) {
    return <StatusStrip {...stripProps} message="Your roster calendar could not be read" />;
  }
  if (!plan) return null;
  if (plan.entries.some(isChange)) return <ChangeStrip {...stripProps} source={source} />;
  if (!plan.changes) {
    return <StatusStrip {...stripProps} message="Your roster calendar holds no duty" />;
  }
  const eventCount = plan.unreadEvents.length;
  return (
    eventCount > 0 && (
      <StatusStrip
        {...stripProps}
        message={`${formatCount(eventCount, 'calendar event')} to check`}
      />
    )
  );
}
