import { MinutesRow } from '../../../components/MinutesRow.js';
import { RowGroup } from '../../../components/RowGroup.js';
import { SelectRow } from '../../../components/SelectRow.js';
import { SheetRow } from '../../../components/SheetRow.js';
import { MAX_REPORT_LEAD_MINUTES } from '../../../domain/roster/importSchemas.js';
import { formatCount } from '../../../domain/text/formatNumber.js';
import { CarriersRow } from './carrierQuestions.js';
import { EventsSheet } from './EventsSheet.js';
import { formatAssumedZone, listOfferedZones } from './timeQuestions.js';

function EventsRow(sheetProps) {
  return (
    <SheetRow
      title={sheetProps.title}
      value={formatCount(sheetProps.events.length, 'event')}
      renderSheet={(onClose) => <EventsSheet {...sheetProps} onClose={onClose} />}
    />
  );
}

/** The answers that `review` rests on, given now or remembered, so that each can be changed. */
export function AnswerRows({ review }) {
  const { assumedZone, reportLeadMinutes, dismissedEvents, daysOff, entries } = review;
  const filledCount = entries.filter(
    ({ lacksReport, duty }) => lacksReport && duty.reportAt !== null,
  ).length;
  const carrierCount = review.carriers.filter(({ isPositioning }) => isPositioning !== null).length;
  const answerCount = filledCount + carrierCount + dismissedEvents.length + daysOff.length;
  if (!assumedZone && answerCount === 0) return null;
  const zones = [...new Set([...listOfferedZones(review), assumedZone])];

  return (
    <RowGroup>
      {assumedZone && (
        <SelectRow
          title="The roster’s clock"
          options={zones.map((zone) => ({ value: zone, label: formatAssumedZone(zone) }))}
          value={assumedZone}
          onChange={review.assumeZone}
        />
      )}
      {filledCount > 0 && (
        <MinutesRow
          title="Report before off-blocks"
          subtitle={`For ${formatCount(filledCount, 'duty', 'duties')} without a report time`}
          minutes={reportLeadMinutes}
          maxMinutes={MAX_REPORT_LEAD_MINUTES}
          onChange={review.setReportLead}
        />
      )}
      {carrierCount > 0 && <CarriersRow review={review} />}
      {dismissedEvents.length > 0 && (
        <EventsRow title="Not duties" events={dismissedEvents} review={review} />
      )}
      {daysOff.length > 0 && (
        <EventsRow title="Days off and leave" events={daysOff} type="off" review={review} />
      )}
    </RowGroup>
  );
}
