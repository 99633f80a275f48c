import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button.js';
import { SheetRows } from '../../../components/RowGroup.js';
import { Sheet } from '../../../components/Sheet.js';
import { resolveAcclimatisation } from '../../../domain/ftl/acclimatisation.js';
import { formatUtcOffset } from '../../../domain/time/formatTime.js';
import { selectHomeBaseOffsetMinutes } from '../../../store/ftl/dutySlice.js';
import { formatAcclimatisation, formatCrew, joinTexts } from '../dutyText.js';
import { SheetRow } from '../entry/SheetRow.js';
import { AcclimatisationOptions } from './AcclimatisationOptions.js';
import { CrewSheet } from './CrewSheet.js';
import { DelayStandbySheet } from './DelayStandbySheet.js';
import { SectorCountRow } from './SectorCountRow.js';
import { TimeZoneSheet } from './TimeZoneSheet.js';

/** The rows below the keypad of the report editor. `draft` is from useReportDraft. */
export function ReportRows({ draft }) {
  const { duty, changeFields } = draft;
  const homeBaseOffsetMinutes = useSelector(selectHomeBaseOffsetMinutes);
  const exceptionText = joinTexts([
    duty.delay && 'Delay',
    duty.standby && 'Standby',
    duty.restReductionMinutes > 0 && 'Reduced rest',
  ]);

  return (
    <SheetRows>
      <SectorCountRow sectors={duty.sectors} onChange={(sectors) => changeFields({ sectors })} />
      <SheetRow
        title="Crew"
        value={formatCrew(duty)}
        renderSheet={(onClose) => (
          <CrewSheet duty={duty} onChange={changeFields} onClose={onClose} />
        )}
      />
      <SheetRow
        title="Acclimatisation"
        value={formatAcclimatisation(resolveAcclimatisation(duty, homeBaseOffsetMinutes))}
        renderSheet={(onClose) => (
          <Sheet
            title="Acclimatisation"
            onClose={onClose}
            footer={<Button label="Done" onPress={onClose} />}
          >
            <AcclimatisationOptions duty={duty} onChange={changeFields} />
          </Sheet>
        )}
      />
      <SheetRow
        title="Delay or standby"
        value={exceptionText || 'None'}
        valueColor={exceptionText ? 'primary' : 'textSecondary'}
        disabled={!draft.hasTime}
        renderSheet={(onClose) => (
          <DelayStandbySheet duty={duty} onChange={changeFields} onClose={onClose} />
        )}
      />
      <SheetRow
        title="Time zone"
        value={formatUtcOffset(duty.localOffsetMinutes)}
        renderSheet={(onClose) => (
          <TimeZoneSheet duty={duty} onChangeOffset={draft.changeLocalOffset} onClose={onClose} />
        )}
      />
    </SheetRows>
  );
}
