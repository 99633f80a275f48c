import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { ListRow } from '../../../components/ListRow.js';
import { SheetRows } from '../../../components/RowGroup.js';
import { SectionLabel } from '../../../components/SectionLabel.js';
import { Sheet } from '../../../components/Sheet.js';
import { ToggleRow } from '../../../components/Toggle.js';
import { hasSectorTimes } from '../../../domain/ftl/sectors.js';
import { joinTexts } from '../../../domain/text/joinTexts.js';
import { formatDutyName } from '../../ftl/dutyText.js';
import { FindingBanner } from '../../ftl/findings/FindingBanner.js';
import { CodeOptions } from './CodeSheet.js';

const INCLUSION_ACTIONS = {
  new: { label: 'Leave this duty out', isIncluded: false },
  leftOut: { label: 'Add this duty', isIncluded: true },
  removed: { label: 'Keep this duty', isIncluded: true },
  kept: { label: 'Remove this duty', isIncluded: false },
};

/** One duty of a review: its findings, its positioning sectors and the meaning of its code. */
export function EntrySheet({ entry, review, clock, onClose }) {
  const { change, duty, savedDuty, rostered, result } = entry;
  const inclusion = INCLUSION_ACTIONS[change];
  const hasRest = (version) => version?.restPlan.periods.length > 0;
  const losesRest = hasRest(savedDuty) && (change === 'removed' || !hasRest(duty));
  const hasAllDayHours =
    rostered && review.codeMeanings.some(({ code, hours }) => code === rostered.code && hours);

  function renderSector(sector) {
    const { id, flightNumber, from, to, offBlocksAt, onBlocksAt, isPositioning } = sector;
    const texts = {
      title: `${from ?? '?'} – ${to ?? '?'}`,
      subtitle: joinTexts([
        flightNumber,
        hasSectorTimes(sector) &&
          `${clock.formatClock(offBlocksAt)}–${clock.formatClock(onBlocksAt)}`,
      ]),
    };
    if (!rostered) return <ListRow key={id} {...texts} />;
    return (
      <ToggleRow
        key={id}
        {...texts}
        value="Positioning"
        valueColor={isPositioning ? 'primary' : 'textSecondary'}
        isOn={isPositioning}
        onChange={(isOn) => review.markPositioning(duty, sector, isOn)}
      />
    );
  }

  function askForHoursAgain() {
    onClose();
    review.defineCode(rostered.code, rostered.type);
  }

  function changeInclusion() {
    onClose();
    review.includeDuty(duty, inclusion.isIncluded);
  }

  return (
    <Sheet
      title={`${clock.formatDay(result.startAt)} · ${formatDutyName(duty)}`}
      footer={
        inclusion && (
          <Button label={inclusion.label} variant="secondary" onPress={changeInclusion} />
        )
      }
      onClose={onClose}
    >
      {losesRest && (
        <Banner message="Its crew rest and alarms go with the flight that they were planned for." />
      )}
      {result.findings.map((finding) => (
        <FindingBanner key={finding.rule} isShownDuty finding={finding} result={result} />
      ))}
      {duty.sectors.length > 0 && <SectionLabel>{`Sectors · ${clock.fullLabel}`}</SectionLabel>}
      {duty.sectors.length > 0 && <SheetRows>{duty.sectors.map(renderSector)}</SheetRows>}
      {rostered?.code && (
        <CodeOptions code={rostered.code} type={rostered.type} review={review} onClose={onClose} />
      )}
      {hasAllDayHours && (
        <Button label="Change its all-day hours" variant="plain" onPress={askForHoursAgain} />
      )}
    </Sheet>
  );
}
