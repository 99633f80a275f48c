import { AppText } from '../../../components/AppText.js';
import { Button } from '../../../components/Button.js';
import { ClockTimeEntry } from '../../../components/ClockTimeEntry.js';
import { Sheet } from '../../../components/Sheet.js';
import { getActualReportAt } from '../../../domain/ftl/delayedReporting.js';
import { clearSectorTime } from '../../../domain/ftl/delays.js';
import {
  findReportFailure,
  findSectorShiftMs,
  shiftFlights,
} from '../../../domain/ftl/reportTimes.js';
import { hasSectors } from '../../../domain/ftl/sectors.js';
import { findFirstTime, listSectorTimes } from '../../../domain/ftl/sectorTimes.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { formatDay } from '../dutyText.js';
import { ReportDayControl } from './ReportDayControl.js';
import { ReportRows } from './ReportRows.js';
import { REPORT_FAILURE_TEXTS } from './reportTexts.js';
import { useReportDraft } from './useReportDraft.js';

const countSectorTimes = ({ sectors }) => listSectorTimes(sectors).filter(Boolean).length;

function createSectorPrompt({ duty, shiftMs, clock, onSave }) {
  const firstAt = findFirstTime(duty.sectors);
  const sectors = listSectorTimes(duty.sectors).reduce(
    (cleared, _, index) => clearSectorTime(cleared, index),
    duty.sectors,
  );
  return {
    title: 'Move the sectors too?',
    message: `The first sector time, ${clock.formatTime(firstAt)}, no longer fits the report. Moving keeps the block times, turnarounds and crew rest.`,
    actions: [
      {
        label: `Move to ${clock.formatWeekdayTime(firstAt + shiftMs)}`,
        onPress: () => onSave(shiftFlights(duty, shiftMs)),
      },
      firstAt >= getActualReportAt(duty) && {
        label: `Keep at ${clock.formatWeekdayTime(firstAt)}`,
        variant: 'secondary',
        onPress: () => onSave(duty),
      },
      {
        label: 'Clear the sector times',
        variant: 'destructive',
        onPress: () => onSave({ ...duty, sectors }),
      },
    ].filter(Boolean),
    cancelLabel: 'Keep editing',
  };
}

/** The props of the Sheet that edits a copy of `initialDuty` and passes it to `onSave`. */
export function useReportSheetProps({ initialDuty, initialDate, onSave }) {
  const draft = useReportDraft(initialDuty, initialDate);
  const { duty, clock, hasTime } = draft;
  const sectorPrompt = useSheet();
  const failure = hasTime ? findReportFailure(duty) : null;
  const hasStart =
    hasTime || (draft.isDatedBySectors && draft.digits === null && countSectorTimes(duty) > 0);
  const isComplete = hasStart && !failure && (hasSectors(duty) || duty.endAt !== null);
  const title = hasSectors(duty) ? 'Report' : 'Start';

  function saveReport(editedDuty) {
    const losesTimes = countSectorTimes(editedDuty) < countSectorTimes(initialDuty);
    onSave(editedDuty, losesTimes ? { code: 'dutyTimesRemoved' } : undefined);
  }

  function handleDone() {
    const shiftMs = findSectorShiftMs(initialDuty, duty);
    if (shiftMs === null) saveReport(duty);
    else sectorPrompt.open(shiftMs);
  }

  return {
    title,
    hasChanges: draft.hasChanges,
    prompt: sectorPrompt.isOpen && {
      ...createSectorPrompt({ duty, shiftMs: sectorPrompt.value, clock, onSave: saveReport }),
      onClose: sectorPrompt.close,
    },
    footer: (
      <>
        {failure && (
          <AppText role="alert" variant="caption" color="warning">
            {REPORT_FAILURE_TEXTS[failure.code]}
          </AppText>
        )}
        <Button label="Done" disabled={!isComplete} onPress={handleDone} />
      </>
    ),
    children: (
      <>
        {!draft.isDatedBySectors && (
          <ReportDayControl date={draft.date} zone={clock.zone} onChange={draft.changeDate} />
        )}
        <ClockTimeEntry
          digits={draft.digits}
          onChangeDigits={draft.changeDigits}
          currentText={duty.reportAt && clock.formatClock(duty.reportAt)}
          hint={
            hasTime
              ? clock.formatEntryHint(duty.reportAt)
              : `${title} on ${formatDay(Date.parse(draft.date))}, ${clock.fullLabel}`
          }
        />
        <ReportRows draft={draft} />
      </>
    ),
  };
}

export function ReportSheet({ initialDuty, onSave, onClose }) {
  const sheetProps = useReportSheetProps({
    initialDuty,
    onSave(duty, notice) {
      onSave(duty, notice);
      onClose();
    },
  });
  return <Sheet {...sheetProps} onClose={onClose} />;
}
