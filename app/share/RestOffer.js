import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { formatTimeRange } from '../../domain/crewRest/rotations.js';
import { arePlansConflicting, listAlarmChanges } from '../../domain/share/sharedRest.js';
import { formatUtcTime } from '../../domain/time/formatTime.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { selectRestAlertMinutes } from '../../store/crewRest/crewRestSlice.js';
import { restPlanChosen } from '../../store/share/offersSlice.js';
import { SummaryList } from './SummaryList.js';

const PLAN_OPTIONS = [
  { value: false, label: 'Keep my rest' },
  { value: true, label: 'Use shared rest' },
];

function describeAlarmChange({ crewLabel, alarmTimes, nextAlarmTimes }) {
  const [timesText, nextTimesText] = [alarmTimes, nextAlarmTimes].map((instants) =>
    instants.map(formatUtcTime).join(' and '),
  );
  const alarmText = `Your ${timesText} alarm for ${crewLabel}`;
  if (nextTimesText === '') return `${alarmText} will be removed.`;
  if (nextTimesText === timesText) return `${alarmText} stays set.`;
  return `${alarmText} moves to ${nextTimesText}.`;
}

/** The crew rest of selectDutyOfferOutcome, with the choice between two different plans. */
export function RestOffer({ outcome: { ownPlan, restPlan, usesSharedPlan }, sharedPlan }) {
  const dispatch = useDispatch();
  const now = useCurrentTime(MINUTE_MS);
  const restAlertMinutes = useSelector(selectRestAlertMinutes);
  const alarmText = listAlarmChanges(ownPlan.periods, restPlan.periods, { restAlertMinutes, now })
    .map(describeAlarmChange)
    .join(' ');
  const periodRows = restPlan.periods.map((period) => ({
    label: period.crewLabel,
    value: formatTimeRange(period),
  }));

  return (
    <>
      {arePlansConflicting(ownPlan, sharedPlan) && (
        <SegmentedControl
          label="Crew rest"
          options={PLAN_OPTIONS}
          value={usesSharedPlan}
          onChange={(value) => dispatch(restPlanChosen(value))}
        />
      )}
      {alarmText !== '' && (
        <Banner tone={usesSharedPlan ? 'caution' : 'neutral'} icon="alarm" message={alarmText} />
      )}
      {periodRows.length > 0 && (
        <SummaryList
          title={`${usesSharedPlan ? 'Shared crew rest' : 'Your crew rest stays'} · UTC`}
          rows={periodRows}
        />
      )}
    </>
  );
}
