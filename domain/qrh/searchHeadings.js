// A heading is the title, the ECAM references and the category of a document.
// Each search returns results of the form that searchDocuments does, in which an id can repeat.
import SearchableMap from 'minisearch/SearchableMap';
import { expandWords } from './abbreviations.js';
import { createTerm, listKeyTerms, listSpellings } from './searchQuery.js';
import { splitTerms } from './searchText.js';

const MATCH_TYPE_RANKS = { title: 0, ecam: 1, category: 2 };

// One edit turns a number or a short abbreviation into a different one: ENG 1 and 2, APU and GPU.
const TYPO_TOLERANT_TERM_PATTERN = /^\D{4,30}$/;
const NUMBER_PATTERN = /^\d/;

export function indexHeadings(searchEntries) {
  const vocabulary = new Set();
  const fieldsByText = new Map();

  function indexField(text = '') {
    if (!fieldsByText.has(text)) {
      const [words] = listSpellings(text);
      const allWords = [...new Set([...words, ...splitTerms(text), ...expandWords(words)])];
      allWords.forEach((word) => vocabulary.add(word));
      fieldsByText.set(text, { words, text: ` ${allWords.join(' ')} ` });
    }
    return fieldsByText.get(text);
  }

  const headings = searchEntries.map(({ id, title, ecam, category }) => {
    const { words: titleWords, text: titleText } = indexField(title);
    const titleAndEcamText = titleText + indexField(ecam).text;
    const text = titleAndEcamText + indexField(category).text;
    return { id, titleWords, titleText, titleAndEcamText, text };
  });
  return { headings, vocabulary: SearchableMap.from(vocabulary.entries()) };
}

/**
 * Matches `terms`, which are all in the heading. A word of the title scores above an equivalent,
 * and that above a prefix. The shorter title wins a tie.
 */
function createMatch(heading, terms) {
  const { titleWords, titleText, titleAndEcamText } = heading;
  let matchType = 'title';
  let score = 1 / (2 + titleWords.length);
  for (const { text, wordStart, wholeWord } of terms) {
    if (!titleAndEcamText.includes(wordStart)) matchType = 'category';
    else if (matchType === 'title' && !titleText.includes(wordStart)) matchType = 'ecam';
    if (titleAndEcamText.includes(wholeWord)) score += titleWords.includes(text) ? 2 : 1;
  }
  return { heading, matchType, rank: MATCH_TYPE_RANKS[matchType], score };
}

const sortResults = (matches) =>
  matches
    .sort((first, second) => first.rank - second.rank || second.score - first.score)
    .map(({ heading: { id }, matchType, missingTerm }) =>
      missingTerm ? { id, matchType, missingTerm } : { id, matchType },
    );

function coversTitle({ titleWords }, terms) {
  const isTyped = (word) =>
    terms.some(({ text, equivalents }) => word.startsWith(text) || equivalents.includes(word));
  return titleWords.every(isTyped);
}

const filterByTerm = (headings, { wordStart }) =>
  headings.filter(({ text }) => text.includes(wordStart));

function findMatches({ headings }, terms) {
  if (terms.length === 0) return [];
  return terms.reduce(filterByTerm, headings).map((heading) => createMatch(heading, terms));
}

/** Returns the headings that have every term, then those that lack only filler words. */
export function findCompleteMatches(headingIndex, terms) {
  const keyTerms = listKeyTerms(terms);
  const matches = findMatches(headingIndex, keyTerms);
  if (keyTerms.length === terms.length) return sortResults(matches);
  const headings = matches.map(({ heading }) => heading);
  return [...sortResults(findMatches({ headings }, terms)), ...sortResults(matches)];
}

/**
 * Returns the headings that have all terms but one, in three groups: the terms spell the
 * `wholeTitle` ("left engine fire"), or `severalWords` of the heading, or a `singleWord`.
 */
export function findPartialMatches(headingIndex, terms) {
  const keyTerms = listKeyTerms(terms);
  // A number is never optional: ENG 3 FIRE is not ENG 1 FIRE.
  const optionalTerms = keyTerms.filter(({ text }) => !NUMBER_PATTERN.test(text));
  const matches = optionalTerms.flatMap((optionalTerm) =>
    findMatches(
      headingIndex,
      keyTerms.filter((term) => term !== optionalTerm),
    ).map((match) => ({ ...match, missingTerm: optionalTerm.text })),
  );
  if (keyTerms.length <= 2) {
    return { wholeTitle: [], severalWords: [], singleWord: sortResults(matches) };
  }
  const wholeTitle = sortResults(matches.filter(({ heading }) => coversTitle(heading, keyTerms)));
  return { wholeTitle, severalWords: sortResults(matches), singleWord: [] };
}

// An edit distance counts two swapped letters as two edits, so those spellings are listed too.
function listTranspositions(text) {
  return Array.from(
    { length: text.length - 1 },
    (_, index) => text.slice(0, index) + text[index + 1] + text[index] + text.slice(index + 2),
  );
}

/** Returns `term` if a heading has it, and otherwise the words of headings one typo away. */
function listCorrections(term, vocabulary) {
  const isWordStart = (prefix) => !vocabulary.atPrefix(prefix).keys().next().done;
  if (isWordStart(term.text)) return [term];
  if (!TYPO_TOLERANT_TERM_PATTERN.test(term.text)) return [];
  return [
    ...vocabulary.fuzzyGet(term.text, 1).keys(),
    ...listTranspositions(term.text).filter(isWordStart),
  ].map(createTerm);
}

/** Returns the matches when each of `terms` may have one typing error. */
export function findTypoMatches({ headings, vocabulary }, terms) {
  const termChoices = listKeyTerms(terms).map((term) => listCorrections(term, vocabulary));
  if (termChoices.some((choices) => choices.length === 0)) return [];
  const findTerm = ({ text }, choices) => choices.find(({ wordStart }) => text.includes(wordStart));
  const filterByChoices = (candidates, choices) => [
    ...new Set(choices.flatMap((choice) => filterByTerm(candidates, choice))),
  ];
  return sortResults(
    termChoices.reduce(filterByChoices, headings).map((heading) =>
      createMatch(
        heading,
        termChoices.map((choices) => findTerm(heading, choices)),
      ),
    ),
  );
}
