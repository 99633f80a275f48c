import { useDispatch, useSelector } from 'react-redux';
import { Icon } from '../../components/Icon.js';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/RowGroup.js';
import { TONES } from '../../constants/colors.js';
import { findCrewId } from '../../domain/crewRest/restCrews.js';
import { getCrewPattern } from '../../domain/crewRest/restPattern.js';
import { formatDuration } from '../../domain/time/formatTime.js';
import { clearRestPlan } from '../../store/crewRest/crewRestThunks.js';
import { selectDutyEvaluation } from '../../store/ftl/rosterSelectors.js';
import { formatPattern } from './restTexts.js';

function describeEffect(fdp) {
  if (!fdp?.limitAt) return { tone: 'neutral', text: 'The duty has no limit yet' };
  return fdp.appliedOption === 'inFlightRest'
    ? { tone: 'success', text: `Allows an FDP of ${formatDuration(fdp.maxFdpMinutes)}` }
    : { tone: 'caution', text: 'Does not extend the FDP' };
}

function InFlightRestRow() {
  const { tone, text } = describeEffect(useSelector(selectDutyEvaluation)?.fdp);
  const { color, icon } = TONES[tone];
  return (
    <ListRow
      title="In-flight rest"
      value={text}
      valueColor={color}
      trailing={<Icon name={icon} color={color} />}
    />
  );
}

export function RestPlanRows({ plan, onEditPattern }) {
  const dispatch = useDispatch();
  const pattern = getCrewPattern(findCrewId(plan.periods), plan.pattern);

  return (
    <RowGroup>
      <ListRow title="Pattern" value={formatPattern(pattern)} onPress={onEditPattern} />
      {plan.duty && <InFlightRestRow />}
      <ListRow
        title="Clear crew rest"
        titleColor="warning"
        trailing={<Icon name="trash-outline" color="warning" />}
        onPress={() => dispatch(clearRestPlan())}
      />
    </RowGroup>
  );
}
