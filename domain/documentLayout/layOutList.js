const BULLETS = ['•', '–'];

function listLines({ ordered, items }, depth) {
  return items.flatMap(({ blocks }, itemIndex) => {
    const text = ordered ? `${itemIndex + 1}.` : BULLETS[depth % BULLETS.length];
    return blocks
      .flatMap((block) =>
        block.type === 'list' ? listLines(block, depth + 1) : { ...block, markers: [] },
      )
      .map(({ content, isRevised, markers }, lineIndex) => ({
        type: 'listLine',
        content,
        isRevised,
        markers: [{ text, isVisible: lineIndex === 0 }, ...markers],
      }));
  });
}

/**
 * Splits a list block into one `listLine` block per paragraph, so only visible lines are rendered.
 * `markers` has the number or bullet of each enclosing item, which shows on the item's first line.
 */
export const layOutList = (list) =>
  listLines(list, 0).map((line, index, lines) => ({ ...line, isLast: index === lines.length - 1 }));
