import { useDispatch, useSelector } from 'react-redux';
import { StatusStrip } from '../../../components/StatusStrip.js';
import { selectCatalog } from '../../../store/handbook/handbookApi.js';
import {
  requestTimerAlerts,
  selectNeedsAlertPrompt,
} from '../../../store/procedures/timerAlertsSlice.js';

const selectHasTimers = (state) =>
  selectCatalog(state)?.documents.some(({ hasTimers }) => hasTimers);

/** The system's prompt would cover a procedure, so it opens only with a tap on this bar. */
export function AlertPermissionStrip() {
  const dispatch = useDispatch();
  const needsPrompt = useSelector(selectNeedsAlertPrompt);
  const hasTimers = useSelector(selectHasTimers);
  if (!needsPrompt || !hasTimers) return null;

  return (
    <StatusStrip
      icon="notifications-outline"
      message="Timed steps need notifications to sound."
      actionLabel="Allow"
      onPress={() => dispatch(requestTimerAlerts())}
    />
  );
}
