import { diffArrays } from 'diff';
import { groupItems, sortUniqueNumbers } from '../lists.js';

// The search is quadratic in the number of moves. Beyond this limit every line counts as moved.
const MAX_EDIT_LENGTH = 1000;

// XML cannot contain this character.
const SEPARATOR = '\0';

function getSignature({ kind, cells, attributes }) {
  const attributeTexts = Object.keys(attributes)
    .filter((name) => attributes[name] !== undefined)
    .map((name) => `${name}=${attributes[name]}`);
  return [kind, cells.join(SEPARATOR), attributeTexts.sort().join()].join(SEPARATOR);
}

function listSharedIndexes(keys, otherKeys) {
  const otherKeySet = new Set(otherKeys);
  return [...keys.keys()].filter((index) => otherKeySet.has(keys[index]));
}

/** Maps the index in `currentKeys` of each key of a longest common subsequence to its previous index. */
export function matchInOrder(previousKeys, currentKeys) {
  // Keys that only one side has cannot match, and would only lengthen the search.
  const previousIndexes = listSharedIndexes(previousKeys, currentKeys);
  const currentIndexes = listSharedIndexes(currentKeys, previousKeys);
  const parts = diffArrays(
    previousIndexes.map((index) => previousKeys[index]),
    currentIndexes.map((index) => currentKeys[index]),
    { maxEditLength: MAX_EDIT_LENGTH },
  );

  const matches = new Map();
  let previousOffset = 0;
  let currentOffset = 0;
  for (const { added, removed, count } of parts ?? []) {
    for (let index = 0; index < count && !added && !removed; index += 1) {
      matches.set(currentIndexes[currentOffset + index], previousIndexes[previousOffset + index]);
    }
    if (!added) previousOffset += count;
    if (!removed) currentOffset += count;
  }
  return matches;
}

/** Returns the unmatched lines, each with its `index` and the `gapIndex` between matched ones. */
function listUnmatched(lines, matchedIndexes) {
  let gapIndex = 0;
  return lines.flatMap((line, index) => {
    if (!matchedIndexes.has(index)) return { ...line, index, gapIndex };
    gapIndex += 1;
    return [];
  });
}

// Each key tells, less surely than the one before it, that two lines are versions of each other.
const PAIRING_KEYS = [
  getSignature,
  ({ kind, cells }) => (cells.some(Boolean) ? JSON.stringify(cells) : kind),
  ({ kind, cells, gapIndex }) => JSON.stringify([kind, gapIndex, cells[0]]),
  ({ kind, cells, context }) => JSON.stringify([kind, context, cells[0]]),
  ({ kind, gapIndex }) => JSON.stringify([kind, gapIndex]),
];

/** Maps the index of each current line that has a previous version to the index of that version. */
function pairLines(previousLines, currentLines, equalPairs) {
  const pairs = new Map(equalPairs);
  const unpairedPrevious = new Set(listUnmatched(previousLines, new Set(pairs.values())).reverse());
  const unpairedCurrent = new Set(listUnmatched(currentLines, pairs));

  for (const getKey of PAIRING_KEYS) {
    const candidatesByKey = groupItems(unpairedPrevious, getKey);
    for (const line of unpairedCurrent) {
      const previousLine = candidatesByKey.get(getKey(line))?.pop();
      if (!previousLine) continue;
      pairs.set(line.index, previousLine.index);
      unpairedPrevious.delete(previousLine);
      unpairedCurrent.delete(line);
    }
  }
  return pairs;
}

function findMovedIndexes(pairs) {
  const currentIndexes = sortUniqueNumbers(pairs.keys());
  const previousIndexes = sortUniqueNumbers(pairs.values());
  const matches = matchInOrder(
    previousIndexes,
    currentIndexes.map((index) => pairs.get(index)),
  );
  return new Set(currentIndexes.filter((_, pairIndex) => !matches.has(pairIndex)));
}

/**
 * Returns the differences in reading order, as `{ type, previous, current, index, movedAfter }`.
 * `type` is "added", "removed", "changed" or "moved". `index` is that of `current`, or of the
 * current line that follows a removal. `movedAfter` is the line above one that has moved.
 */
export function compareLines(previousLines, currentLines) {
  const equalPairs = matchInOrder(previousLines.map(getSignature), currentLines.map(getSignature));
  const pairs = pairLines(previousLines, currentLines, equalPairs);
  const pairedPreviousIndexes = new Set(pairs.values());
  const movedIndexes = findMovedIndexes(pairs);
  const changes = [];
  let previousOffset = 0;

  function addRemovals(endOffset, index) {
    for (; previousOffset < endOffset; previousOffset += 1) {
      if (pairedPreviousIndexes.has(previousOffset)) continue;
      changes.push({ type: 'removed', previous: previousLines[previousOffset], index });
    }
  }

  for (const [index, current] of currentLines.entries()) {
    const previous = previousLines[pairs.get(index)];
    if (!previous) {
      changes.push({ type: 'added', current, index });
      continue;
    }
    const isMoved = movedIndexes.has(index);
    const isChanged = !equalPairs.has(index) && getSignature(previous) !== getSignature(current);
    if (!isMoved) addRemovals(pairs.get(index), index);
    if (isMoved || isChanged) {
      const movedAfter = isMoved ? currentLines[index - 1] : undefined;
      changes.push({ type: isChanged ? 'changed' : 'moved', previous, current, index, movedAfter });
    }
  }
  addRemovals(previousLines.length, currentLines.length);
  return changes;
}

/** Splits `text` into `{ text, isChanged }` by the words that `otherText` lacks at that position. */
export function splitChangedWords(text, otherText) {
  const [words, otherWords] = [text, otherText].map((value) => value.match(/\S+\s*/g) ?? []);
  const matches = matchInOrder(
    ...[otherWords, words].map((list) => list.map((word) => word.trim())),
  );
  const segments = [];
  for (const [index, word] of words.entries()) {
    const isChanged = !matches.has(index);
    if (segments.at(-1)?.isChanged === isChanged) segments.at(-1).text += word;
    else segments.push({ text: word, isChanged });
  }
  return segments;
}
