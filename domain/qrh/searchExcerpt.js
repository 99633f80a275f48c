import { listOwnLines } from './documentContent.js';
import { listTextTerms } from './searchQuery.js';
import { normalizeText } from './searchText.js';

const MAX_EXCERPT_LENGTH = 160;
const EXCERPT_LEAD_LENGTH = 40;
// Punctuation that can stand inside a word or a figure.
const JOINERS = "-/.,'’‐";
const DIGIT_SEPARATOR_PATTERN = /(?<=\d)[.,](?=\d)/g;

/** Scores each contained term by its length, with a bonus at a word start and for the phrase. */
function scoreLine(line, terms, phrase) {
  const words = ` ${normalizeText(line)} `;
  let score = words.includes(phrase) ? 1 : 0;
  for (const { text, wordStart, equivalents } of terms) {
    if (words.includes(wordStart) || equivalents.some((word) => words.includes(` ${word} `))) {
      score += text.length + 1;
    } else if (words.includes(text)) {
      score += text.length;
    }
  }
  return score;
}

/** Returns `{ line, blockIndex }` of the first line in the flat `blocks` that best matches, or null. */
export function findBestMatch(blocks, query) {
  const terms = listTextTerms(query);
  if (terms.length === 0) return null;
  const phrase = normalizeText(query);
  let bestMatch = null;
  let bestScore = 0;
  blocks.forEach((block, blockIndex) => {
    for (const line of listOwnLines([block])) {
      const score = scoreLine(line, terms, phrase);
      if (score > bestScore) [bestMatch, bestScore] = [{ line, blockIndex }, score];
    }
  });
  return bestMatch;
}

/** Returns the normalised text of `characters`, and the character behind each of its indexes. */
function foldCharacters(characters) {
  const foldedByCharacter = new Map();
  const characterIndexes = [];
  let foldedText = '';
  characters.forEach((character, index) => {
    if (!foldedByCharacter.has(character)) {
      foldedByCharacter.set(
        character,
        JOINERS.includes(character) ? '' : normalizeText(character) || ' ',
      );
    }
    foldedText += foldedByCharacter.get(character);
    while (characterIndexes.length < foldedText.length) characterIndexes.push(index);
  });
  return { foldedText, characterIndexes };
}

/**
 * Prefers occurrences at a word start, so that "e" marks ENGINE once and not twice. A figure is
 * marked whole or not at all, since a marked 570 in 1,570 could be read as the value.
 */
function findOccurrences(foldedText, { text, equivalents }) {
  // A term holds only letters or digits, so it needs no escaping.
  const patterns = [
    /^\d/.test(text) ? `(?<!\\d)${text}\\d*` : text,
    ...equivalents.map((word) => `\\b${word}\\b`),
  ];
  const occurrences = [...foldedText.matchAll(new RegExp(patterns.join('|'), 'g'))];
  const wordStarts = occurrences.filter(
    ({ index }) => index === 0 || foldedText[index - 1] === ' ',
  );
  return wordStarts.length > 0 ? wordStarts : occurrences;
}

/** Splits `text` into consecutive `{ text, isMatch }` segments for highlighting. */
export function splitByMatches(text, query) {
  // A combining mark stays with its base character.
  const characters = text.match(/[^][\u0300-\u036f]*/g) ?? [];
  const { foldedText, characterIndexes } = foldCharacters(characters);
  const isMatchByIndex = Array(characters.length).fill(false);
  for (const term of listTextTerms(query.replace(DIGIT_SEPARATOR_PATTERN, ''))) {
    for (const { 0: occurrence, index } of findOccurrences(foldedText, term)) {
      const lastIndex = characterIndexes[index + occurrence.length - 1];
      isMatchByIndex.fill(true, characterIndexes[index], lastIndex + 1);
    }
  }

  const segments = [];
  let startIndex = 0;
  isMatchByIndex.forEach((isMatch, index) => {
    if (isMatchByIndex[index + 1] === isMatch) return;
    segments.push({ text: characters.slice(startIndex, index + 1).join(''), isMatch });
    startIndex = index + 1;
  });
  return segments;
}

/** Shortens a long `line` to the whole words around its first match, so no figure is cut. */
export function createExcerpt(line, query) {
  if (line.length <= MAX_EXCERPT_LENGTH) return line;
  const [firstSegment, secondSegment] = splitByMatches(line, query);
  const matchIndex = secondSegment?.isMatch ? firstSegment.text.length : 0;
  const startIndex = line.lastIndexOf(' ', matchIndex - EXCERPT_LEAD_LENGTH) + 1;
  const endIndex = `${line} `.indexOf(' ', Math.min(startIndex + MAX_EXCERPT_LENGTH, line.length));
  const parts = [
    startIndex > 0 && '…',
    line.slice(startIndex, endIndex),
    endIndex < line.length && '…',
  ];
  return parts.filter(Boolean).join(' ');
}
