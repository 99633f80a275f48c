// An element is `{ name, attributes, children, text }`. `name` has no namespace prefix.
import { SaxesParser } from 'saxes';
import { FailureError } from '../../failure.js';

const CHUNK_BYTE_COUNT = 32 * 1024;
// The readers walk the tree recursively.
const MAX_DEPTH = 200;

const createElement = (name, attributes) => ({ name, attributes, children: [], text: '' });

/**
 * Resolves to the root element. Parses in chunks, so that the app renders meanwhile. Each child of
 * the element named `streamedName` goes to `onChild` instead of the tree, which bounds the memory.
 */
export async function parseXmlTree(bytes, timeSlicer, { streamedName, onChild } = {}) {
  const parser = new SaxesParser({ position: false });
  const decoder = new TextDecoder();
  const ancestors = [];
  let element = createElement('', {});

  parser.on('opentag', ({ name, attributes }) => {
    if (ancestors.push(element) > MAX_DEPTH) throw new FailureError('sourceDamaged');
    element = createElement(name.slice(name.indexOf(':') + 1), attributes);
  });
  parser.on('closetag', () => {
    const parent = ancestors.pop();
    if (parent.name === streamedName) onChild(element);
    else parent.children.push(element);
    element = parent;
  });
  parser.on('text', (text) => (element.text += text));
  parser.on('cdata', (text) => (element.text += text));
  parser.on('error', (cause) => {
    throw new FailureError('sourceDamaged', { cause });
  });

  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const chunk = bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
    parser.write(decoder.decode(chunk, { stream: true }));
    await timeSlicer.yieldIfDue(onChild && offset / bytes.length);
  }
  parser.close();
  return element.children[0];
}

// These accept a missing element, since nearly every element of an Office file is optional.

export const findChild = (element, name) => element?.children.find((child) => child.name === name);

export const listChildren = (element, name) =>
  element?.children.filter((child) => child.name === name) ?? [];

/** Does not look inside a match. */
export const listDescendants = (element, name) =>
  element?.children.flatMap((child) =>
    child.name === name ? child : listDescendants(child, name),
  ) ?? [];

export const joinDescendantTexts = (element) =>
  listDescendants(element, 't')
    .map(({ text }) => text)
    .join('');

/** Returns the text of each paragraph within `element`, one per line. */
export const joinParagraphTexts = (element) =>
  listDescendants(element, 'p').map(joinDescendantTexts).join('\n');
