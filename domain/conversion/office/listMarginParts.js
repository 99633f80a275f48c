import { isGrid } from '../sourceParts.js';

const PAGE_NUMBER_PATTERN = /^(page|of|[\d\s/|-])*$/i;

const listParagraphs = (part) =>
  isGrid(part) ? part.rows.flat().flatMap((cell) => cell.parts.flatMap(listParagraphs)) : part;

/** Returns each text and picture of the page headers and footers once, without page numbers. */
export function listMarginParts(parts) {
  const paragraphs = parts
    .flatMap(listParagraphs)
    .filter(({ text, image }) => image || !PAGE_NUMBER_PATTERN.test(text));
  const paragraphsByContent = new Map(
    paragraphs.map((paragraph) => [paragraph.image?.bytes.length ?? paragraph.text, paragraph]),
  );
  return [...paragraphsByContent.values()].map((paragraph) => ({
    ...paragraph,
    type: paragraph.type ?? 'text',
    location: { area: 'margin' },
    flags: [{ code: 'headerOrFooter' }],
  }));
}
