import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { MAX_NESTING_DEPTH } from '../limits.js';
import { PackageError } from '../PackageError.js';
import { assertSupportedMarkup, removeProcessingInstructions } from './markup.js';

// The defaults regroup siblings, convert "1.10" to 1.1, drop spaces around inline elements and
// leave character references undecoded.
export const XML_PARSER_OPTIONS = {
  preserveOrder: true,
  parseTagValue: false,
  trimValues: false,
  htmlEntities: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  jPath: false,
};

const TEXT_KEY = '#text';
const ATTRIBUTES_KEY = ':@';
const ENCODING_REASON = 'the text is not UTF-8; save the file as UTF-8';
const NESTING_REASON = `elements are nested more than ${MAX_NESTING_DEPTH} deep`;

const parser = new XMLParser(XML_PARSER_OPTIONS);

function decodeUtf8(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new PackageError(ENCODING_REASON, { cause: error });
  }
}

// The parser accepts truncated XML and loses its last text, so validation comes first.
function assertWellFormed(xml) {
  const { err: error } = XMLValidator.validate(xml);
  if (!error) return;
  // The validator reports several unclosed elements as a JSON array, always at line 1.
  if (error.msg.startsWith("Invalid '[")) {
    throw new PackageError('malformed XML: the file is truncated or has unclosed elements');
  }
  throw new PackageError(`malformed XML at line ${error.line}: ${error.msg}`);
}

function parseNodes(xml) {
  try {
    return parser.parse(removeProcessingInstructions(xml));
  } catch (error) {
    const reason = /nested tags/.test(error.message)
      ? NESTING_REASON
      : `malformed XML: ${error.message}`;
    throw new PackageError(reason, { cause: error });
  }
}

function convertElement(node, depth) {
  if (depth > MAX_NESTING_DEPTH) throw new PackageError(NESTING_REASON);
  const name = Object.keys(node).find((key) => key !== ATTRIBUTES_KEY);
  return {
    name,
    attributes: node[ATTRIBUTES_KEY] ?? {},
    children: node[name].map((child) => child[TEXT_KEY] ?? convertElement(child, depth + 1)),
  };
}

/** Returns the root element as `{ name, attributes, children }`; a child is an element or a string. */
export function parseXml(bytes, rootName) {
  const xml = decodeUtf8(bytes);
  // ASCII text saved as UTF-16 without a byte order mark decodes, with a NUL per character.
  if (xml.includes('\0')) throw new PackageError(ENCODING_REASON);
  if (xml.trim() === '') throw new PackageError('the file is empty');
  assertSupportedMarkup(xml);
  assertWellFormed(xml);
  const roots = parseNodes(xml).filter((node) => node[TEXT_KEY]?.trim() !== '');
  // The validator misses content after a self-closing root.
  if (roots.length !== 1 || !xml.trimEnd().endsWith('>')) {
    throw new PackageError('malformed XML: content outside the root element');
  }
  const root = convertElement(roots[0], 1);
  if (root.name !== rootName) {
    throw new PackageError(`the root element is <${root.name}>, expected <${rootName}>`);
  }
  return root;
}
