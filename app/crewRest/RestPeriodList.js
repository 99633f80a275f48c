import { useDispatch, useSelector } from 'react-redux';
import { RowGroup } from '../../components/RowGroup.js';
import { getAlarmState } from '../../domain/crewRest/alarmState.js';
import { findPeriodViolation } from '../../domain/crewRest/plannedRest.js';
import { getAlarmAt } from '../../domain/crewRest/restNotifications.js';
import { listRotationTimes } from '../../domain/crewRest/rotations.js';
import { DAY_MS } from '../../domain/time/units.js';
import { useLastPassedInstant } from '../../hooks/useLastPassedInstant.js';
import { useSheet } from '../../hooks/useSheet.js';
import { selectAlarmStatus } from '../../store/crewRest/alarmStatusSlice.js';
import { toggleRestAlarm } from '../../store/crewRest/alarmThunks.js';
import { selectRestAlertMinutes } from '../../store/crewRest/crewRestSelectors.js';
import { RestPeriodRow } from './RestPeriodRow.js';
import { RestPeriodSheet } from './RestPeriodSheet.js';

export function RestPeriodList({ plan }) {
  const { periods } = plan;
  const dispatch = useDispatch();
  const restAlertMinutes = useSelector(selectRestAlertMinutes);
  const alarmStatus = useSelector(selectAlarmStatus);
  const laterDayWarningEndTimes = periods.map(
    (period) => getAlarmAt(period, restAlertMinutes) - DAY_MS,
  );
  const now = useLastPassedInstant([...listRotationTimes(periods), ...laterDayWarningEndTimes]);
  const periodSheet = useSheet();
  const editedPeriod = periods.find(({ id }) => id === periodSheet.value);
  const alertText = restAlertMinutes === 0 ? 'at' : `${restAlertMinutes} min before`;

  return (
    <>
      <RowGroup label={`Rest periods · alarm ${alertText} the end`}>
        {periods.map((period) => (
          <RestPeriodRow
            key={period.id}
            period={period}
            now={now}
            violation={findPeriodViolation(period, plan)}
            alarm={getAlarmState(period, { restAlertMinutes, alarmStatus, now })}
            onPress={() => periodSheet.open(period.id)}
            onToggleAlarm={(alarmOn) => dispatch(toggleRestAlarm(period.id, alarmOn))}
          />
        ))}
      </RowGroup>
      {editedPeriod && (
        <RestPeriodSheet period={editedPeriod} periods={periods} onClose={periodSheet.close} />
      )}
    </>
  );
}
