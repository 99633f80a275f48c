import MiniSearch from 'minisearch';
import { listEcamTexts, listTextLines } from './documentContent.js';
import { normalizeText, splitTerms } from './searchText.js';

// One edit turns a number or a short abbreviation into a different one: ENG 1 and 2, APU and GPU.
const TYPO_TOLERANT_TERM_PATTERN = /^\D{4,30}$/;

/** Returns the terms of `text` with inner punctuation as a separator, and without: a, thr; athr. */
const listSpellings = (text) => [splitTerms(text), splitTerms(normalizeText(text))];

/** The title is included, so that a query may mix title and body words. */
export const createSearchBody = (document) =>
  normalizeText([document.title, ...listTextLines(document)].join(' '));

/** Returns what is stored at import to search `document` without loading it. */
export function createSearchEntry(document) {
  return {
    id: document.id,
    applicableMsns: document.applicableMsns,
    title: document.title,
    ecam: listEcamTexts(document).join('\n'),
    body: createSearchBody(document),
  };
}

export function createSearchIndex(searchEntries) {
  const headingIndex = new MiniSearch({
    fields: ['title', 'ecam'],
    tokenize: (text) => [...new Set(listSpellings(text).flat())],
    searchOptions: { prefix: true, tokenize: (term) => [term] },
  });
  headingIndex.addAll(searchEntries);
  return { headingIndex, searchEntries };
}

// MiniSearch counts two swapped letters as two edits, so those spellings are queried separately.
function listTranspositions(term) {
  return Array.from(
    { length: term.length - 1 },
    (_, index) => term.slice(0, index) + term[index + 1] + term[index] + term.slice(index + 2),
  );
}

function createTypoQuery(term) {
  if (!TYPO_TOLERANT_TERM_PATTERN.test(term)) return term;
  return {
    combineWith: 'OR',
    queries: [{ queries: [term], fuzzy: 1 }, ...listTranspositions(term)],
  };
}

/** `spellings` holds alternative lists of MiniSearch queries; all of one list must match. */
function searchHeadings(headingIndex, spellings) {
  const query = {
    combineWith: 'OR',
    queries: spellings.map((queries) => ({ combineWith: 'AND', queries })),
  };
  const searchFields = (fields, matchType) =>
    headingIndex.search(query, { fields }).map(({ id }) => ({ id, matchType }));
  return [...searchFields(['title'], 'title'), ...searchFields(['title', 'ecam'], 'ecam')];
}

// Typo matches are a fallback: otherwise "fire" would rank the title TIRE above the ECAM ENG FIRE.
function findHeadingMatches(headingIndex, query) {
  const [terms, joinedTerms] = listSpellings(query);
  const spellings = joinedTerms.length === terms.length ? [terms] : [terms, joinedTerms];
  const matches = searchHeadings(headingIndex, spellings);
  if (matches.length > 0) return matches;
  return searchHeadings(
    headingIndex,
    spellings.map((spelling) => spelling.map(createTypoQuery)),
  );
}

/** Returns the entries that contain every term; those with the whole phrase come first. */
function findBodyMatches(searchEntries, query) {
  const terms = splitTerms(query);
  const phrase = normalizeText(query);
  const phraseMatches = [];
  const otherMatches = [];
  for (const { id, body } of searchEntries) {
    if (terms.every((term) => body.includes(term))) {
      const matches = body.includes(phrase) ? phraseMatches : otherMatches;
      matches.push({ id, matchType: 'body' });
    }
  }
  return [...phraseMatches, ...otherMatches];
}

/** Returns `{ id, matchType }` once per matching document: 'title', then 'ecam', then 'body'. */
export function searchDocuments({ headingIndex, searchEntries }, query) {
  if (splitTerms(query).length === 0) return [];
  const matches = [
    ...findHeadingMatches(headingIndex, query),
    ...findBodyMatches(searchEntries, query),
  ];
  const bestMatchesById = new Map();
  for (const match of matches) {
    if (!bestMatchesById.has(match.id)) bestMatchesById.set(match.id, match);
  }
  return [...bestMatchesById.values()];
}
