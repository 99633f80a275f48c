// Lower-case ASCII letters, and the blocks from Latin-1 letters up that are not punctuation or
// symbols. Explicit ranges are several times faster than \p{L} without a JIT compiler.
const LETTERS = 'a-z\\u00df-\\u00f6\\u00f8-\\u1fff\\u3040-\\ud7ff';

const TERM_PATTERN = new RegExp(`[${LETTERS}]+|\\d+`, 'g');
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const JOINER_PATTERN = new RegExp(`[-/.'’‐](?=[${LETTERS}])`, 'g');
const SEPARATOR_PATTERN = new RegExp(`[^${LETTERS}\\d]{2,}|[^${LETTERS}\\d ]`, 'g');

/** Removes letter case and accents. */
const foldText = (text) => text.normalize('NFKD').replace(COMBINING_MARK_PATTERN, '').toLowerCase();

/** Returns the runs of letters and of digits: "ENG1 A/THR" gives eng, 1, a, thr. */
export const splitTerms = (text) => foldText(text).match(TERM_PATTERN) ?? [];

/**
 * Returns the form for substring scans. Punctuation inside a word joins its parts, so "A/THR"
 * gives "athr", which contains the terms of both spellings. Other punctuation becomes one space.
 */
export const normalizeText = (text) =>
  foldText(text).replace(JOINER_PATTERN, '').replace(SEPARATOR_PATTERN, ' ').trim();
