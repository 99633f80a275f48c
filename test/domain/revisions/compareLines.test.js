import * as fc from 'fast-check';
import { compareLines, splitChangedWords } from '../../../domain/revisions/compareLines.js';

const lineList = fc.array(
  fc.record({
    kind: fc.constantFrom('action', 'note'),
    cells: fc.tuple(fc.constantFrom('A', 'B', 'C'), fc.constantFrom('ON', 'OFF')),
    attributes: fc.constantFrom({}, { isMemory: true }),
  }),
  { maxLength: 12 },
);

test('the lines that no change names are equal and in the same order', () => {
  const property = fc.property(lineList, lineList, (previousLines, currentLines) => {
    const changes = compareLines(previousLines, currentLines);
    const namedLines = new Set(changes.flatMap(({ previous, current }) => [previous, current]));
    const listOtherLines = (lines) => lines.filter((line) => !namedLines.has(line));

    expect(listOtherLines(currentLines)).toEqual(listOtherLines(previousLines));
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('marks a changed figure as a whole', () => {
  expect(splitChangedWords('Max 1.8 g now', 'Max 1.5 g now')).toEqual([
    { text: 'Max ', isChanged: false },
    { text: '1.8 ', isChanged: true },
    { text: 'g now', isChanged: false },
  ]);
});
