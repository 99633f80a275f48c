import { AppText } from '../../../components/AppText.js';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { SheetRows } from '../../../components/RowGroup.js';
import { SectionLabel } from '../../../components/SectionLabel.js';
import { Sheet } from '../../../components/Sheet.js';
import { MAX_ENTRY_MINUTES } from '../../../domain/ftl/entryLimits.js';
import { findReportError } from '../../../domain/ftl/reportTimes.js';
import { MinutesRow } from '../entry/MinutesRow.js';
import { DelayRows } from './DelayRows.js';
import { StandbyFields } from './StandbyFields.js';

export function DelayStandbySheet({ duty, onChange, onClose }) {
  const errorMessage = findReportError(duty);

  return (
    <Sheet
      title="Delay or standby"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {errorMessage && <Banner message={errorMessage} />}
      <SectionLabel>Delayed report</SectionLabel>
      <AppText variant="caption" color="textSecondary">
        Only if you were told before leaving your place of rest. A later delay does not move the
        limit.
      </AppText>
      <DelayRows duty={duty} onChange={onChange} />
      <SectionLabel>Standby before this duty</SectionLabel>
      <StandbyFields duty={duty} onChange={onChange} />
      <SectionLabel>Rest before this duty</SectionLabel>
      <SheetRows>
        <MinutesRow
          title="Rest reduced by"
          subtitle="Only under fatigue risk management"
          minutes={duty.restReductionMinutes}
          maxMinutes={MAX_ENTRY_MINUTES.restReductionMinutes}
          onChange={(restReductionMinutes) => onChange({ restReductionMinutes })}
        />
      </SheetRows>
    </Sheet>
  );
}
