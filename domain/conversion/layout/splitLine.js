import {
  countWords,
  findCalloutType,
  isProse,
  isResponse,
  isRole,
  splitRolePrefix,
} from './vocabulary.js';

const LEADER_PATTERN = /(?:…|[.·] {0,2}…|[.·] {0,2}[.·] {0,2}[.·…])[.·… \t]*|-{3,}/g;
const DASH_PATTERN = /\s(?:--?|[–—])\s/g;
const WEAK_SEPARATOR_PATTERN = /\t|\s{2,}|:\s|\. ?\.|_{3,}(?=\p{L})/gu;
const CALLOUT_PATTERN = /^(warning|caution|note) *(?:[:!\t\n]| [-–—] )\s*([^]+)/i;
const LABEL_TAB_PATTERN = /^(\(?\w{1,2}[.)]|\d{1,3}(?:\.\d+)*\.?|\W)\t/;
const CHECKBOX_PATTERN = /^[☐□❑]/;
const MAX_SPLIT_COUNT = 10;
const MAX_CHALLENGE_WORD_COUNT = 8;

function listSplitsAt(line, pattern) {
  const splits = [];
  for (const { 0: separator, index } of line.matchAll(pattern)) {
    // A leader takes neither the last dot of "T.O. ....." nor the first of "..... .78".
    const startIndex = index + (/^\. [.…]{2}/.test(separator) ? 1 : 0);
    const endIndex = index + separator.length;
    const isDecimalPoint = /(\.\.|…| ) \.$/.test(separator.slice(-4)) && /\d/.test(line[endIndex]);
    const text = line.slice(0, startIndex).trim();
    const response = line.slice(isDecimalPoint ? endIndex - 1 : endIndex).trim();
    if (text && response) splits.push({ text, response, separator: separator.trim() });
    if (splits.length === MAX_SPLIT_COUNT) break;
  }
  return splits;
}

/** Returns each `{ role, text, response }` that `line` could mean as a step, for the user to choose. */
export function listPossibleSteps(line) {
  const { role, text: body } = splitRolePrefix(line);
  const splits = [LEADER_PATTERN, DASH_PATTERN, WEAK_SEPARATOR_PATTERN]
    .map((pattern) => listSplitsAt(body, pattern))
    .find((candidates) => candidates.length > 0) ?? [{ text: removeLeader(body), response: '' }];
  return [
    ...new Map(splits.map(({ text, response }) => [text, { role, text, response }])).values(),
  ];
}

/** Removes the dots that lead from the end of a cell to the next cell. */
export const removeLeader = (text) =>
  text
    .replace(LEADER_PATTERN, (leader, index) => (index + leader.length < text.length ? leader : ''))
    .trim();

function readLeaderLine(role, body, splits) {
  const [{ text, response, separator }, second] = splits;
  if (splits.length === 2 && !role && isRole(second.response)) {
    return readLeaderLine(second.response, second.text, listSplitsAt(second.text, LEADER_PATTERN));
  }
  if (second) return { flagCode: 'severalLeaders' };
  const isEllipsis = /^(\.{3}|…)$/.test(separator) && /^\p{Ll}/u.test(response);
  // In "Mach......78", the last dot can be a decimal point.
  const isMachNumber = /^\d\d\b/.test(response) && /\b(mach|m|mmo)\b/i.test(text);
  // In "OAT------40", the last dash can be a minus sign.
  const canBeNegative = /-{3}\d/.test(body);
  const isAmbiguous = (isEllipsis && !isResponse(response)) || isMachNumber || canBeNegative;
  return isAmbiguous ? { flagCode: 'possibleStep' } : { type: 'step', role, text, response };
}

function isRemark({ text, response }) {
  const isMarkedResponse = isResponse(response) || /^\p{Lu}{2}/u.test(response);
  return !isMarkedResponse && (text.endsWith(':') || isProse(`${text} ${response}`));
}

const isOutsideBrackets = ({ text }) => text.lastIndexOf('(') <= text.lastIndexOf(')');

function readDashLine(role, body, splits) {
  const [{ text, response }] = splits;
  const hasShortChallenge = countWords(text) <= MAX_CHALLENGE_WORD_COUNT;
  if (isProse(body) && !hasShortChallenge) return {};
  if (splits.length > 1) return { flagCode: 'severalDashes' };
  const isRange = /\d$/.test(text) && /^\d/.test(response);
  const isMarkedStep = CHECKBOX_PATTERN.test(body) || /^\p{Lu}{2}/u.test(response);
  const isSentence = isProse(body) && !isResponse(response) && !isMarkedStep;
  return isRange || isSentence
    ? { flagCode: 'possibleStep' }
    : { type: 'step', role, text, response };
}

/**
 * Returns what one line says of itself: `{ type, text }` with a step's `role` and `response`,
 * `{ flagCode }` when it may be a step but its split is doubtful, or `{}` for plain text.
 */
export function splitLine(line, { hasLeaderTab } = {}) {
  const [, label, calloutText] = CALLOUT_PATTERN.exec(line) ?? [];
  if (label && countWords(calloutText) > 1) {
    return { type: findCalloutType(label), text: calloutText };
  }

  const { role, text } = splitRolePrefix(line);
  // A plain tab only aligns notes and prose. One that Word fills with dots is a leader.
  const body = hasLeaderTab
    ? text.replace(LABEL_TAB_PATTERN, '$1 ').replace(/\t+/g, ' ..... ')
    : text;
  const leaderSplits = listSplitsAt(body, LEADER_PATTERN);
  // A remark can share the paragraph style of the steps, with its dotted tab stop.
  if (body !== text && leaderSplits.some(isRemark)) return { flagCode: 'possibleStep' };
  if (leaderSplits.length > 0) return readLeaderLine(role, body, leaderSplits);
  const dashSplits = listSplitsAt(body, DASH_PATTERN).filter(isOutsideBrackets);
  if (dashSplits.length > 0) return readDashLine(role, body, dashSplits);

  if (CHECKBOX_PATTERN.test(body)) return { type: 'step', role, text: body };
  const isPossibleStep =
    /[.…] ?[.…] ?[.…] ?[.…]$/.test(body.slice(-8)) ||
    (!isProse(body) &&
      (role || listSplitsAt(body, WEAK_SEPARATOR_PATTERN).some(isWeakSplitPlausible)));
  return isPossibleStep ? { flagCode: 'possibleStep' } : {};
}

function isWeakSplitPlausible({ response, separator }) {
  const isUpperCase = /^\p{Lu}{2}[^\p{Ll}]*$/u.test(response);
  return (isResponse(response) && !/^\d/.test(response)) || (separator !== ':' && isUpperCase);
}
