import { Banner } from '../../components/Banner.js';
import {
  isInsideSector,
  isPlannedForDuty,
  listRolesWithoutRest,
} from '../../domain/crewRest/plannedRest.js';
import { findCrewId, REST_CREWS, REST_ROLES } from '../../domain/crewRest/restCrews.js';
import { getRestWindow } from '../../domain/crewRest/rotations.js';

export const CONTROLLED_REST_MESSAGE =
  'Two pilots can only take controlled rest, within your operator’s limits. It does not extend the FDP.';

/** Says why the plan as a whole does not extend the FDP. */
export function RestPlanBanner({ plan, onSplitAgain }) {
  const { periods, duty } = plan;
  const crewId = findCrewId(periods);
  const actions = [{ label: 'Split the cruise again', onPress: onSplitAgain }];

  if (!isPlannedForDuty(periods, duty)) {
    return (
      <Banner
        title={`Planned for ${REST_CREWS[crewId].label}`}
        message="The duty now has another crew, so this rest does not count."
        actions={actions}
      />
    );
  }
  if (!isInsideSector(getRestWindow(periods), plan)) {
    return (
      <Banner
        title="This rest does not fit the flight"
        message="Rest periods and alarms do not move with a delay."
        actions={actions}
      />
    );
  }
  if (crewId === 'twoPilots') return <Banner tone="primary" message={CONTROLLED_REST_MESSAGE} />;

  const missingLabels = listRolesWithoutRest(periods).map((role) => REST_ROLES[role].label);
  if (missingLabels.length === 0) return null;
  return (
    <Banner
      title={`No rest for ${missingLabels.join(' or ')}`}
      message="The FDP is extended only when everyone rests."
      actions={actions}
    />
  );
}
