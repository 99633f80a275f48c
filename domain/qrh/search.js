import { flattenBlocks, listEcamTexts, listTextLines } from './documentContent.js';
import {
  findCompleteMatches,
  findPartialMatches,
  findTypoMatches,
  indexHeadings,
} from './searchHeadings.js';
import { listKeyTerms, parseQuery } from './searchQuery.js';
import { normalizeText } from './searchText.js';

/** The title is included, so that a query may mix title and body words. */
export const createSearchBody = (document) =>
  normalizeText([document.title, ...listTextLines(document)].join(' '));

/**
 * Returns what is stored at import to search `document` without loading it. An entry that
 * `variesByMsn` holds the blocks of all aircraft, so it is created again for the selected one.
 */
export function createSearchEntry(document) {
  const blocks = flattenBlocks(document.blocks);
  return {
    id: document.id,
    applicableMsns: document.applicableMsns,
    variesByMsn: blocks.some((block) => block.applicableMsns),
    hasMemoryItems: blocks.some((block) => block.memory),
    title: document.title,
    category: document.category,
    ecam: listEcamTexts(document).join('\n'),
    body: `${createSearchBody(document)} ${normalizeText(document.category ?? '')}`,
  };
}

// One or two letters start a word in nearly every text, and the next keystroke replaces the results.
const UNFINISHED_PHRASE_PATTERN = /^[a-z]{1,2}$| [a-z]$/;

export const createSearchIndex = (searchEntries) => ({
  headingIndex: indexHeadings(searchEntries),
  searchEntries,
});

// Faster than a search for " prefix", which stops at every space.
function hasWordStart(text, prefix) {
  let index = text.indexOf(prefix);
  while (index > 0 && text[index - 1] !== ' ') index = text.indexOf(prefix, index + 1);
  return index !== -1;
}

/** A term matches anywhere in a body, and its equivalents match as whole words. */
function filterByTerm(searchEntries, { text, equivalents }) {
  const otherWords = equivalents.filter((word) => !word.includes(text)).map((word) => `${word} `);
  if (otherWords.length === 0) return searchEntries.filter(({ body }) => body.includes(text));
  return searchEntries.filter(
    ({ body }) => body.includes(text) || otherWords.some((word) => hasWordStart(body, word)),
  );
}

/** Returns the entries that contain every term: with the `wholePhrase`, or as `separateWords`. */
function findBodyMatches(searchEntries, terms, phrase, excludedIds) {
  const wholePhrase = [];
  const separateWords = [];
  const isPhraseRanked = !UNFINISHED_PHRASE_PATTERN.test(phrase);
  // The longest term tends to leave the fewest texts to scan for the others.
  const sortedTerms = [...terms].sort((first, second) => second.text.length - first.text.length);
  sortedTerms.reduce(filterByTerm, searchEntries).forEach(({ id, body }) => {
    if (excludedIds.has(id)) return;
    const results = isPhraseRanked && hasWordStart(body, phrase) ? wholePhrase : separateWords;
    results.push({ id, matchType: 'body' });
  });
  return { wholePhrase, separateWords };
}

function mergeResults(...resultLists) {
  const resultsById = new Map();
  resultLists.flat().forEach((result) => {
    if (!resultsById.has(result.id)) resultsById.set(result.id, result);
  });
  return [...resultsById.values()];
}

/**
 * Returns `{ id, matchType }` once per matching document, best first. `matchType` is 'title',
 * 'ecam', 'category' or 'body'. A heading that lacks a word of `query` has that `missingTerm`.
 */
export function searchDocuments({ headingIndex, searchEntries }, query) {
  const spellings = parseQuery(query);
  const terms = listKeyTerms(spellings.at(-1));
  if (terms.length === 0) return [];

  const headingResults = mergeResults(
    ...spellings.map((spelling) => findCompleteMatches(headingIndex, spelling)),
  );
  const headingIds = new Set(headingResults.map(({ id }) => id));
  const { wholePhrase, separateWords } = findBodyMatches(
    searchEntries,
    terms,
    normalizeText(query),
    headingIds,
  );
  if (headingResults.length > 0) return headingResults.concat(wholePhrase, separateWords);

  // Inexact matches are fallbacks: otherwise "tire" would list every FIRE beside FLAT TIRE.
  const typoResults = spellings.flatMap((spelling) => findTypoMatches(headingIndex, spelling));
  if (typoResults.length > 0) return mergeResults(wholePhrase, separateWords, typoResults);
  const { wholeTitle, severalWords, singleWord } = findPartialMatches(headingIndex, terms);
  return mergeResults(wholeTitle, wholePhrase, severalWords, separateWords, singleWord);
}
