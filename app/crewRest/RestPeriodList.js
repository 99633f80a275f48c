import { useDispatch, useSelector } from 'react-redux';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/RowGroup.js';
import { getAlarmState } from '../../domain/crewRest/alarmState.js';
import { findPeriodFailure } from '../../domain/crewRest/plannedRest.js';
import { getAlarmAt } from '../../domain/crewRest/restNotifications.js';
import { MAX_PERIOD_COUNT } from '../../domain/crewRest/restPlanSchema.js';
import { listRotationTimes } from '../../domain/crewRest/rotations.js';
import { DAY_MS } from '../../domain/time/units.js';
import { useLastPassedInstant } from '../../hooks/useClockValue.js';
import { selectAlarmStatus } from '../../store/crewRest/alarmStatusSlice.js';
import { toggleRestAlarm } from '../../store/crewRest/alarmThunks.js';
import { selectRestAlertMinutes } from '../../store/crewRest/crewRestSlice.js';
import { RestPeriodRow } from './RestPeriodRow.js';

/** `onEditPeriod` receives the id of a period, or null for a new one. */
export function RestPeriodList({ plan, onEditPeriod }) {
  const { periods } = plan;
  const dispatch = useDispatch();
  const restAlertMinutes = useSelector(selectRestAlertMinutes);
  const alarmStatus = useSelector(selectAlarmStatus);
  const laterDayWarningEndTimes = periods.map(
    (period) => getAlarmAt(period, restAlertMinutes) - DAY_MS,
  );
  const now = useLastPassedInstant([...listRotationTimes(periods), ...laterDayWarningEndTimes]);
  const alertText = restAlertMinutes === 0 ? 'at' : `${restAlertMinutes} min before`;

  return (
    <RowGroup label={`Rest periods · alarm ${alertText} the end`}>
      {periods.map((period) => (
        <RestPeriodRow
          key={period.id}
          period={period}
          now={now}
          failure={findPeriodFailure(period, plan)}
          alarm={getAlarmState(period, { restAlertMinutes, alarmStatus, now })}
          onPress={() => onEditPeriod(period.id)}
          onToggleAlarm={(alarmOn) => dispatch(toggleRestAlarm(period.id, alarmOn))}
        />
      ))}
      {periods.length < MAX_PERIOD_COUNT && (
        <ListRow
          icon="add"
          title="Add period"
          titleWeight="medium"
          titleColor="primary"
          trailing={null}
          onPress={() => onEditPeriod(null)}
        />
      )}
    </RowGroup>
  );
}
