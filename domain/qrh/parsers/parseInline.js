import { checkAttributeNames, readRequiredText } from '../xml/attributes.js';
import { checkNoChildren, collapseWhitespace, isText, reportDefect } from '../xml/elements.js';

const EXTRA_SPACE_PATTERN = /^$|^ | $| {2}|[\t\r\n]/;

function removeTrailingSpace(fragments) {
  const lastFragment = fragments.at(-1);
  if (lastFragment?.text === ' ') fragments.pop();
  else if (lastFragment?.text.endsWith(' ')) lastFragment.text = lastFragment.text.slice(0, -1);
}

/** Keeps no space at the start, or after a space or a line break. */
function appendText(fragments, rawText, style) {
  const collapsedText = collapseWhitespace(rawText);
  const isSpaceRedundant =
    collapsedText[0] === ' ' && ' \n'.includes(fragments.at(-1)?.text.at(-1) ?? ' ');
  const text = isSpaceRedundant ? collapsedText.slice(1) : collapsedText;
  if (text !== '') fragments.push({ text, ...style });
}

function appendLink(fragments, element, style, context) {
  checkAttributeNames(element, ['documentIds']);
  if (style?.documentIds) reportDefect(element, 'nestedElement');
  const documentIds = readRequiredText(element, 'documentIds')?.split(' ') ?? [];
  context.links.push({ documentIds, line: element.line });
  const startIndex = fragments.length;
  appendChildren(fragments, element, { ...style, documentIds }, context);
  if (fragments.slice(startIndex).every(({ text }) => text.trim() === '')) {
    reportDefect(element, 'emptyElement');
  }
}

function appendChildren(fragments, parent, style, context) {
  for (const child of parent.children) {
    if (isText(child)) {
      appendText(fragments, child, style);
    } else if (child.name === 'b') {
      checkAttributeNames(child, []);
      appendChildren(fragments, child, { ...style, bold: true }, context);
    } else if (child.name === 'br') {
      checkAttributeNames(child, []);
      checkNoChildren(child);
      removeTrailingSpace(fragments);
      fragments.push({ text: '\n', ...style });
    } else if (child.name === 'link') {
      appendLink(fragments, child, style, context);
    } else {
      reportDefect(child, 'unknownElement', { parentName: parent.name });
      appendChildren(fragments, child, style, context);
    }
  }
}

// Merging comes last: reading the end of a string that is still growing copies all of it.
function mergeEqualStyles(fragments) {
  const spans = [];
  for (const fragment of fragments) {
    const lastSpan = spans.at(-1);
    const isSameStyle =
      lastSpan && lastSpan.bold === fragment.bold && lastSpan.documentIds === fragment.documentIds;
    if (isSameStyle) lastSpan.text += fragment.text;
    else spans.push(fragment);
  }
  return spans;
}

/** Returns the children of `element` as flat spans: `{ text, bold?, documentIds? }`. */
export function parseInline(element, context) {
  const { children } = element;
  // The usual case, and that of nearly every cell in a large table.
  if (children.length === 1 && isText(children[0]) && !EXTRA_SPACE_PATTERN.test(children[0])) {
    return [{ text: children[0] }];
  }
  const fragments = [];
  appendChildren(fragments, element, null, context);
  removeTrailingSpace(fragments);
  return mergeEqualStyles(fragments);
}

export function parseRequiredInline(element, context) {
  const spans = parseInline(element, context);
  if (spans.length === 0) reportDefect(element, 'emptyElement');
  return spans;
}
