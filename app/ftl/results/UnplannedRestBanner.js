import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner.js';
import { buildPlan } from '../../../domain/crewRest/cruiseTimes.js';
import { planSuggestedRest } from '../../../domain/crewRest/planSuggestedRest.js';
import { getDelayMinutes } from '../../../domain/ftl/delays.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { selectLastCrew, selectLastPattern } from '../../../store/crewRest/crewRestSlice.js';
import { saveSuggestedRest } from '../../../store/crewRest/crewRestThunks.js';
import { showDuty } from '../../../store/ftl/dutyThunks.js';
import { SplitCruiseSheet } from '../../crewRest/SplitCruiseSheet.js';
import { PILOT_COUNT_LABELS } from '../dutyText.js';
import { CrewSheet } from '../report/CrewSheet.js';
import { useDutyClocks } from '../useDutyClocks.js';
import { useEditDuty } from '../useEditDuty.js';

/** An imported duty names no crew, so a long flight starts out over the limit for two pilots. */
function PilotCountBanner({ duty }) {
  const dispatch = useDispatch();
  const editDuty = useEditDuty(duty);
  const lastCrew = useSelector(selectLastCrew);
  const lastPattern = useSelector(selectLastPattern);

  function createAction(augmentation) {
    const crew = { ...lastCrew, augmentation };
    const plannedDuty = planSuggestedRest({ ...duty, ...crew, crewType: 'FC' }, lastPattern);
    const saveCrew = () =>
      duty.crewType === 'FC' ? dispatch(saveSuggestedRest(duty, plannedDuty)) : editDuty(crew);
    return plannedDuty && { label: PILOT_COUNT_LABELS[augmentation], onPress: saveCrew };
  }

  const actions = ['3FC', '4FC'].map(createAction);
  if (actions.includes(null)) return null;
  return (
    <Banner
      tone="primary"
      icon="bed"
      title="More than 2 pilots?"
      message="In-flight rest extends this limit."
      actions={actions}
    />
  );
}

function PlanRestBanner({ evaluation }) {
  const { duty, limitWithRestAt } = evaluation;
  const dispatch = useDispatch();
  const editDuty = useEditDuty(duty);
  const lastPattern = useSelector(selectLastPattern);
  const clock = useDutyClocks(evaluation).limit;
  const splitSheet = useSheet();
  const crewSheet = useSheet();
  const isCabinCrew = duty.crewType === 'CC';
  const restText = isCabinCrew
    ? `1:30 of class ${duty.cabinFacilityClass} rest`
    : `class ${duty.facilityClass} rest`;

  function planRest() {
    dispatch(showDuty(duty.id));
    // The cabin limit grows with the length of the rest, so cabin crew confirm their times.
    const plannedDuty = !isCabinCrew && planSuggestedRest(duty, lastPattern);
    if (plannedDuty) dispatch(saveSuggestedRest(duty, plannedDuty));
    else splitSheet.open();
  }

  return (
    <>
      <Banner
        tone="primary"
        icon="bed"
        title="No in-flight rest counted"
        message={`With ${restText}: ${clock.formatWeekdayTime(limitWithRestAt)}`}
        actions={[
          { label: 'Plan rest', onPress: planRest },
          { label: 'Change class', onPress: crewSheet.open },
        ]}
      />
      {splitSheet.isOpen && (
        <SplitCruiseSheet plan={buildPlan(duty.restPlan, duty)} onClose={splitSheet.close} />
      )}
      {crewSheet.isOpen && (
        <CrewSheet duty={duty} editsReport={false} onChange={editDuty} onClose={crewSheet.close} />
      )}
    </>
  );
}

/** Leads to the limit of an augmented crew, while the duty has no rest plan for it. */
export function UnplannedRestBanner({ evaluation }) {
  const { duty, fdp, limitWithRestAt } = evaluation;
  if (limitWithRestAt !== null) return <PlanRestBanner evaluation={evaluation} />;
  const isScheduledOverLimit =
    fdp.marginStatus === 'red' && duty.sectors.every((sector) => getDelayMinutes(sector) <= 0);
  return duty.augmentation === 'none' && isScheduledOverLimit && <PilotCountBanner duty={duty} />;
}
