import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { getRestWindow } from '../../domain/crewRest/rotations.js';
import { formatUtcDateTime } from '../../domain/time/formatTime.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import {
  selectAssignablePlan,
  selectPendingRestPlans,
} from '../../store/crewRest/crewRestSelectors.js';
import { assignPlanToDuty } from '../../store/crewRest/crewRestThunks.js';
import { dutySelected, selectDuty } from '../../store/ftl/dutyViewSlice.js';

/** Leads to the next rest when the shown `plan` is another, and to the duty that a plan belongs in. */
export function OtherRestBanner({ plan, style }) {
  const dispatch = useDispatch();
  const now = useCurrentTime(MINUTE_MS);
  const nextPlan = useSelector((state) => selectPendingRestPlans(state, now)[0]);
  const assignablePlan = useSelector((state) =>
    selectAssignablePlan(state, selectDuty(state), now),
  );

  if (assignablePlan && !plan.duty) {
    return (
      <Banner
        message="This rest was planned without a duty, so no limit counts it."
        actions={[{ label: 'Use it for my duty', onPress: () => dispatch(assignPlanToDuty()) }]}
        style={style}
      />
    );
  }
  if (!nextPlan || nextPlan.dutyId === (plan.duty?.id ?? null)) return null;
  return (
    <Banner
      tone="primary"
      icon="bed-outline"
      message={`Another crew rest is planned from ${formatUtcDateTime(getRestWindow(nextPlan.periods).startAt)}.`}
      actions={[{ label: 'Show it', onPress: () => dispatch(dutySelected(nextPlan.dutyId)) }]}
      style={style}
    />
  );
}
