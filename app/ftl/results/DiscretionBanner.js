import { Banner } from '../../../components/Banner.js';
import { describeFailure } from '../../../components/failureTexts.js';
import { formatDuration } from '../../../domain/time/formatTime.js';
import { getMinutesBetween } from '../../../domain/time/intervals.js';
import { useLastPassedInstant } from '../../../hooks/useClockValue.js';
import { useSystemShare } from '../../../hooks/useSystemShare.js';
import { createDiscretionReport } from './discretionReport.js';

/** Time past the limit is discretion only after the report, and only if the limit is complete. */
export function DiscretionBanner({ evaluation }) {
  const { input, fdp } = evaluation;
  const { failure, shareText } = useSystemShare();
  const hasStarted = useLastPassedInstant([fdp.fdpStartAt]) > 0;
  const lacksRestPlan = fdp.rejections.inFlightRest === 'in_flight_rest_too_short';
  if (!hasStarted || fdp.marginStatus !== 'red' || lacksRestPlan) return null;

  const excessMinutes = getMinutesBetween(fdp.discretionLimitAt, input.plannedOnBlocksAt);
  return (
    <>
      <Banner
        tone={excessMinutes > 0 ? 'warning' : 'caution'}
        title={
          excessMinutes > 0
            ? `${formatDuration(excessMinutes)} more than discretion allows`
            : `${formatDuration(-fdp.marginMinutes)} of discretion`
        }
        message="The commander consults the crew and reports each use to the operator."
        actions={[
          {
            label: 'Share the report',
            onPress: () => shareText(() => createDiscretionReport(evaluation)),
          },
        ]}
      />
      {failure && <Banner {...describeFailure(failure)} />}
    </>
  );
}
