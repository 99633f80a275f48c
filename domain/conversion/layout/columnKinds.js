import { getMatchingFraction, groupItems } from '../../lists.js';
import { isGrid } from '../sourceParts.js';
import { removeLeader, splitLine } from './splitLine.js';
import { isItemNumber, isMark, isQuantity, isResponse, isRole } from './vocabulary.js';

const SAMPLE_CELL_COUNT = 100;

function isCounting(cells) {
  const numbers = cells.map(({ text }) => Number(/(\d+)\D*$/.exec(text.slice(0, 20))?.[1]));
  const isNext = (number, index) => number === 1 || number === numbers[index - 1] + 1;
  return getMatchingFraction(numbers, isNext) >= 0.5;
}

const holdsSteps = (cell) =>
  (cell.parts ?? [cell]).some(
    (part) => isGrid(part) || part.text.split('\n').some((line) => splitLine(line, part).response),
  );

function findKind(cells) {
  const getFraction = (isMatch) => getMatchingFraction(cells, ({ text }) => isMatch(text));
  const isFiller = (text) => text !== '' && (removeLeader(text) === '' || /^[☐□:–-]$/.test(text));
  if (getFraction(isFiller) === 1) return 'filler';
  // The first cell can name the column, in any language.
  const bodyCells = cells.length > 2 && !isItemNumber(cells[0].text) ? cells.slice(1) : cells;
  const numberFraction = getMatchingFraction(bodyCells, ({ text }) => isItemNumber(text));
  if (numberFraction >= 0.8 && isCounting(bodyCells)) return 'number';
  if (getFraction(isRole) >= 0.8) return 'role';
  if (getFraction(isMark) >= 0.5) return 'mark';
  if (getFraction(isQuantity) >= 0.6) return 'quantity';
  if (getFraction(isResponse) >= 0.3 && getMatchingFraction(cells, holdsSteps) < 0.6) {
    return 'response';
  }
  return getMatchingFraction(cells, holdsSteps) >= 0.4 ? 'steps' : 'words';
}

/**
 * Returns `{ columnIndex, cells, kind }` for each column of `rows`, from the left. `kind` is what
 * most of its cells hold: "number" (of the item), "role", "mark", "quantity", "response", whole
 * "steps", other "words", or the "filler" between a challenge and its response.
 */
export const describeColumns = (rows) =>
  [...groupItems(rows.flat(), (cell) => cell.columnIndex)]
    .map(([columnIndex, cells]) => ({
      columnIndex,
      cells,
      kind: findKind(cells.slice(0, SAMPLE_CELL_COUNT)),
    }))
    .sort((first, second) => first.columnIndex - second.columnIndex);
