import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { StatusView } from '../../components/StatusView.js';
import { findPrecedingRest } from '../../domain/ftl/history.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { selectDutyHistory } from '../../store/ftl/dutySlice.js';
import { formatRestTime } from './rest/restText.js';

function NextReportBanner() {
  const now = useCurrentTime(MINUTE_MS);
  const rest = findPrecedingRest(useSelector(selectDutyHistory));
  if (rest === null || rest.earliestReportAt <= now) return null;
  return (
    <Banner
      tone="primary"
      icon="moon"
      title="Earliest next report"
      message={formatRestTime(rest.earliestReportAt, rest.offsetMinutes)}
    />
  );
}

export function NoDutyView({ onNewDuty }) {
  const navigation = useNavigation();
  return (
    <StatusView
      icon="time-outline"
      title="No duty entered"
      message="Your report time and number of sectors give the latest on-blocks."
    >
      <NextReportBanner />
      <Button label="Enter report time" onPress={onNewDuty} />
      <Button
        label="Duty history"
        variant="secondary"
        onPress={() => navigation.navigate('DutyHistory')}
      />
    </StatusView>
  );
}
