import { PROCEDURE_TAB_IDS } from '../../../constants/tabs.js';
import { joinSpans } from '../documentContent.js';
import {
  checkAttributeNames,
  readBoolean,
  readChoice,
  readOptionalText,
  readRequiredText,
} from '../xml/attributes.js';
import {
  checkNoChildren,
  checkNotEmpty,
  getChildElements,
  isText,
  reportDefect,
} from '../xml/elements.js';
import { checkDeclaredFormat } from './formatVersion.js';
import { parseAction } from './parseAction.js';
import { parseRequiredInline } from './parseInline.js';
import { parseList } from './parseList.js';
import { parseTable } from './parseTable.js';
import { readApplicableMsns } from './readApplicableMsns.js';
import { readFileEntry } from './readFileEntry.js';

export const readSeverity = (element) => readChoice(element, 'severity', ['warning', 'caution']);

function parseParagraph(element, context) {
  checkAttributeNames(element, []);
  return { type: element.name, content: parseRequiredInline(element, context) };
}

function parseEcamRef(element, context) {
  checkAttributeNames(element, ['severity', 'documentIds']);
  if (!element.children.every(isText)) reportDefect(element, 'notPlainText');
  const documentIds = readOptionalText(element, 'documentIds')?.split(' ') ?? null;
  if (documentIds) context.links.push({ documentIds, line: element.line });
  return {
    type: 'ecamRef',
    text: joinSpans(parseRequiredInline(element, context)),
    severity: readSeverity(element),
    documentIds,
  };
}

function parseSection(element, context) {
  checkAttributeNames(element, ['title']);
  return {
    type: 'section',
    title: readRequiredText(element, 'title'),
    blocks: parseBlocks(element, context),
  };
}

function parseActionBlock(element, context) {
  checkAttributeNames(element, ['title', 'memory']);
  return {
    type: 'actionBlock',
    title: readOptionalText(element, 'title'),
    memory: readBoolean(element, 'memory'),
    blocks: parseBlocks(element, context),
  };
}

function parseCondition(element, context) {
  checkAttributeNames(element, ['text']);
  return {
    type: 'condition',
    itemId: context.createConditionId(),
    text: readRequiredText(element, 'text'),
    blocks: parseBlocks(element, context),
  };
}

function parseDeferred(element, context) {
  const { tab, isDeferred, msnScopes, deferrals } = context;
  checkAttributeNames(element, ['checklistIds']);
  checkNotEmpty(element);
  if (tab && !PROCEDURE_TAB_IDS.includes(tab)) reportDefect(element, 'deferredOnTab', { tab });
  if (isDeferred) reportDefect(element, 'nestedElement');
  const checklistIds = readRequiredText(element, 'checklistIds')?.split(' ');
  if (checklistIds) deferrals.push({ checklistIds, msnScopes, line: element.line });
  return {
    type: 'deferred',
    checklistIds,
    blocks: parseBlocks(element, { ...context, isDeferred: true }),
  };
}

function parseImage(element, context) {
  checkAttributeNames(element, ['path', 'caption']);
  checkNoChildren(element);
  const block = { type: 'image', caption: readOptionalText(element, 'caption') };
  const entry = readFileEntry(element, context.archive, 'imageMissing');
  if (entry) context.imageReferences.push({ block, entry });
  return block;
}

function parseTrimCalculator(element) {
  checkAttributeNames(element, []);
  checkNoChildren(element);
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
  list: (element, context) => parseList(element, context, parseBlock),
  table: parseTable,
  image: parseImage,
  trimCalculator: parseTrimCalculator,
};
const BLOCK_NAMES = Object.keys(BLOCK_PARSERS);

function parseBlock(element, context) {
  checkDeclaredFormat(element, context.formatVersion);
  const parseElement = BLOCK_PARSERS[element.name];
  if (element.attributes.msns === undefined) return parseElement(element, context);

  const { msns, ...attributes } = element.attributes;
  const applicableMsns = readApplicableMsns(element, context.fleetMsns);
  const msnScopes = [...context.msnScopes, applicableMsns];
  const block = parseElement({ ...element, attributes }, { ...context, msnScopes });
  return applicableMsns.length > 0 ? { ...block, applicableMsns } : block;
}

export function parseBlocks(parent, context) {
  return getChildElements(parent, BLOCK_NAMES).map((element) => parseBlock(element, context));
}
