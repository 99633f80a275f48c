// Upper bounds of the glyph widths of Rubik at weights 400 to 600, with tabular figures.
const CHARACTER_CLASSES = [
  [" '|,.!:;Iijl\u00a0", 0.32],
  ['frt°-*"[]', 0.49],
  ['0123456789abcdeghknopqsuvxyzàçèéêöü()+−–±×/<=>≤≥?', 0.66],
  ['ABCDEFGHJKLNOPQRSTUVXYZÉ#&', 0.74],
  ['MWmw%@', 0.91],
];
const OTHER_CHARACTER_WIDTH_EM = 1.05;

const WIDTHS_EM = new Map(
  CHARACTER_CLASSES.flatMap(([characters, widthEm]) =>
    [...characters].map((character) => [character, widthEm]),
  ),
);

/** Estimates, never too low, the widths of `text` on one line and of its longest word. */
export function measureText(text) {
  let textWidthEm = 0;
  let wordWidthEm = 0;
  let wordStartEm = 0;
  for (const character of text) {
    textWidthEm += WIDTHS_EM.get(character) ?? OTHER_CHARACTER_WIDTH_EM;
    if (character === ' ' || character === '\n') wordStartEm = textWidthEm;
    else wordWidthEm = Math.max(wordWidthEm, textWidthEm - wordStartEm);
  }
  return { textWidthEm, wordWidthEm };
}
