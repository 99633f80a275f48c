// Words that checklists share. They are evidence of a layout, and never change a line's text.
import { normalizeKeyword } from '../workbook/columns.js';

const ROLE =
  '(?:PF|PM|PNF|CAPT|CPT|CA|CDR|CMD|PIC|SIC|F/?O|F/?E|CM ?[1-3]|P[12]|[LR](?:HS|SP)|BOTH|ALL|CAPTAIN|COPILOT|PILOT)';
const ROLES = `${ROLE}(?: ?[-/,&+] ?${ROLE}){0,2}`;

const ROLE_PATTERN = new RegExp(`^[([]?(?:${ROLES}|[BCFLR])[)\\]]?$`, 'i');
const ROLE_PREFIX_PATTERN = new RegExp(`^(?:(${ROLES})\\s*[|:\\t]|[([](${ROLES})[)\\]])\\s*`, 'i');
const RESPONSE_PATTERN =
  /^(_{2}|[+-]?\d(?!\d*[.)]\s)|(on|off|set|check(ed)?|verif(y|ied)|confirm(ed)?|completed?|closed?|open|auto|norm(al)?|(dis)?arm(ed)?|up|down|idle|full|push|pull|press|(un)?lock(ed)?|secured?|test(ed)?|removed?|retract(ed)?|as (req|rq|des|nee)\w*)\b)/i;
const CONTINUATION_PATTERN = /\bcont(inued|['’]?d)?\b|…|\.{3}|\(\d+ ?(\/|of) ?\d+\)/i;
const MAX_SHORT_LENGTH = 80;

export const isRole = (text) => ROLE_PATTERN.test(text);
export const isResponse = (text) => RESPONSE_PATTERN.test(text);
export const isMark = (text) => /^[xX•●*✓✔☐□-]$/.test(text);
export const isItemNumber = (text) => /^\(?\d{1,4}(\.\d{1,3})*[a-z]?[.)]?$/.test(text);
export const isQuantity = (text) => /^[<>≤≥+−-]?\s?\d[\d\s.,:/–-]*[^\d\s]{0,4}$/.test(text);
export const isCondition = (text) => /^\W{0,3}(if|when|unless|in case)\b/i.test(text);
export const isMemoryHeading = (text) =>
  /^\W{0,3}(memory|recall|immediate) (items?|actions?)\W*$/i.test(text);

export const hasLetter = (text) => /\p{L}/u.test(text);
export const isUpperCase = (text) => /\p{Lu}/u.test(text) && !/\p{Ll}/u.test(text);

export const countWords = (text) => text.split(/\s+/).length;

export const isProse = (text, maxLength = MAX_SHORT_LENGTH) =>
  text.length > maxLength || (/[^.][.!]$/.test(text) && countWords(text) > 6);

/** True for "FULL OPEN" and "65 KT", but not for "ON GROUND". */
export const isWholeResponse = (text) =>
  /^(\d|as )/i.test(text) ? isResponse(text) : text.split(' ').every(isResponse);

/** Whether `text` could name a checklist, whatever its look. */
export const canBeTitle = (text) =>
  hasLetter(text) &&
  !/^\(.*\)$/.test(text) &&
  !/^\W{0,4}(continued|end of (procedure|checklist))/i.test(text) &&
  !isCondition(text) &&
  !isMemoryHeading(text);

/** Whether `text` is `title` with a mark such as "(continued)". */
export function continuesTitle(text, title) {
  const getName = (anyText) => normalizeKeyword(anyText.replace(CONTINUATION_PATTERN, ''));
  return CONTINUATION_PATTERN.test(text) && getName(text) === getName(title);
}

/** Returns "warning", "caution" or "note" for a label of that word, or undefined. */
export const findCalloutType = (label) =>
  /^\W{0,4}(warning|caution|note)\W{0,4}$/i.exec(label)?.[1].toLowerCase();

/** Splits "PF | Flaps" into `{ role: 'PF', text: 'Flaps' }`. */
export function splitRolePrefix(line) {
  const match = ROLE_PREFIX_PATTERN.exec(line);
  return match
    ? { role: match[1] ?? match[2], text: line.slice(match[0].length) }
    : { role: '', text: line };
}
