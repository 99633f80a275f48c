import { useDispatch } from 'react-redux';
import { Banner } from '../../../components/Banner.js';
import { Prompt } from '../../../components/Prompt.js';
import {
  describeExpiryAction,
  formatHoldoverRange,
} from '../../../domain/holdover/formatHoldover.js';
import { hasHoldoverTime, isTimerShortened } from '../../../domain/holdover/timer.js';
import { formatClockTime } from '../../../domain/time/formatTime.js';
import { useSheet } from '../../../hooks/useSheet.js';
import {
  moveTimerStart,
  recalculateTimer,
  stopTimer,
} from '../../../store/holdover/holdoverThunks.js';
import { ButtonPair } from './ButtonPair.js';
import { NotificationBanner } from './NotificationBanner.js';
import { StartTimeSheet } from './StartTimeSheet.js';
import { TimerCard } from './TimerCard.js';
import { useTimerStatus } from './useTimerStatus.js';

const CONFIRMATIONS = {
  stop: {
    title: 'Stop the timer?',
    message: 'The countdown, its alerts and the marked holds will be cleared.',
    confirmLabel: 'Stop timer',
    createAction: stopTimer,
  },
  newTreatment: {
    title: 'New treatment?',
    message:
      'This timer and its holds will be cleared. Start the new one when the final application begins.',
    confirmLabel: 'Clear timer',
    createAction: stopTimer,
  },
  correction: {
    title: 'Correct the entry?',
    message:
      'The timer will use only the entries now shown. Continue only if the earlier entry was a mistake, not if the weather has improved.',
    confirmLabel: 'Recalculate',
    createAction: recalculateTimer,
  },
};

function ShownAfterExpiry({ timer, children }) {
  return useTimerStatus(timer).phase === 'expired' ? children : null;
}

/** A started timer with its messages and controls. */
export function TimerPanel({ timer, inputs, result }) {
  const dispatch = useDispatch();
  const startTimeSheet = useSheet();
  const prompt = useSheet();
  const confirmation = prompt.value;

  return (
    <>
      <TimerCard timer={timer} inputs={inputs} result={result} />
      {timer.limits && (
        <ShownAfterExpiry timer={timer}>
          <Banner
            tone="warning"
            message={
              hasHoldoverTime(timer)
                ? describeExpiryAction(inputs)
                : 'No holdover time covers this treatment. Follow your operator’s procedure.'
            }
            actions={[
              { label: 'New treatment', onPress: () => prompt.open(CONFIRMATIONS.newTreatment) },
            ]}
          />
        </ShownAfterExpiry>
      )}
      {isTimerShortened(timer, result) && (
        <Banner
          tone="primary"
          message={`Table ${result.tableNumber} gives ${formatHoldoverRange(result)} for these entries. The timer keeps the shorter limits of an earlier entry.`}
          actions={[
            { label: 'Correct entry', onPress: () => prompt.open(CONFIRMATIONS.correction) },
          ]}
        />
      )}
      <ButtonPair
        first={{
          label: `Start ${formatClockTime(timer.startAt)}`,
          icon: 'create-outline',
          onPress: startTimeSheet.open,
        }}
        second={{ label: 'Stop', icon: 'stop', onPress: () => prompt.open(CONFIRMATIONS.stop) }}
      />
      <NotificationBanner />
      {startTimeSheet.isOpen && (
        <StartTimeSheet
          currentStartAt={timer.startAt}
          onSubmit={(startAt) => dispatch(moveTimerStart(startAt))}
          onClose={startTimeSheet.close}
        />
      )}
      {prompt.isOpen && (
        <Prompt
          title={confirmation.title}
          message={confirmation.message}
          actions={[
            {
              label: confirmation.confirmLabel,
              variant: 'destructive',
              onPress: () => dispatch(confirmation.createAction()),
            },
          ]}
          onClose={prompt.close}
        />
      )}
    </>
  );
}
