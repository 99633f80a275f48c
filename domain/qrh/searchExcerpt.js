import { listEcamTexts, listTextLines } from './documentContent.js';
import { createSearchIndex, searchDocuments } from './search.js';
import { normalizeText, splitTerms } from './searchText.js';

/** Scores each contained term by its length, with a bonus at a word start and for the phrase. */
function scoreLine(line, terms, phrase) {
  const text = ` ${normalizeText(line)}`;
  const termScore = terms
    .filter((term) => text.includes(term))
    .reduce((score, term) => score + term.length + (text.includes(` ${term}`) ? 1 : 0), 0);
  return termScore + (text.includes(phrase) ? 1 : 0);
}

function findEcamTextWithTypo(document, query) {
  const ecamTexts = listEcamTexts(document);
  const entries = ecamTexts.map((ecam, index) => ({ id: index, title: '', ecam, body: '' }));
  const [bestMatch] = searchDocuments(createSearchIndex(entries), query);
  return bestMatch ? ecamTexts[bestMatch.id] : null;
}

/** Returns the original text of the first line of `document` that best matches, or null. */
export function findMatchingLine(document, query) {
  const terms = splitTerms(query);
  if (terms.length === 0) return null;
  const phrase = normalizeText(query);
  let bestMatch = { line: null, score: 0 };
  for (const line of listTextLines(document)) {
    const score = scoreLine(line, terms, phrase);
    if (score > bestMatch.score) bestMatch = { line, score };
  }
  return bestMatch.line ?? findEcamTextWithTypo(document, query);
}

/** Returns `{ first, last }`, the inclusive character indexes, for each occurrence of `term`. */
function findOccurrences(foldedCharacters, term) {
  const foldedText = foldedCharacters.join('');
  const characterIndexes = foldedCharacters.flatMap((folded, index) =>
    Array(folded.length).fill(index),
  );
  // A term holds only letters or digits, so it needs no escaping.
  return [...foldedText.matchAll(new RegExp(term, 'g'))].map(({ index }) => ({
    first: characterIndexes[index],
    last: characterIndexes[index + term.length - 1],
  }));
}

/** Prefers occurrences at a word start, so that "e" marks ENGINE once and not twice. */
function findHighlights(foldedCharacters, term) {
  const occurrences = findOccurrences(foldedCharacters, term);
  const wordStarts = occurrences.filter(
    ({ first }) => first === 0 || foldedCharacters[first - 1].trim() === '',
  );
  return wordStarts.length > 0 ? wordStarts : occurrences;
}

/** Splits `text` into consecutive `{ text, isMatch }` segments for highlighting. */
export function splitByMatches(text, query) {
  // A combining mark stays with its base character.
  const characters = text.match(/[^][\u0300-\u036f]*/g) ?? [];
  const foldedCharacters = characters.map((character) =>
    character.trim() === '' ? ' ' : normalizeText(character),
  );
  const highlights = splitTerms(query).flatMap((term) => findHighlights(foldedCharacters, term));

  const segments = [];
  characters.forEach((character, index) => {
    const isMatch = highlights.some(({ first, last }) => index >= first && index <= last);
    if (segments.at(-1)?.isMatch === isMatch) segments.at(-1).text += character;
    else segments.push({ text: character, isMatch });
  });
  return segments;
}
