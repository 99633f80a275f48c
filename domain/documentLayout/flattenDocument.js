import { layOutList } from './layOutList.js';
import { layOutTable } from './layOutTable.js';

// Deeper frames would leave no width for the text on a phone.
const MAX_FRAME_DEPTH = 6;

function addFrame(rows, type, conditionId) {
  return rows.map((row, index) => {
    const frame = { type, isFirst: index === 0, isLast: index === rows.length - 1 };
    const frames = [frame, ...row.frames].slice(0, MAX_FRAME_DEPTH);
    return { ...row, frames, conditionId: row.conditionId ?? conditionId };
  });
}

function createBlockRows(block, key, collapsedSectionKeys) {
  const row = { key, block, frames: [] };
  const flattenChildren = () => listBlockRows(block.blocks, key, collapsedSectionKeys);
  const createPartRow = (part, index) => ({ ...row, key: `${key}/${index}`, block: part });

  switch (block.type) {
    case 'section':
      if (collapsedSectionKeys.includes(key)) return [{ ...row, isExpanded: false }];
      return [{ ...row, isExpanded: true }, ...flattenChildren()];
    case 'condition':
      return [row, ...addFrame(flattenChildren(), 'condition', block.itemId)];
    case 'actionBlock':
      if (block.memory) return addFrame([row, ...flattenChildren()], 'memory');
      return block.title ? [row, ...flattenChildren()] : flattenChildren();
    case 'deferred':
    case 'deferredGroup':
      return addFrame([row, ...flattenChildren()], 'deferred');
    case 'list':
      return layOutList(block).map(createPartRow);
    case 'table':
      return layOutTable(block).map(createPartRow);
    default:
      return [row];
  }
}

function listBlockRows(blocks, parentKey, collapsedSectionKeys) {
  return blocks.flatMap((block, index) =>
    createBlockRows(block, `${parentKey}/${index}`, collapsedSectionKeys),
  );
}

/**
 * Flattens a document into rows `{ key, block, frames }` for a virtualised list. The row of a
 * container block is its heading; `frames` lists the containers around a row, outermost first,
 * and `conditionId` names the innermost condition. `deferredGroups` come first.
 */
export function flattenDocument(document, collapsedSectionKeys, deferredGroups = []) {
  return [
    ...deferredGroups.flatMap((group) =>
      createBlockRows(group, `${document.id}:deferred/${group.procedureId}`, collapsedSectionKeys),
    ),
    ...listBlockRows(document.blocks, `${document.id}:blocks`, collapsedSectionKeys),
  ];
}
