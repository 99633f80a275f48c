import { listEquivalents } from './abbreviations.js';
import { normalizeText, splitTerms } from './searchText.js';

// Words that a pilot adds to the name of a procedure.
const FILLER_WORDS = new Set(
  'an and checklist ckl drill for how in item items memory of proc procedure procedures qrh steps the to with'.split(
    ' ',
  ),
);

// Without its punctuation, "T/O" or "T.O" would be the word "to".
const TAKEOFF_PATTERN = /\bt[/.]o\b/gi;
// Normalised text has "1 570" for 1,570.
const THOUSANDS_PATTERN = /^(\d{1,3})(\d{3})$/;

const countSingleCharacters = (terms) => terms.filter((term) => term.length === 1).length;

/**
 * Returns one or two lists of terms for `text`: with inner punctuation removed ("takeoff"), and as a
 * separator ("take", "off"). The second is left out for "l/g", whose letters would match anything.
 */
export function listSpellings(text) {
  const plainText = text.replace(TAKEOFF_PATTERN, 'takeoff');
  const joinedTerms = splitTerms(normalizeText(plainText));
  const separateTerms = splitTerms(plainText);
  const hasSecondSpelling =
    separateTerms.length > joinedTerms.length &&
    countSingleCharacters(separateTerms) === countSingleCharacters(joinedTerms);
  return hasSecondSpelling ? [joinedTerms, separateTerms] : [joinedTerms];
}

/** `wordStart` and `wholeWord` are the substrings that find `text` among space-padded words. */
export const createTerm = (text) => ({
  text,
  wordStart: ` ${text}`,
  wholeWord: ` ${text} `,
  equivalents: THOUSANDS_PATTERN.test(text)
    ? [text.replace(THOUSANDS_PATTERN, '$1 $2')]
    : listEquivalents(text),
});

/** Returns the spellings of `query`, each a list of terms. */
export const parseQuery = (query) => listSpellings(query).map((texts) => texts.map(createTerm));

/** Returns `terms` without filler words, unless there is nothing else. */
export function listKeyTerms(terms) {
  const keyTerms = terms.filter(({ text }) => !FILLER_WORDS.has(text));
  return keyTerms.length > 0 ? keyTerms : terms;
}

/** Returns the terms to find in a text. "take" and "off" are also substrings of "takeoff". */
export const listTextTerms = (query) => listKeyTerms(parseQuery(query).at(-1));
