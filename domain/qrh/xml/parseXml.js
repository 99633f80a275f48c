import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { FailureError } from '../../failure.js';
import { MAX_NESTING_DEPTH } from '../limits.js';
import {
  checkMarkup,
  createElementLocator,
  createLineCounter,
  removeProcessingInstructions,
} from './markup.js';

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
const NO_ATTRIBUTES = {};

const parser = new XMLParser(XML_PARSER_OPTIONS);

function decodeUtf8(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new FailureError('notUtf8', { cause });
  }
}

function decodeXml(bytes) {
  const xml = decodeUtf8(bytes);
  // ASCII text saved as UTF-16 without a byte order mark decodes, with a NUL per character.
  if (xml.includes('\0')) throw new FailureError('notUtf8');
  if (xml.trim() === '') throw new FailureError('emptyFile');
  return xml.replace(/\r\n?/g, '\n');
}

// The parser accepts truncated XML and loses its last text, so validation comes first.
function assertWellFormed(xml) {
  const { err: error } = XMLValidator.validate(xml);
  if (!error) return;
  // The validator reports several unclosed elements as a JSON array, always at line 1.
  if (error.msg.startsWith("Invalid '[")) {
    throw new FailureError('truncatedXml', { line: createLineCounter(xml)(xml.length) });
  }
  throw new FailureError('malformedXml', { detail: error.msg, line: error.line });
}

function parseNodes(xml) {
  try {
    return parser.parse(xml);
  } catch (cause) {
    throw /nested tags/.test(cause.message)
      ? new FailureError('nestedTooDeep', { limit: MAX_NESTING_DEPTH, cause })
      : new FailureError('malformedXml', { detail: cause.message, cause });
  }
}

function parseRoot(xml, reportFileDefect) {
  const getNextElementLine = createElementLocator(xml);

  function convertNode(node, depth) {
    const line = getNextElementLine();
    if (depth > MAX_NESTING_DEPTH) {
      throw new FailureError('nestedTooDeep', { limit: MAX_NESTING_DEPTH, line });
    }
    const name = Object.keys(node)[0];
    const children = node[name].map((child) => child[TEXT_KEY] ?? convertNode(child, depth + 1));
    // The parser's nodes take more memory than anything else in an import.
    node[name] = null;
    const attributes = node[ATTRIBUTES_KEY] ?? NO_ATTRIBUTES;
    return { name, attributes, children, line, reportFileDefect };
  }

  const roots = parseNodes(xml).filter((node) => node[TEXT_KEY]?.trim() !== '');
  // The validator misses content after a self-closing root.
  if (roots.length !== 1 || !xml.trimEnd().endsWith('>')) {
    throw new FailureError('contentOutsideRoot');
  }
  return convertNode(roots[0], 1);
}

/**
 * Returns the root element, or null when a defect makes the file unreadable. An element is
 * `{ name, attributes, children, line, reportFileDefect }`, and a child is an element or a string.
 * `reportFileDefect(code, values)` receives each defect.
 */
export function parseXml(bytes, rootName, reportFileDefect) {
  try {
    const xml = decodeXml(bytes);
    if (!checkMarkup(xml, reportFileDefect)) return null;
    assertWellFormed(xml);
    const root = parseRoot(removeProcessingInstructions(xml), reportFileDefect);
    if (root.name === rootName) return root;
    reportFileDefect('wrongRoot', { elementName: root.name, rootName, line: root.line });
  } catch (error) {
    // "invalidPackage" means that the list of defects is full.
    if (!(error instanceof FailureError) || error.code === 'invalidPackage') throw error;
    reportFileDefect(error.code, error.failure);
  }
  return null;
}
