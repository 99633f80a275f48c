import { joinSpans } from '../../../domain/qrh/documentContent.js';
import { joinTexts } from '../../../domain/text/joinTexts.js';
import { formatDate } from '../../../domain/time/formatTime.js';

const ANSWER_TEXTS = { yes: 'YES', no: 'NO', checked: 'NOTED' };

/** "10:42:05" */
export const formatLogTime = (instant) => new Date(instant).toISOString().slice(11, 19);

function formatStep({ cgText, block, value }) {
  if (cgText) return `CG entered: ${cgText} %`;
  if (!block) return 'An item that could not be read';
  if (block.type === 'condition') return `${block.text} ${ANSWER_TEXTS[value]}`;
  return [block.challenge, block.response].filter(Boolean).map(joinSpans).join(' … ');
}

export const formatLoggedAction = (action) =>
  `${formatStep(action).replaceAll('\n', ' ')}${action.isReset ? ' (reset later)' : ''}`;

/** Returns the heading above `actions[index]`, or null when it continues the same day and document. */
export function getLogHeading(actions, index) {
  const formatHeading = ({ document, enteredAt }) =>
    `${document?.title ?? 'Takeoff CG'} · ${formatDate(enteredAt)}`;
  const heading = formatHeading(actions[index]);
  return index > 0 && heading === formatHeading(actions[index - 1]) ? null : heading;
}

export const formatLogAircraft = ({ aircraftType, qrhVersion }, { registration, msn }) =>
  joinTexts([aircraftType, registration, `MSN ${msn}`, `QRH ${qrhVersion}`]);

export function formatSectorLog(aircraftText, actions) {
  const lines = actions.flatMap((action, index) => {
    const heading = getLogHeading(actions, index);
    const line = `${formatLogTime(action.enteredAt)}  ${formatLoggedAction(action)}`;
    return heading ? ['', heading, line] : line;
  });
  return ['Crosscheck sector log', aircraftText, 'Times are UTC.', ...lines].join('\n');
}
