import { useWindowDimensions } from 'react-native';
import { Card } from '../../components/Card.js';
import { ScreenBody, TwoColumnBody } from '../../components/ScreenBody.js';
import { TextScale } from '../../components/TextScale.js';
import { useIsPortraitTablet, useIsTablet } from '../../hooks/useIsTablet.js';
import { CruiseTimer } from './CruiseTimer.js';
import { NextRotationCard } from './NextRotationCard.js';
import { RestPeriodList } from './RestPeriodList.js';
import { RestPlanBanner } from './RestPlanBanner.js';
import { RestPlanRows } from './RestPlanRows.js';
import { RestTimeline } from './RestTimeline.js';

// On a tablet, the lanes together take this fraction of the window's height.
const LANES_HEIGHT_FRACTION = 0.18;

/** A rotation of the tablet mounts this content anew, so the screen holds its sheets. */
export function RestPlanBody({ plan, onSplitAgain, onEditPeriod, onEditPattern }) {
  const isTablet = useIsTablet();
  const isPortraitTablet = useIsPortraitTablet();
  const lanesHeight = LANES_HEIGHT_FRACTION * useWindowDimensions().height;

  const banner = <RestPlanBanner plan={plan} onSplitAgain={onSplitAgain} />;
  const timer = <CruiseTimer plan={plan} />;
  const timelineCard = (
    <Card>
      <RestTimeline plan={plan} lanesHeight={lanesHeight} />
    </Card>
  );
  const periodList = <RestPeriodList plan={plan} onEditPeriod={onEditPeriod} />;
  const planRows = <RestPlanRows plan={plan} onEditPattern={onEditPattern} />;

  if (isPortraitTablet) {
    return (
      <TwoColumnBody
        header={
          <TextScale>
            <NextRotationCard periods={plan.periods} aside={timer} />
            {banner}
            {timelineCard}
            {periodList}
            {planRows}
          </TextScale>
        }
      />
    );
  }
  if (isTablet) {
    return (
      <TwoColumnBody
        primary={
          <>
            <NextRotationCard periods={plan.periods} />
            {banner}
            {timelineCard}
            <Card>{timer}</Card>
          </>
        }
        secondary={
          <>
            {periodList}
            {planRows}
          </>
        }
      />
    );
  }
  return (
    <ScreenBody>
      <NextRotationCard periods={plan.periods}>
        <RestTimeline plan={plan} />
      </NextRotationCard>
      {banner}
      {periodList}
      <Card>{timer}</Card>
      {planRows}
    </ScreenBody>
  );
}
