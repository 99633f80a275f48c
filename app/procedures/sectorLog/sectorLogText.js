import { joinTexts } from '../../../domain/text/joinTexts.js';
import { formatDate } from '../../../domain/time/formatTime.js';

const ANSWER_TEXTS = { yes: 'YES', no: 'NO', checked: 'NOTED' };

/** "10:42:05" */
export const formatLogTime = (instant) => new Date(instant).toISOString().slice(11, 19);

function formatStep({ cgText, itemText, conditionStatus }) {
  if (cgText) return `CG entered: ${cgText} %`;
  if (!itemText) return 'An item that could not be read';
  return conditionStatus ? `${itemText} ${ANSWER_TEXTS[conditionStatus]}` : itemText;
}

export const formatLoggedAction = (action) =>
  `${formatStep(action).replaceAll('\n', ' ')}${action.isReset ? ' (reset later)' : ''}`;

/** Returns the heading above `actions[index]`, or null when it continues the same day and document. */
export function getLogHeading(actions, index) {
  const formatHeading = ({ documentTitle, enteredAt }) =>
    `${documentTitle ?? 'Takeoff CG'} · ${formatDate(enteredAt)}`;
  const heading = formatHeading(actions[index]);
  return index > 0 && heading === formatHeading(actions[index - 1]) ? null : heading;
}

const formatLogAircraft = ({ aircraftType, qrhVersion, aircraft: { registration, msn } }) =>
  joinTexts([aircraftType, registration, `MSN ${msn}`, `QRH ${qrhVersion}`]);

export function formatSectorLog(sector, actions) {
  const lines = actions.flatMap((action, index) => {
    const heading = getLogHeading(actions, index);
    const line = `${formatLogTime(action.enteredAt)}  ${formatLoggedAction(action)}`;
    return heading ? ['', heading, line] : line;
  });
  return ['Crosscheck sector log', formatLogAircraft(sector), 'Times are UTC.', ...lines].join(
    '\n',
  );
}
