import { MAX_START_AGE_HOURS, resolvePastStart } from '../../../domain/holdover/timer.js';
import { formatUtcTime } from '../../../domain/time/formatTime.js';
import { UtcTimeSheet } from '../inputs/UtcTimeSheet.js';

/** Enters a past start. One later than the optional `currentStartAt` needs a confirmation. */
export function StartTimeSheet({ currentStartAt, onSubmit, onClose }) {
  const getConfirmation = (startAt) =>
    startAt > currentStartAt && {
      title: 'Move the start later?',
      message: `This adds time. Continue only if the final application began at ${formatUtcTime(startAt)}, not at ${formatUtcTime(currentStartAt)}.`,
      label: 'Correct entry',
    };

  return (
    <UtcTimeSheet
      title="Final application began"
      submitLabel="Set start"
      currentAt={currentStartAt}
      resolveInstant={resolvePastStart}
      refusalMessage={`Enter a UTC time in the past ${MAX_START_AGE_HOURS} hours.`}
      getConfirmation={getConfirmation}
      onSubmit={onSubmit}
      onClose={onClose}
    />
  );
}
