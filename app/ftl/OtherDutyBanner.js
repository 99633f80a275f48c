import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { findCurrentDuty, isDutyStale, mayBeRunning } from '../../domain/ftl/dutyPhase.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { selectDuties } from '../../store/ftl/dutiesSlice.js';
import { showDuty } from '../../store/ftl/dutyThunks.js';

/** Says that the shown duty is not the running one, or is old. */
export function OtherDutyBanner({ duty, onNewDuty }) {
  const dispatch = useDispatch();
  const now = useCurrentTime(MINUTE_MS);
  const currentDuty = findCurrentDuty(useSelector(selectDuties), now);

  if (currentDuty && currentDuty.id !== duty.id && mayBeRunning(currentDuty, now)) {
    return (
      <Banner
        tone="primary"
        title="This is not your current duty"
        actions={[{ label: 'Show the current duty', onPress: () => dispatch(showDuty(null)) }]}
      />
    );
  }
  if (currentDuty?.id !== duty.id || !isDutyStale(duty, now)) return null;
  return (
    <Banner
      title="This duty was saved over a day ago"
      actions={[{ label: 'Start a new duty', onPress: onNewDuty }]}
    />
  );
}
