// A run is `{ text, fontName, isBold, isSuperscript, concealment }`. `concealment` is the flag code of
// text that the page does not show as valid: "hiddenText" or "struckText".
import { codePoint as findDingbat } from 'dingbat-to-unicode';
import { cleanText, normalizeCharacters } from '../sourceParts.js';

const SYMBOL_FONT_PATTERN = /^(symbol|webdings|wingdings( [23])?)$/i;
const PRIVATE_USE_PATTERN = /[\uE000-\uF8FF]/g;
const UNKNOWN_SYMBOL = '[?]';
const BASELINE_CHARACTERS = '0123456789+-()';
const SUPERSCRIPT_CHARACTERS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁽⁾';

/** A symbol font shows "D" as Δ. Office stores its characters with or without the offset F000. */
const translateSymbols = (text, fontName) =>
  text.replace(
    /\S/g,
    (character) => findDingbat(fontName, character.charCodeAt(0) % 0xf000)?.string ?? character,
  );

// Without this, 10³ would read 103.
const convertToSuperscript = (text) =>
  text.replace(
    /[\d+()-]/g,
    (character) => SUPERSCRIPT_CHARACTERS[BASELINE_CHARACTERS.indexOf(character)],
  );

function formatRun({ text, fontName, isSuperscript }, addFlag) {
  const isSymbolFont = SYMBOL_FONT_PATTERN.test(fontName);
  const translatedText = isSymbolFont ? translateSymbols(text, fontName) : text;
  const shownText = translatedText.replace(PRIVATE_USE_PATTERN, UNKNOWN_SYMBOL);
  if (shownText !== text) addFlag('symbol');
  return isSuperscript ? convertToSuperscript(shownText) : shownText;
}

/**
 * Returns `{ text, flags, segments }`. Concealed text stays, in square brackets, so that a struck-out
 * 2 before a 3 never reads as 23.
 */
export function joinRuns(runs) {
  const flags = [];
  const addFlag = (code) => flags.some((flag) => flag.code === code) || flags.push({ code });
  const segments = [''];
  const appendText = (text) => (segments[segments.length - 1] += text);
  let isInBrackets = false;

  for (const run of runs) {
    const isBlank = run.text.trim() === '';
    const isInBold = segments.length % 2 === 0;
    if (!isBlank && Boolean(run.isBold) !== isInBold) segments.push('');
    const isConcealed = Boolean(run.concealment) && (isInBrackets || !isBlank);
    if (isConcealed) addFlag(run.concealment);
    if (isConcealed !== isInBrackets) appendText(isConcealed ? '[' : ']');
    isInBrackets = isConcealed;
    appendText(formatRun(run, addFlag));
  }
  if (isInBrackets) appendText(']');
  const text = cleanText(segments.join(''));
  return {
    text,
    flags,
    segments: segments.length > 1 ? segments.map(normalizeCharacters) : undefined,
  };
}
