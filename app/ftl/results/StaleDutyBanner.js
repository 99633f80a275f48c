import { Banner } from '../../../components/Banner.js';
import { isDutyStale } from '../../../domain/ftl/dutyPhase.js';
import { MINUTE_MS } from '../../../domain/time/units.js';
import { useCurrentTime } from '../../../hooks/useCurrentTime.js';

export function StaleDutyBanner({ duty, onNewDuty }) {
  const now = useCurrentTime(MINUTE_MS);
  if (!isDutyStale(duty, now)) return null;
  return (
    <Banner
      title="This duty was saved over a day ago"
      actions={[{ label: 'Start a new duty', onPress: onNewDuty }]}
    />
  );
}
