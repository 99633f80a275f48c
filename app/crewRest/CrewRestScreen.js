import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { IconButton } from '../../components/IconButton.js';
import { Prompt } from '../../components/Prompt.js';
import { Screen } from '../../components/Screen.js';
import { TwoColumnBody } from '../../components/ScreenBody.js';
import { StatusView } from '../../components/StatusView.js';
import { findCrewId, REST_CREWS } from '../../domain/crewRest/restCrews.js';
import { useIsTablet } from '../../hooks/useIsTablet.js';
import { useSheet } from '../../hooks/useSheet.js';
import { selectRestPlan } from '../../store/crewRest/crewRestSelectors.js';
import { replaceRestPeriods } from '../../store/crewRest/crewRestThunks.js';
import { ShareButton } from '../share/ShareButton.js';
import { CruiseTimerCard } from './CruiseTimerCard.js';
import { NextRotationCard } from './NextRotationCard.js';
import { RestPeriodList } from './RestPeriodList.js';
import { RestPlanBanner } from './RestPlanBanner.js';
import { SplitCruiseSheet } from './SplitCruiseSheet.js';

function formatSubtitle({ periods, duty, sector }) {
  const parts = [
    sector && `Sector ${duty.sectors.indexOf(sector) + 1}`,
    REST_CREWS[findCrewId(periods)]?.label,
    'All times UTC',
  ];
  return parts.filter(Boolean).join(' · ');
}

export function CrewRestScreen() {
  const dispatch = useDispatch();
  const isTablet = useIsTablet();
  const plan = useSelector(selectRestPlan);
  const splitSheet = useSheet();
  const clearPrompt = useSheet();
  const { periods } = plan;
  const hasPeriods = periods.length > 0;

  const planActions = hasPeriods && (
    <>
      <IconButton icon="create-outline" label="Split again" onPress={splitSheet.open} />
      <IconButton icon="trash-outline" label="Clear crew rest" onPress={clearPrompt.open} />
    </>
  );
  const actions = (
    <>
      {planActions}
      <ShareButton kind="duty" />
    </>
  );

  return (
    <Screen title="Crew rest" subtitle={formatSubtitle(plan)} actions={actions}>
      {hasPeriods ? (
        <TwoColumnBody
          primary={
            <>
              <NextRotationCard periods={periods} />
              <RestPlanBanner plan={plan} onSplitAgain={splitSheet.open} />
              {isTablet && <CruiseTimerCard />}
            </>
          }
          secondary={
            <>
              <RestPeriodList plan={plan} />
              {!isTablet && <CruiseTimerCard />}
            </>
          }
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
      {clearPrompt.isOpen && (
        <Prompt
          title="Clear crew rest?"
          message="This removes every period, cancels the alarms and stops the cruise timer."
          actions={[
            {
              label: 'Clear',
              variant: 'destructive',
              onPress: () => dispatch(replaceRestPeriods([])),
            },
          ]}
          onClose={clearPrompt.close}
        />
      )}
    </Screen>
  );
}
