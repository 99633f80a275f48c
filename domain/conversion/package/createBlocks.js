import { MAX_TIMER_SECONDS } from '../../qrh/limits.js';
import { CONTAINER_TYPES, getFullText, isStated, nestRows } from '../rows.js';
import { countCells, isTableRow, parseTableText } from '../tableText.js';
import { createKeywordLookup } from '../workbook/columns.js';
import { createElement, formatInline } from './writeXml.js';

const SECONDS_PER_UNIT = { s: 1, sec: 1, second: 1, min: 60, minute: 60, h: 3600, hour: 3600 };
const TIMER_PATTERN = /^(\d+(?:\.\d+)?(?:e[+-]?\d+)?) ?(?:(s|sec|second|min|minute|h|hour)s?)?$/;
const LINKED_TYPES = ['step', 'text', 'note', 'caution', 'warning', 'listItem', 'ecam', 'deferred'];

const findBoolean = createKeywordLookup([
  { key: 'true', title: 'Yes', aliases: ['True', 'Y', 'X', '1'] },
  { key: 'false', title: 'No', aliases: ['False', 'N', '0'] },
]);

const countRowCells = (row) => countCells(getFullText(row));

/** Consecutive list items are one list, and a table runs up to the next table's header. */
function continuesBlock(row, previousRow) {
  if (row.type === 'tableRow') return isTableRow(previousRow);
  if (row.type !== previousRow.type) return false;
  if (row.type === 'tableHeader') return countRowCells(row) === countRowCells(previousRow);
  return row.type === 'listItem';
}

function groupSiblings(nodes) {
  const groups = [];
  for (const node of nodes) {
    const previousRow = groups.at(-1)?.at(-1).row;
    if (previousRow && continuesBlock(node.row, previousRow)) groups.at(-1).push(node);
    else groups.push([node]);
  }
  return groups;
}

function formatLink(content, row, context) {
  const documentIds = row.link && context.findDocumentIds(row);
  return documentIds ? `<link documentIds="${documentIds}">${content}</link>` : content;
}

const formatLinkedText = (text, row, context) =>
  formatLink(formatInline(text || (row.link ?? ''), row.segments), row, context);

function readTimer(row, { reportDefect }) {
  const [, amount, unit = 's'] = TIMER_PATTERN.exec(row.timer?.toLowerCase()) ?? [];
  const seconds = amount * SECONDS_PER_UNIT[unit];
  const isValid = Number.isInteger(seconds) && seconds >= 1 && seconds <= MAX_TIMER_SECONDS;
  const timerRepeats = findBoolean(row.repeats ?? 'No');
  if (row.timer && !isValid) reportDefect('notTimer', row, 'timer');
  if (!timerRepeats) reportDefect('unknownChoice', row, 'repeats', { choices: ['Yes', 'No'] });
  if (timerRepeats === 'true' && !row.timer) reportDefect('missingAttribute', row, 'timer');
  return isValid && { timerSeconds: seconds, timerRepeats: timerRepeats === 'true' };
}

function createAction(row, context) {
  const { text, response, role: crewRole } = row;
  const content = response
    ? `<challenge>${formatInline(text, row.segments)}</challenge><response>${formatLink(formatInline(response), row, context)}</response>`
    : `<challenge>${formatLinkedText(text, row, context)}</challenge>`;
  return createElement('action', row, { crewRole, ...readTimer(row, context) }, content);
}

function createList(nodes, context) {
  const createItem = ({ row, children }) => {
    const text = formatLinkedText(getFullText(row), row, context);
    const innerItems = children.map((child) => `<item>${createItem(child).content}</item>`);
    const innerList = innerItems.length > 0 ? `<list>${innerItems.join('')}</list>` : '';
    return createElement('item', row, {}, text + innerList);
  };
  return createElement('list', nodes[0].row, {}, nodes.map(createItem));
}

function createTable(rows, { reportDefect }) {
  // In a typed row, a lost "|" would move each later value under another heading.
  const cellCount = countRowCells(rows[0]);
  for (const row of rows) {
    const isUneven = isStated(row, 'type') && countRowCells(row) !== cellCount;
    if (isUneven) reportDefect('unevenTable', row, 'text');
  }
  const createCell = (row, { text, colspan, rowspan }) => {
    const spans = { colspan: colspan > 1 && colspan, rowspan: rowspan > 1 && rowspan };
    return createElement('cell', row, spans, formatInline(text));
  };
  const rowElements = parseTableText(rows.map(getFullText)).map((cells, index) => {
    const row = rows[index];
    const cellElements = cells.map((cell) => createCell(row, cell));
    return createElement('row', row, { header: row.type === 'tableHeader' }, cellElements);
  });
  return createElement('table', rows[0], {}, rowElements);
}

function createContainer({ row, children }, context) {
  const text = getFullText(row);
  const blocks = createNodeBlocks(children, context);
  // Without this, a forgotten Level would make conditional steps apply always.
  if (children.length === 0) context.reportDefect('nothingUnder', row, 'type');
  if (row.type === 'condition') return createElement('condition', row, { text }, blocks);
  if (row.type === 'section') return createElement('section', row, { title: text }, blocks);

  const group = createElement('actionBlock', row, { title: text }, blocks);
  if (row.type === 'memory') group.attributes.memory = true;
  const checklistIds = row.type === 'deferred' && context.findDocumentIds(row, 'CKL');
  return checklistIds && children.length > 0
    ? createElement('deferred', row, { checklistIds }, text ? [group] : blocks)
    : group;
}

function createBlock(nodes, context) {
  const [{ row }] = nodes;
  const text = getFullText(row);
  if (CONTAINER_TYPES.includes(row.type)) return createContainer(nodes[0], context);
  if (isTableRow(row)) {
    return createTable(
      nodes.map((node) => node.row),
      context,
    );
  }

  switch (row.type) {
    case 'step':
      return createAction(row, context);
    case 'listItem':
      return createList(nodes, context);
    case 'heading':
      return createElement('text', row, {}, `<b>${formatInline(text)}</b>`);
    case 'trimCalculator':
      return createElement('trimCalculator', row);
    case 'ecam': {
      const documentIds = row.link && context.findDocumentIds(row);
      const attributes = { severity: row.severity, documentIds };
      return createElement('ecamRef', row, attributes, formatInline(text.replaceAll('\n', ' ')));
    }
    case 'image':
      return createElement('image', row, { path: context.addImage(row.image), caption: text });
    default:
      return createElement(row.type, row, {}, formatLinkedText(text, row, context));
  }
}

/** Reports each filled cell that the package would otherwise lose. */
function checkUnusedCells(node, blockMsns, context) {
  const { row } = node;
  const unusedKeys = [
    row.type !== 'step' && 'timer',
    !LINKED_TYPES.includes(row.type) && 'link',
    row.type === 'trimCalculator' && 'text',
  ];
  for (const key of unusedKeys) if (key && row[key]) context.reportDefect('unusedCell', row, key);
  if (row.msns && row.msns !== blockMsns) context.reportDefect('msnsWithinBlock', row, 'msns');
  if (row.type !== 'listItem') return;
  for (const child of node.children) checkUnusedCells(child, blockMsns, context);
}

function createNodeBlocks(nodes, context) {
  return groupSiblings(nodes).map((group) => {
    const { msns } = group[0].row;
    for (const node of group) checkUnusedCells(node, msns, context);
    const block = createBlock(group, context);
    block.attributes.msns = msns;
    return block;
  });
}

/** Returns the block elements of a document's `rows`. */
export const createBlocks = (rows, context) => createNodeBlocks(nestRows(rows), context);
