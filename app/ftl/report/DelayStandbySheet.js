import { AppText } from '../../../components/AppText.js';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { MinutesRow } from '../../../components/MinutesRow.js';
import { SheetRows } from '../../../components/RowGroup.js';
import { SectionLabel } from '../../../components/SectionLabel.js';
import { Sheet } from '../../../components/Sheet.js';
import { ToggleRow } from '../../../components/Toggle.js';
import { MAX_ENTRY_MINUTES } from '../../../domain/ftl/dutySchema.js';
import { findJoinableDuty } from '../../../domain/ftl/evaluateDuty.js';
import { findReportFailure } from '../../../domain/ftl/reportTimes.js';
import { formatDutyName } from '../dutyText.js';
import { DelayRows } from './DelayRows.js';
import { REPORT_FAILURE_TEXTS } from './reportTexts.js';
import { StandbyFields } from './StandbyFields.js';

export function DelayStandbySheet({ draft, onClose }) {
  const { duty, clock, evaluation, changeFields: onChange } = draft;
  const failure = findReportFailure(duty);
  const joinableDuty = findJoinableDuty(evaluation);

  return (
    <Sheet
      title="Delay or standby"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {failure && <Banner message={REPORT_FAILURE_TEXTS[failure.code]} />}
      <SectionLabel>Delayed report</SectionLabel>
      <AppText variant="caption" color="textSecondary">
        Only if you were told before leaving your place of rest. A later delay does not move the
        limit.
      </AppText>
      <DelayRows duty={duty} clock={clock} onChange={onChange} />
      <SectionLabel>Standby before this duty</SectionLabel>
      <StandbyFields
        duty={duty}
        clock={clock}
        followsHomeStandby={joinableDuty?.type === 'otherStandby'}
        onChange={onChange}
      />
      <SectionLabel>Rest before this duty</SectionLabel>
      <SheetRows>
        {joinableDuty && (
          <ToggleRow
            title="No rest before it"
            subtitle={`${formatDutyName(joinableDuty)} lasts until this report`}
            isOn={duty.joinsPrevious}
            onChange={(joinsPrevious) => onChange({ joinsPrevious })}
          />
        )}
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
