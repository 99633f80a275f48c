import { useDispatch } from 'react-redux';
import { NumberEntrySheet } from '../../../components/NumberEntrySheet.js';
import { MAX_REPORT_LEAD_MINUTES } from '../../../domain/roster/importSchemas.js';
import { formatCount } from '../../../domain/text/formatNumber.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { airportTimeZoneChosen } from '../../../store/ftl/dutySettingsSlice.js';
import { formatLocation } from '../../ftl/dutyText.js';
import { LocationSheet } from '../../ftl/entry/LocationSheet.js';
import { QuestionCard } from './QuestionCard.js';

const OFFERED_LEAD_MINUTES = [60, 90];

export function formatAssumedZone(zone) {
  return (
    { UTC: 'UTC / Zulu', station: 'Each airport’s' }[zone] ?? formatLocation({ timeZone: zone })
  );
}

export const listOfferedZones = ({ homeBase }) => [
  ...new Set(['UTC', homeBase.timeZone, 'station']),
];

export function ZoneQuestion({ events, review }) {
  const sheet = useSheet();
  const answers = listOfferedZones(review).map((zone) => ({
    label: formatAssumedZone(zone),
    onPress: () => review.assumeZone(zone),
  }));
  return (
    <QuestionCard
      title="Which clock does this roster use?"
      message={`The times of ${formatCount(events.length, 'event')} name no time zone.`}
      answers={answers.slice(0, 2)}
      moreAnswers={[...answers.slice(2), { label: 'Another zone', onPress: sheet.open }]}
    >
      {sheet.isOpen && (
        <LocationSheet
          title="Time zone of the roster"
          onSelect={({ timeZone }) => review.assumeZone(timeZone)}
          onClose={sheet.close}
        />
      )}
    </QuestionCard>
  );
}

export function AirportQuestion({ airportCode }) {
  const dispatch = useDispatch();
  const sheet = useSheet();
  return (
    <QuestionCard
      title={`Unknown airport ${airportCode}`}
      message="Its duties and the rest after them need its time zone."
      answers={[{ label: 'Choose its zone', onPress: sheet.open }]}
    >
      {sheet.isOpen && (
        <LocationSheet
          title={`Time zone of ${airportCode}`}
          onSelect={({ timeZone }) => dispatch(airportTimeZoneChosen({ airportCode, timeZone }))}
          onClose={sheet.close}
        />
      )}
    </QuestionCard>
  );
}

export function ReportQuestion({ dutyCount, review }) {
  const sheet = useSheet();
  const answers = OFFERED_LEAD_MINUTES.map((minutes) => ({
    label: `${minutes} min`,
    onPress: () => review.setReportLead(minutes),
  }));
  return (
    <QuestionCard
      title={`${formatCount(dutyCount, 'duty has', 'duties have')} no report time`}
      message="How long before off-blocks does your airline have you report?"
      answers={[...answers, { label: 'Other', onPress: sheet.open }]}
    >
      {sheet.isOpen && (
        <NumberEntrySheet
          title="Report before off-blocks"
          unit="min"
          value={null}
          min={0}
          max={MAX_REPORT_LEAD_MINUTES}
          onSubmit={review.setReportLead}
          onClose={sheet.close}
        />
      )}
    </QuestionCard>
  );
}
