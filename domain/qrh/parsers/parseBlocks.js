import { joinSpans } from '../documentContent.js';
import { MAX_TIMER_SECONDS } from '../limits.js';
import { PackageError } from '../PackageError.js';
import {
  assertKnownAttributes,
  createAttributeError,
  readBoolean,
  readChoice,
  readOptionalCount,
  readOptionalText,
  readRequiredText,
} from '../xml/attributes.js';
import {
  assertNoChildren,
  createEmptyElementError,
  createUnknownElementError,
  getChildElements,
  isText,
} from '../xml/elements.js';
import { assertDeclaredFormat } from './formatVersion.js';
import { parseInline, parseRequiredInline } from './parseInline.js';
import { parseList } from './parseList.js';
import { parseTable } from './parseTable.js';
import { readApplicableMsns } from './readApplicableMsns.js';

const PROCEDURE_TAB_IDS = ['EMR', 'ABN'];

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

function parseDeferred(element, context) {
  assertKnownAttributes(element, ['checklistIds']);
  if (!PROCEDURE_TAB_IDS.includes(context.tab)) {
    throw new PackageError(`<deferred> is allowed on tabs EMR and ABN only, not on ${context.tab}`);
  }
  if (context.isDeferred) throw new PackageError('<deferred> is inside another <deferred>');
  const checklistIds = readRequiredText(element, 'checklistIds').split(' ');
  const blocks = parseBlocks(element, { ...context, isDeferred: true });
  if (blocks.length === 0) throw createEmptyElementError(element);
  return { type: 'deferred', checklistIds, blocks };
}

function readTimer(element) {
  const timerSeconds = readOptionalCount(element, 'timerSeconds');
  const timerRepeats = readBoolean(element, 'timerRepeats');
  if (timerSeconds > MAX_TIMER_SECONDS) {
    throw createAttributeError(element, 'timerSeconds', `is more than ${MAX_TIMER_SECONDS}`);
  }
  if (timerRepeats) readRequiredText(element, 'timerSeconds');
  return timerSeconds && { timerSeconds, timerRepeats };
}

function parseAction(element, context) {
  assertKnownAttributes(element, ['crewRole', 'timerSeconds', 'timerRepeats']);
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
    ...readTimer(element),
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
  deferred: parseDeferred,
  action: parseAction,
  list: (element, context) => parseList(element, (child) => parseBlock(child, context)),
  table: parseTable,
  image: parseImage,
  trimCalculator: parseTrimCalculator,
};
const BLOCK_NAMES = Object.keys(BLOCK_PARSERS);

function parseBlock(element, context) {
  assertDeclaredFormat(element, context.formatVersion);
  const parseElement = BLOCK_PARSERS[element.name];
  if (element.attributes.msns === undefined) return parseElement(element, context);

  const { msns, ...attributes } = element.attributes;
  const block = parseElement({ ...element, attributes }, context);
  const applicableMsns = readApplicableMsns(element, context.aircraft);
  return applicableMsns.length > 0 ? { ...block, applicableMsns } : block;
}

export function parseBlocks(parent, context) {
  return getChildElements(parent, BLOCK_NAMES).map((element) => parseBlock(element, context));
}
