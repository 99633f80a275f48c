import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { ConfirmSheet } from '../../components/ConfirmSheet.js';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { TwoColumnBody } from '../../components/ScreenBody.js';
import { StatusView } from '../../components/StatusView.js';
import { findCrewId, REST_CREWS } from '../../domain/crewRest/restCrews.js';
import { useIsTablet } from '../../hooks/useIsTablet.js';
import { selectRestPlan } from '../../store/crewRest/crewRestSelectors.js';
import { restPeriodsReplaced } from '../../store/crewRest/crewRestSlice.js';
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
  const [isSplitSheetOpen, setIsSplitSheetOpen] = useState(false);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const { periods } = plan;
  const hasPeriods = periods.length > 0;
  const openSplitSheet = () => setIsSplitSheetOpen(true);

  const planActions = hasPeriods && (
    <>
      <IconButton icon="create-outline" label="Split again" onPress={openSplitSheet} />
      <IconButton
        icon="trash-outline"
        label="Clear crew rest"
        onPress={() => setIsConfirmingClear(true)}
      />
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
              <RestPlanBanner plan={plan} onSplitAgain={openSplitSheet} />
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
          <Button label="Plan crew rest" onPress={openSplitSheet} />
        </StatusView>
      )}
      {isSplitSheetOpen && (
        <SplitCruiseSheet plan={plan} onClose={() => setIsSplitSheetOpen(false)} />
      )}
      {isConfirmingClear && (
        <ConfirmSheet
          title="Clear crew rest?"
          message="This removes every period, cancels the alarms and stops the cruise timer."
          confirmLabel="Clear"
          onConfirm={() => dispatch(restPeriodsReplaced([]))}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </Screen>
  );
}
