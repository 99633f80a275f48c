import { joinSpans } from '../documentContent.js';
import { PackageError } from '../PackageError.js';
import {
  assertKnownAttributes,
  readBoolean,
  readChoice,
  readOptionalText,
  readRequiredText,
} from '../xml/attributes.js';
import {
  assertNoChildren,
  createUnknownElementError,
  getChildElements,
  isText,
} from '../xml/elements.js';
import { parseInline, parseRequiredInline } from './parseInline.js';
import { parseList } from './parseList.js';
import { parseTable } from './parseTable.js';

export const readSeverity = (element) => readChoice(element, 'severity', ['warning', 'caution']);

function parseParagraph(element) {
  assertKnownAttributes(element, []);
  return { type: element.name, content: parseRequiredInline(element) };
}

function parseEcamRef(element) {
  assertKnownAttributes(element, ['severity', 'documentIds']);
  const childElement = element.children.find((child) => !isText(child));
  if (childElement) throw createUnknownElementError(childElement, element);
  return {
    type: 'ecamRef',
    text: joinSpans(parseRequiredInline(element)),
    severity: readSeverity(element),
    documentIds: readOptionalText(element, 'documentIds')?.split(' ') ?? null,
  };
}

function parseSection(element, context) {
  assertKnownAttributes(element, ['title']);
  return {
    type: 'section',
    title: readRequiredText(element, 'title'),
    blocks: parseBlocks(element, context),
  };
}

function parseActionBlock(element, context) {
  assertKnownAttributes(element, ['title', 'memory']);
  return {
    type: 'actionBlock',
    title: readOptionalText(element, 'title'),
    memory: readBoolean(element, 'memory'),
    blocks: parseBlocks(element, context),
  };
}

function parseCondition(element, context) {
  assertKnownAttributes(element, ['text']);
  return {
    type: 'condition',
    itemId: context.createConditionId(),
    text: readRequiredText(element, 'text'),
    blocks: parseBlocks(element, context),
  };
}

function parseAction(element, context) {
  assertKnownAttributes(element, ['crewRole']);
  const parts = {};
  for (const child of getChildElements(element, ['challenge', 'response'])) {
    assertKnownAttributes(child, []);
    if (parts[child.name]) throw new PackageError(`<action> has more than one <${child.name}>`);
    parts[child.name] = child;
  }
  if (!parts.challenge) throw new PackageError('<action> is missing its <challenge>');
  const response = parts.response ? parseInline(parts.response) : [];
  return {
    type: 'action',
    itemId: context.createActionId(),
    challenge: parseRequiredInline(parts.challenge),
    response: response.length > 0 ? response : null,
    crewRole: readOptionalText(element, 'crewRole'),
  };
}

function parseImage(element, context) {
  assertKnownAttributes(element, ['path', 'caption']);
  assertNoChildren(element);
  const block = { type: 'image', caption: readOptionalText(element, 'caption') };
  context.addImageReference(block, readRequiredText(element, 'path'));
  return block;
}

function parseTrimCalculator(element) {
  assertKnownAttributes(element, []);
  assertNoChildren(element);
  return { type: 'trimCalculator' };
}

const BLOCK_PARSERS = {
  text: parseParagraph,
  warning: parseParagraph,
  caution: parseParagraph,
  note: parseParagraph,
  ecamRef: parseEcamRef,
  section: parseSection,
  actionBlock: parseActionBlock,
  condition: parseCondition,
  action: parseAction,
  list: parseList,
  table: parseTable,
  image: parseImage,
  trimCalculator: parseTrimCalculator,
};
const BLOCK_NAMES = Object.keys(BLOCK_PARSERS);

export function parseBlocks(parent, context) {
  return getChildElements(parent, BLOCK_NAMES).map((element) =>
    BLOCK_PARSERS[element.name](element, context),
  );
}
