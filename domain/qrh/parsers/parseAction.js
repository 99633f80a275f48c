import { MAX_TIMER_SECONDS } from '../limits.js';
import {
  checkAttributeNames,
  readBoolean,
  readOptionalCount,
  readOptionalText,
  rejectValue,
} from '../xml/attributes.js';
import { getChildElements, reportDefect } from '../xml/elements.js';
import { parseInline, parseRequiredInline } from './parseInline.js';

function readTimer(element) {
  const timerSeconds = readOptionalCount(element, 'timerSeconds');
  const timerRepeats = readBoolean(element, 'timerRepeats');
  if (timerSeconds > MAX_TIMER_SECONDS) {
    rejectValue(element, 'timerSeconds', 'aboveLimit', { limit: MAX_TIMER_SECONDS });
  }
  if (timerRepeats && readOptionalText(element, 'timerSeconds') === null) {
    reportDefect(element, 'missingAttribute', { attributeName: 'timerSeconds' });
  }
  return timerSeconds && { timerSeconds, timerRepeats };
}

function getParts(element) {
  const parts = {};
  for (const child of getChildElements(element, ['challenge', 'response'])) {
    checkAttributeNames(child, []);
    if (parts[child.name]) reportDefect(element, 'repeatedChild', { childName: child.name });
    parts[child.name] = child;
  }
  if (!parts.challenge) reportDefect(element, 'missingChild', { childName: 'challenge' });
  return parts;
}

export function parseAction(element, context) {
  checkAttributeNames(element, ['crewRole', 'timerSeconds', 'timerRepeats']);
  const parts = getParts(element);
  const challenge = parts.challenge ? parseRequiredInline(parts.challenge, context) : [];
  const response = parts.response ? parseInline(parts.response, context) : [];
  return {
    type: 'action',
    itemId: context.createActionId(),
    challenge,
    response: response.length > 0 ? response : null,
    crewRole: readOptionalText(element, 'crewRole'),
    ...readTimer(element),
  };
}
