import { PackageError } from '../PackageError.js';
import { assertKnownAttributes, readRequiredText } from '../xml/attributes.js';
import {
  assertNoChildren,
  collapseWhitespace,
  createEmptyElementError,
  createUnknownElementError,
  isText,
} from '../xml/elements.js';

function flattenLink(element, style) {
  assertKnownAttributes(element, ['documentIds']);
  if (style.documentIds) throw new PackageError('<link> is inside another <link>');
  const documentIds = readRequiredText(element, 'documentIds').split(' ');
  const spans = flattenChildren(element, { ...style, documentIds });
  if (spans.every(({ text }) => text.trim() === '')) throw createEmptyElementError(element);
  return spans;
}

function flattenChildren(parent, style) {
  return parent.children.flatMap((child) => {
    if (isText(child)) return { text: collapseWhitespace(child), ...style };
    switch (child.name) {
      case 'b':
        assertKnownAttributes(child, []);
        return flattenChildren(child, { ...style, bold: true });
      case 'br':
        assertKnownAttributes(child, []);
        assertNoChildren(child);
        return { text: '\n', ...style };
      case 'link':
        return flattenLink(child, style);
      default:
        throw createUnknownElementError(child, parent);
    }
  });
}

function removeTrailingSpace(spans) {
  const lastSpan = spans.at(-1);
  if (lastSpan?.text === ' ') spans.pop();
  else if (lastSpan?.text.endsWith(' ')) lastSpan.text = lastSpan.text.slice(0, -1);
}

/** Appends `span`, merging equal styles and keeping no space next to a space or a line break. */
function appendSpan(spans, span) {
  if (span.text === '\n') removeTrailingSpace(spans);
  const lastSpan = spans.at(-1);
  const isSpaceRedundant =
    span.text.startsWith(' ') && (!lastSpan || ' \n'.includes(lastSpan.text.at(-1)));
  const text = isSpaceRedundant ? span.text.slice(1) : span.text;
  if (text === '') return;
  const isSameStyle =
    lastSpan && lastSpan.bold === span.bold && lastSpan.documentIds === span.documentIds;
  if (isSameStyle) lastSpan.text += text;
  else spans.push({ ...span, text });
}

/** Returns the children of `element` as flat spans: `{ text, bold?, documentIds? }`. */
export function parseInline(element) {
  const spans = [];
  for (const span of flattenChildren(element, {})) appendSpan(spans, span);
  removeTrailingSpace(spans);
  return spans;
}

export function parseRequiredInline(element) {
  const spans = parseInline(element);
  if (spans.length === 0) throw createEmptyElementError(element);
  return spans;
}
