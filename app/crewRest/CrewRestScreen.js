import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { StatusView } from '../../components/StatusView.js';
import { SPACING } from '../../constants/layout.js';
import { findCrewId } from '../../domain/crewRest/restCrews.js';
import { getPlannedCruise } from '../../domain/crewRest/restPattern.js';
import { joinTexts } from '../../domain/text/joinTexts.js';
import { useSheet } from '../../hooks/useSheet.js';
import { selectRestPlan } from '../../store/crewRest/crewRestSelectors.js';
import { saveSplit } from '../../store/crewRest/crewRestThunks.js';
import { formatRoute, formatSectorName } from '../ftl/dutyText.js';
import { ShareButton } from '../share/ShareButton.js';
import { OtherRestBanner } from './OtherRestBanner.js';
import { PatternSheet } from './PatternSheet.js';
import { RestPeriodSheet } from './RestPeriodSheet.js';
import { RestPlanBody } from './RestPlanBody.js';
import { CREW_LABELS } from './restTexts.js';
import { SplitCruiseSheet } from './SplitCruiseSheet.js';

const formatSubtitle = ({ periods, duty, sector }) =>
  joinTexts([
    sector ? formatSectorName(sector, duty) : duty && formatRoute(duty.sectors),
    CREW_LABELS[findCrewId(periods)],
    'All times UTC',
  ]);

export function CrewRestScreen() {
  const dispatch = useDispatch();
  const plan = useSelector(selectRestPlan);
  const splitSheet = useSheet();
  const periodSheet = useSheet();
  const patternSheet = useSheet();
  const hasPeriods = plan.periods.length > 0;

  const actions = (
    <>
      {hasPeriods && (
        <IconButton icon="create-outline" label="Split again" onPress={splitSheet.open} />
      )}
      <ShareButton kind="duty" />
    </>
  );

  return (
    <Screen title="Crew rest" subtitle={formatSubtitle(plan)} actions={actions}>
      <OtherRestBanner plan={plan} style={styles.banner} />
      {hasPeriods ? (
        <RestPlanBody
          plan={plan}
          onSplitAgain={splitSheet.open}
          onEditPeriod={periodSheet.open}
          onEditPattern={patternSheet.open}
        />
      ) : (
        <StatusView
          icon="bed-outline"
          title="No rest planned"
          message="Split the cruise between the crew, then set an alarm for your own period."
        >
          <Button label="Plan crew rest" onPress={splitSheet.open} />
        </StatusView>
      )}
      {splitSheet.isOpen && <SplitCruiseSheet plan={plan} onClose={splitSheet.close} />}
      {periodSheet.isOpen && (
        <RestPeriodSheet
          plan={plan}
          savedPeriod={plan.periods.find(({ id }) => id === periodSheet.value)}
          onClose={periodSheet.close}
        />
      )}
      {patternSheet.isOpen && (
        <PatternSheet
          crewId={findCrewId(plan.periods)}
          cruise={getPlannedCruise(plan)}
          previousPeriods={plan.periods}
          initialPattern={plan.pattern}
          onSubmit={(split) => dispatch(saveSplit({ ...plan, ...split }))}
          onClose={patternSheet.close}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
