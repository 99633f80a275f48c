import { listSpans } from '../boldText.js';
import { escapeXml } from '../office/writeZip.js';

/**
 * `content` is a list of elements, or inline XML. `record` is the row or record that the element
 * comes from, and so locates the element's defects.
 */
export const createElement = (name, record, attributes = {}, content = []) => ({
  name,
  record,
  attributes,
  content,
});

const formatSpan = ({ text, bold }) => (bold ? `<b>${escapeXml(text)}</b>` : escapeXml(text));

export const formatInline = (text, segments) =>
  listSpans(text.trim(), segments)
    .map(formatSpan)
    .join('')
    .replace(/[ \t]+/g, ' ')
    .replace(/ ?\n[ \n]*/g, '<br/>');

const formatAttributes = (attributes) =>
  Object.entries(attributes)
    .filter(([, value]) => value)
    .map(([name, value]) => ` ${name}="${escapeXml(String(value).trim().replace(/\s+/g, ' '))}"`)
    .join('');

/** Returns the `xml` of `root` with one element on each line, and the `elements` by line index. */
export function writeXml(root) {
  const lines = [];
  const elements = [];

  function appendElement(element) {
    const { name, attributes, content } = element;
    const startTag = `<${name}${formatAttributes(attributes)}>`;
    elements[lines.length] = element;
    if (typeof content === 'string' || content.length === 0) {
      lines.push(`${startTag}${content}</${name}>`);
    } else {
      lines.push(startTag);
      content.forEach(appendElement);
      lines.push(`</${name}>`);
    }
  }

  appendElement(root);
  return { xml: `${lines.join('\n')}\n`, elements };
}
