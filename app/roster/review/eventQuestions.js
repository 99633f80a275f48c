// Each takes the unread `events` that share a question, and the `review` of useReview.
import { formatCount } from '../../../domain/text/formatNumber.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { CodeSheet } from './CodeSheet.js';
import { EventsSheet, formatEventDates, groupByTitle } from './EventsSheet.js';
import { HoursSheet } from './HoursSheet.js';
import { QuestionCard } from './QuestionCard.js';

const MAX_LISTED_TITLE_COUNT = 4;

function formatEvents(events) {
  const lines = groupByTitle(events).map(({ key, data }) => `${key} · ${formatEventDates(data)}`);
  const hiddenCount = lines.length - MAX_LISTED_TITLE_COUNT;
  const listedText = lines.slice(0, MAX_LISTED_TITLE_COUNT).join('\n');
  return hiddenCount > 0
    ? `${listedText}\nand ${formatCount(hiddenCount, 'other title')}`
    : listedText;
}

export function CodeQuestion({ events, review }) {
  const sheet = useSheet();
  const code = events[0].failure.activityCode;
  const answers = [
    { label: 'Classify', onPress: sheet.open },
    { label: 'Not a duty', onPress: () => review.dismissEvents(events) },
  ];
  return (
    <QuestionCard title={`Unknown code ${code}`} message={formatEvents(events)} answers={answers}>
      {sheet.isOpen && <CodeSheet code={code} review={review} onClose={sheet.close} />}
    </QuestionCard>
  );
}

export function HoursQuestion({ events, review }) {
  const sheet = useSheet();
  const [{ failure }] = events;
  const answers = [
    { label: 'Enter times', onPress: sheet.open },
    { label: 'Not a duty', onPress: () => review.dismissEvents(events) },
  ];
  return (
    <QuestionCard
      title={`${failure.activityCode} has no times`}
      message={formatEvents(events)}
      answers={answers}
    >
      {sheet.isOpen && <HoursSheet failure={failure} review={review} onClose={sheet.close} />}
    </QuestionCard>
  );
}

export function UnreadableQuestion({ events, review }) {
  return (
    <QuestionCard
      title={`${formatCount(events.length, 'event')} without usable flight times`}
      message={`${formatEvents(events)}\nAdd such a duty by hand after saving. Until then its day is not checked.`}
      answers={[{ label: 'No duty is missing', onPress: () => review.dismissEvents(events) }]}
    />
  );
}

export function MissingSectorQuestion({ events, review }) {
  return (
    <QuestionCard
      title={`${formatCount(events.length, 'flight')} may be missing`}
      message={`You land at one airport and next leave from another. Add a missing flight after saving.\n\n${formatEvents(events)}`}
      answers={[{ label: 'No flight is missing', onPress: () => review.dismissEvents(events) }]}
    />
  );
}

export function OtherEventsQuestion({ events, review }) {
  const sheet = useSheet();
  const answers = [
    { label: 'Look through', onPress: sheet.open },
    { label: 'None is a duty', onPress: () => review.dismissEvents(events) },
  ];
  return (
    <QuestionCard
      title={`${formatCount(events.length, 'event')} not recognised`}
      message={formatEvents(events)}
      answers={answers}
    >
      {sheet.isOpen && (
        <EventsSheet title="Not recognised" events={events} review={review} onClose={sheet.close} />
      )}
    </QuestionCard>
  );
}
