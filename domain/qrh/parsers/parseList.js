import { assertKnownAttributes, readBoolean } from '../xml/attributes.js';
import { createEmptyElementError, getChildElements } from '../xml/elements.js';
import { parseInline } from './parseInline.js';

function parseItem(element, parseNestedList) {
  assertKnownAttributes(element, []);
  const blocks = [];
  let inlineChildren = [];

  function flushText() {
    const content = parseInline({ ...element, children: inlineChildren });
    if (content.length > 0) blocks.push({ type: 'text', content });
    inlineChildren = [];
  }

  for (const child of element.children) {
    if (child.name === 'list') {
      flushText();
      blocks.push(parseNestedList(child));
    } else {
      inlineChildren.push(child);
    }
  }
  flushText();
  if (blocks.length === 0) throw createEmptyElementError(element);
  return { blocks };
}

export function parseList(element, parseNestedList) {
  assertKnownAttributes(element, ['ordered']);
  const items = getChildElements(element, ['item']).map((item) => parseItem(item, parseNestedList));
  if (items.length === 0) throw createEmptyElementError(element);
  return { type: 'list', ordered: readBoolean(element, 'ordered'), items };
}
