import { useDispatch } from 'react-redux';
import { Banner } from '../../../components/Banner.js';
import { Prompt } from '../../../components/Prompt.js';
import {
  describeExpiryAction,
  formatHoldoverRange,
} from '../../../domain/holdover/formatHoldover.js';
import { createTimer, hasHoldoverTime, isTimerShortened } from '../../../domain/holdover/timer.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { recalculateTimer } from '../../../store/holdover/holdoverThunks.js';
import { describeFluid } from '../conditionTexts.js';
import { formatTimerLimits } from '../holdoverTexts.js';
import { describeReason } from '../result/describeReason.js';
import { AlertBanner } from './AlertBanner.js';
import { StopPrompt } from './StopPrompt.js';
import { useTimerStatus } from './timerStatus.js';

function ShownAfterExpiry({ timer, children }) {
  return useTimerStatus(timer).phase === 'expired' ? children : null;
}

/** What a started timer needs from the pilot. */
export function TimerBanners({ holdover: { timer, inputs }, result }) {
  const dispatch = useDispatch();
  const stopPrompt = useSheet();
  const correctionPrompt = useSheet();
  if (!timer.limits) return null;

  return (
    <>
      <ShownAfterExpiry timer={timer}>
        <Banner
          tone="warning"
          message={
            hasHoldoverTime(timer) || timer.isAllowance
              ? describeExpiryAction(timer, inputs)
              : 'No holdover time covers this treatment. Follow your operator’s procedure.'
          }
          actions={[{ label: 'Log takeoff or new treatment', onPress: stopPrompt.open }]}
        />
      </ShownAfterExpiry>
      {result.reason === 'missingInput' && (
        <Banner
          title={describeReason(result, inputs)}
          message="Until then, the timer keeps the limits of the earlier entries."
        />
      )}
      {isTimerShortened(timer, result) && (
        <Banner
          tone="primary"
          message={`Table ${result.tableNumber} gives ${formatHoldoverRange(result)} for these entries. The timer keeps the stricter limits of an earlier entry.`}
          actions={[{ label: 'Correct entry', onPress: correctionPrompt.open }]}
        />
      )}
      <AlertBanner />
      {stopPrompt.isOpen && <StopPrompt onClose={stopPrompt.close} />}
      {correctionPrompt.isOpen && (
        <Prompt
          title="Correct the entry?"
          message={`With ${describeFluid(inputs)}, the timer becomes ${formatTimerLimits(createTimer(timer, result))}. Continue only if the earlier entry was a mistake, not if the weather has improved.`}
          actions={[
            {
              label: 'Recalculate',
              variant: 'destructive',
              onPress: () => dispatch(recalculateTimer()),
            },
          ]}
          onClose={correctionPrompt.close}
        />
      )}
    </>
  );
}
