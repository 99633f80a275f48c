import { Banner } from '../../components/Banner.js';
import {
  isPlanOutsideCruise,
  isPlannedForDuty,
  listRolesWithoutRest,
} from '../../domain/crewRest/plannedRest.js';
import { findCrewId, REST_ROLES } from '../../domain/crewRest/restCrews.js';
import { OutsideCruiseBanner } from './OutsideCruiseBanner.js';
import { CONTROLLED_REST_MESSAGE, CREW_LABELS } from './restTexts.js';

/** Says why the plan, or a part of it, does not extend the FDP. */
export function RestPlanBanner({ plan, onSplitAgain }) {
  const { periods, duty } = plan;
  const crewId = findCrewId(periods);
  const splitAction = { label: 'Split again', onPress: onSplitAgain };

  if (!isPlannedForDuty(periods, duty)) {
    return (
      <Banner
        title={`Planned for ${CREW_LABELS[crewId]}`}
        message="Your duty has another crew, so this rest does not count for your limit."
        actions={[splitAction]}
      />
    );
  }
  if (isPlanOutsideCruise(plan)) return <OutsideCruiseBanner plan={plan} action={splitAction} />;
  if (crewId === 'twoPilots') return <Banner tone="primary" message={CONTROLLED_REST_MESSAGE} />;

  const missingLabels = listRolesWithoutRest(periods).map((role) => REST_ROLES[role].label);
  if (missingLabels.length === 0) return null;
  return (
    <Banner
      title={`No rest for ${missingLabels.join(' or ')}`}
      message="The FDP is extended only when everyone rests."
      actions={[splitAction]}
    />
  );
}
