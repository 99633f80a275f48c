import { sortUniqueNumbers } from '../lists.js';
import { findLinkTarget } from '../qrh/applicability.js';
import { flattenBlocks } from '../qrh/documentContent.js';
import { getConditionStatus, listItems } from './documentItems.js';

/** Lists the ids of the items that a checklist can take from the deferred blocks of `procedure`. */
export const listDeferredItemIds = (procedure) =>
  flattenBlocks(procedure.blocks)
    .filter(({ type }) => type === 'deferred')
    .flatMap(({ blocks }) => listItems(blocks).map(({ itemId }) => itemId));

// Keeps the content of the matching deferred blocks, with the conditions around it as context.
function extractBlocks(blocks, answers, isMatch) {
  return blocks.flatMap((block) => {
    if (block.type === 'deferred') return isMatch(block) ? block.blocks : [];
    const innerBlocks = extractBlocks(block.blocks ?? [], answers, isMatch);
    if (block.type !== 'condition' || innerBlocks.length === 0) return innerBlocks;
    return getConditionStatus(block, answers) === 'no'
      ? []
      : { ...block, isContext: true, blocks: innerBlocks };
  });
}

/** The first answer of a procedure defers `extractedBlocks`, and a later Yes can add to them. */
function getDeferredAt(allBlocks, extractedBlocks, answers) {
  const listInstants = (items) => items.flatMap(({ itemId }) => answers[itemId]?.enteredAt ?? []);
  const [startedAt = 0] = sortUniqueNumbers(listInstants(listItems(allBlocks)));
  const conditions = listItems(extractedBlocks).filter(({ isContext }) => isContext);
  return Math.max(startedAt, ...listInstants(conditions));
}

/**
 * Returns one "deferredGroup" block for each of the started `procedures` that defers something to
 * the checklist `checklistId`. An unreadable procedure could do so to any checklist.
 */
export function listDeferredGroups(checklistId, procedures, answers, summaries) {
  const isMatch = ({ checklistIds }) => findLinkTarget(checklistIds, summaries)?.id === checklistId;
  return procedures.flatMap(({ id, title, isUnreadable, blocks: allBlocks }) => {
    const blocks = isUnreadable ? allBlocks : extractBlocks(allBlocks, answers, isMatch);
    if (blocks.length === 0) return [];
    const deferredAt = getDeferredAt(allBlocks, blocks, answers);
    return { type: 'deferredGroup', procedureId: id, title, deferredAt, blocks };
  });
}

/**
 * Gives `procedure` the items that its deferred blocks need: one that starts a procedure which has
 * none of its own, and one that confirms a deferred block which holds only text.
 */
export function addDeferralItems(procedure) {
  let deferredCount = 0;
  const createItem = (name) => ({
    type: 'action',
    itemId: `${procedure.id}:${name}`,
    challenge: [{ text: 'The above' }],
    response: [{ text: 'NOTED' }],
  });

  function completeBlock(block) {
    if (!block.blocks) return block;
    if (block.type !== 'deferred') return { ...block, blocks: block.blocks.map(completeBlock) };
    deferredCount += 1;
    if (listItems(block.blocks).length > 0) return block;
    return { ...block, blocks: [...block.blocks, createItem(`deferred${deferredCount}`)] };
  }

  const blocks = procedure.blocks.map(completeBlock);
  if (deferredCount === 0) return procedure;
  const hasOwnItems = listItems(blocks).length > listDeferredItemIds({ blocks }).length;
  return { ...procedure, blocks: hasOwnItems ? blocks : [...blocks, createItem('deferred0')] };
}
