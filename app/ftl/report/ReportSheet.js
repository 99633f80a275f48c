import { AppText } from '../../../components/AppText.js';
import { Button } from '../../../components/Button.js';
import { ClockTimeEntry } from '../../../components/ClockTimeEntry.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { Sheet } from '../../../components/Sheet.js';
import { findReportConflict, findReportError } from '../../../domain/ftl/reportTimes.js';
import { formatClockTime } from '../../../domain/time/formatTime.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { listDayOptions } from '../dutyText.js';
import { createConflictPrompt } from '../entry/createConflictPrompt.js';
import { useEntryZone } from '../useEntryZone.js';
import { useToday } from '../useToday.js';
import { ReportRows } from './ReportRows.js';
import { useReportDraft } from './useReportDraft.js';

/** Edits a copy of `initialDuty` and passes it to `onSave`. A `prompt` shows before the form. */
export function ReportSheet({ initialDuty, isNew = false, prompt, onSave, onClose }) {
  const conflictSheet = useSheet();
  const draft = useReportDraft(initialDuty, isNew);
  const { duty, hasTime } = draft;
  const zone = useEntryZone(duty);
  const today = useToday(zone.offsetMinutes);
  const errorMessage = hasTime ? findReportError(duty) : null;

  function saveDuty(sectors) {
    onSave({ ...duty, sectors });
    onClose();
  }

  function handleDone() {
    const reportConflict = findReportConflict(initialDuty, duty);
    if (reportConflict) conflictSheet.open(reportConflict);
    else saveDuty(duty.sectors);
  }

  const conflictPrompt =
    conflictSheet.isOpen &&
    createConflictPrompt({
      sectors: duty.sectors,
      conflict: conflictSheet.value,
      zone,
      onResolve: saveDuty,
      onClose: conflictSheet.close,
    });

  const footer = (
    <>
      {errorMessage && (
        <AppText role="alert" variant="caption" color="warning">
          {errorMessage}
        </AppText>
      )}
      <Button label="Done" disabled={!hasTime || errorMessage !== null} onPress={handleDone} />
    </>
  );

  return (
    <Sheet
      title="Report"
      hasChanges={draft.hasChanges}
      prompt={prompt ?? conflictPrompt}
      onClose={onClose}
      footer={footer}
    >
      <SegmentedControl
        label="Report day"
        options={listDayOptions(today)}
        value={draft.date}
        onChange={draft.changeDate}
      />
      <ClockTimeEntry
        digits={draft.digits}
        onChangeDigits={draft.changeDigits}
        currentText={!isNew && formatClockTime(duty.reportAt, zone.offsetMinutes)}
        hint={hasTime ? zone.formatEntryHint(duty.reportAt) : `Report time, ${zone.fullLabel}`}
      />
      <ReportRows draft={draft} />
    </Sheet>
  );
}
