import { assertKnownAttributes, readBoolean } from '../xml/attributes.js';
import { createEmptyElementError, getChildElements } from '../xml/elements.js';
import { parseInline } from './parseInline.js';

function parseItem(element) {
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
      blocks.push(parseList(child));
    } else {
      inlineChildren.push(child);
    }
  }
  flushText();
  if (blocks.length === 0) throw createEmptyElementError(element);
  return { blocks };
}

export function parseList(element) {
  assertKnownAttributes(element, ['ordered']);
  const items = getChildElements(element, ['item']).map(parseItem);
  if (items.length === 0) throw createEmptyElementError(element);
  return { type: 'list', ordered: readBoolean(element, 'ordered'), items };
}
