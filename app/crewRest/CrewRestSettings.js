import { useDispatch, useSelector } from 'react-redux';
import { ListRow } from '../../components/ListRow.js';
import { NumberEntrySheet } from '../../components/NumberEntrySheet.js';
import { RowGroup } from '../../components/RowGroup.js';
import {
  MAX_REST_ALERT_MINUTES,
  TEST_ALARM_DELAY_SECONDS,
} from '../../domain/crewRest/restNotifications.js';
import { useSheet } from '../../hooks/useSheet.js';
import { cancelTestAlarm, scheduleTestAlarm } from '../../store/crewRest/alarmThunks.js';
import { restAlertChanged, selectRestAlertMinutes } from '../../store/crewRest/crewRestSlice.js';
import { TestAlarmSheet } from './TestAlarmSheet.js';

export function CrewRestSettings() {
  const dispatch = useDispatch();
  const restAlertMinutes = useSelector(selectRestAlertMinutes);
  const alertSheet = useSheet();
  const testAlarmSheet = useSheet();

  function handleEndTest() {
    dispatch(cancelTestAlarm());
    testAlarmSheet.close();
  }

  return (
    <>
      <RowGroup label="Crew rest">
        <ListRow
          icon="bed-outline"
          title="Rest alert"
          subtitle="Before a period ends"
          value={`${restAlertMinutes} min`}
          onPress={alertSheet.open}
        />
        <ListRow
          icon="alarm-outline"
          title="Test alarm"
          subtitle={`Rings after ${TEST_ALARM_DELAY_SECONDS} seconds`}
          onPress={async () => testAlarmSheet.open(await dispatch(scheduleTestAlarm()))}
        />
      </RowGroup>
      {alertSheet.isOpen && (
        <NumberEntrySheet
          title="Rest alert"
          unit="min"
          value={restAlertMinutes}
          min={0}
          max={MAX_REST_ALERT_MINUTES}
          onSubmit={(minutes) => dispatch(restAlertChanged(minutes))}
          onClose={alertSheet.close}
        />
      )}
      {testAlarmSheet.isOpen && (
        <TestAlarmSheet alarm={testAlarmSheet.value} onClose={handleEndTest} />
      )}
    </>
  );
}
