import { joinSpans } from '../qrh/documentContent.js';
import { formatTimer } from '../time/formatTime.js';
import { SECOND_MS } from '../time/units.js';
import { listItemStates } from './documentItems.js';
import { isEntryStale } from './entryAge.js';
import { createKey } from './entryKeys.js';

export const TIMER_ALERT_ID_PREFIX = 'stepTimer:';

// iOS keeps 64 pending notifications, of which rest alarms and holdover can need 52.
const MAX_ALERT_COUNT = 10;
// An alert that has just become due must not be cancelled before the system has shown it.
const ALERT_DELIVERY_MS = 5 * SECOND_MS;

/**
 * Lists the timers of the checked actions of `document`. Entries follow the faster of two paired
 * clocks, so `clockLeadMs` converts their instants to this device's clock.
 */
export function listTimers(document, { answers, entries, clockLeadMs }) {
  const states = listItemStates(document.blocks, answers);
  const lastAnswerAt = Math.max(
    ...states.map(({ block }) => answers[block.itemId]?.enteredAt ?? 0),
  );

  return states.flatMap(({ block, status }) => {
    const timer = block.timerSeconds && entries[createKey('timer', block.itemId)]?.value;
    const isChecked = answers[block.itemId]?.value === 'checked' && status !== 'notApplicable';
    if (!timer || !isChecked) return [];
    // A crew that has gone on with the procedure has seen a single timer end.
    const hasGoneOn = !block.timerRepeats && lastAnswerAt > answers[block.itemId].enteredAt;
    return {
      itemId: block.itemId,
      documentId: document.id,
      documentTitle: document.title,
      label: joinSpans(block.challenge),
      durationMs: block.timerSeconds * SECOND_MS,
      isRepeating: block.timerRepeats,
      startedAt: timer.startedAt - clockLeadMs,
      acknowledgedAt: Math.max(timer.acknowledgedAt, hasGoneOn ? lastAnswerAt : 0) - clockLeadMs,
    };
  });
}

function countExpiries({ startedAt, durationMs, isRepeating }, instant) {
  const periodCount = Math.max(0, Math.floor((instant - startedAt) / durationMs));
  return isRepeating ? periodCount : Math.min(periodCount, 1);
}

/** Lists the first `maxCount` instants after `now` at which `timer` ends. */
function listExpiryInstants(timer, now, maxCount) {
  const expiryCount = countExpiries(timer, now);
  return Array.from(
    { length: timer.isRepeating ? maxCount : 1 - expiryCount },
    (_, index) => timer.startedAt + (expiryCount + index + 1) * timer.durationMs,
  );
}

/** Rounds up, so it is 0 only for a single timer that has ended. */
export function getRemainingSeconds(timer, now) {
  const [expiresAt = now] = listExpiryInstants(timer, now, 1);
  return Math.ceil(Math.min(expiresAt - now, timer.durationMs) / SECOND_MS);
}

/** Whether `timer` has ended since the crew last acknowledged it. */
export const isTimerDue = (timer, now) =>
  countExpiries(timer, now) > countExpiries(timer, timer.acknowledgedAt);

// A timer that was left repeating after a flight must not sound during the crew's rest.
const isAbandoned = ({ startedAt, acknowledgedAt }, now) =>
  isEntryStale(Math.max(startedAt, acknowledgedAt), { now });

/** Returns the next notifications of `timers`, in the form of reconcileNotifications. */
export const listTimerAlerts = (timers, now) =>
  timers
    .filter((timer) => !isAbandoned(timer, now))
    .flatMap((timer) =>
      listExpiryInstants(
        timer,
        now - ALERT_DELIVERY_MS,
        Math.ceil(MAX_ALERT_COUNT / timers.length),
      ).map((firesAt) => ({
        id: `${TIMER_ALERT_ID_PREFIX}${timer.itemId}:${firesAt}`,
        firesAt,
        kind: 'alert',
        title: timer.documentTitle,
        body: `${formatTimer(timer.durationMs)} elapsed: ${timer.label}`,
      })),
    )
    .sort((first, second) => first.firesAt - second.firesAt);
