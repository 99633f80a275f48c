import { checkAttributeNames, readBoolean } from '../xml/attributes.js';
import { checkNotEmpty, getChildElements, reportDefect } from '../xml/elements.js';
import { parseInline } from './parseInline.js';

function parseItem(element, context, parseBlock) {
  checkAttributeNames(element, []);
  const blocks = [];
  let inlineChildren = [];

  function flushText() {
    const content = parseInline({ ...element, children: inlineChildren }, context);
    if (content.length > 0) blocks.push({ type: 'text', content });
    inlineChildren = [];
  }

  for (const child of element.children) {
    if (child.name === 'list') {
      flushText();
      blocks.push(parseBlock(child, context));
    } else {
      inlineChildren.push(child);
    }
  }
  flushText();
  if (blocks.length === 0) reportDefect(element, 'emptyElement');
  return { blocks };
}

/** `parseBlock(element, context)` parses a nested list. */
export function parseList(element, context, parseBlock) {
  checkAttributeNames(element, ['ordered']);
  checkNotEmpty(element);
  return {
    type: 'list',
    ordered: readBoolean(element, 'ordered'),
    items: getChildElements(element, ['item']).map((item) => parseItem(item, context, parseBlock)),
  };
}
