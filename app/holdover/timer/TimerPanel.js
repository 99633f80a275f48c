import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Banner } from '../../../components/Banner.js';
import { ConfirmSheet } from '../../../components/ConfirmSheet.js';
import {
  describeExpiryAction,
  formatHoldoverRange,
} from '../../../domain/holdover/formatHoldover.js';
import { hasHoldoverTime, isTimerShortened } from '../../../domain/holdover/timer.js';
import { formatClockTime } from '../../../domain/time/formatTime.js';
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
  const [openSheetName, setOpenSheetName] = useState(null);
  const confirmation = CONFIRMATIONS[openSheetName];
  const closeSheet = () => setOpenSheetName(null);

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
            actions={[{ label: 'New treatment', onPress: () => setOpenSheetName('newTreatment') }]}
          />
        </ShownAfterExpiry>
      )}
      {isTimerShortened(timer, result) && (
        <Banner
          tone="primary"
          message={`Table ${result.tableNumber} gives ${formatHoldoverRange(result)} for these entries. The timer keeps the shorter limits of an earlier entry.`}
          actions={[{ label: 'Correct entry', onPress: () => setOpenSheetName('correction') }]}
        />
      )}
      <ButtonPair
        first={{
          label: `Start ${formatClockTime(timer.startAt)}`,
          icon: 'create-outline',
          onPress: () => setOpenSheetName('start'),
        }}
        second={{ label: 'Stop', icon: 'stop', onPress: () => setOpenSheetName('stop') }}
      />
      <NotificationBanner />
      {openSheetName === 'start' && (
        <StartTimeSheet
          currentStartAt={timer.startAt}
          onSubmit={(startAt) => dispatch(moveTimerStart(startAt))}
          onClose={closeSheet}
        />
      )}
      {confirmation && (
        <ConfirmSheet
          title={confirmation.title}
          message={confirmation.message}
          confirmLabel={confirmation.confirmLabel}
          onConfirm={() => dispatch(confirmation.createAction())}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
