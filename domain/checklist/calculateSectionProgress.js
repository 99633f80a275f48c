import { flattenBlocks } from '../qrh/documentContent.js';

/** A condition without an action or another condition in it. It is checked like an action. */
export const isTextOnlyCondition = (block) =>
  block.type === 'condition' && !flattenBlocks(block.blocks).some((child) => child.itemId);

const isCheckable = (block) => block.type === 'action' || isTextOnlyCondition(block);

// Lists every block in order; `isRequired` is false below a checked condition.
function listEntries(blocks, items, isRequired = true) {
  return blocks.flatMap((block) => {
    const entry = { block, isRequired };
    if (!block.blocks) return entry;
    const isExcluded = block.type === 'condition' && items[block.itemId]?.checked;
    return [entry, ...listEntries(block.blocks, items, isRequired && !isExcluded)];
  });
}

/**
 * Derives the progress of one checklist section from the item changes and the result of
 * getCgStatus. `statusByItemId` holds "checked", "open" or "notApplicable" for each item.
 */
export function calculateSectionProgress(section, items, cgStatus) {
  const entries = listEntries(section.blocks, items);
  const itemEntries = entries.filter(({ block }) => isCheckable(block));
  const isChecked = (itemId) => Boolean(items[itemId]?.checked);
  const isOpen = (itemId) => !isChecked(itemId);

  const requiredItemIds = itemEntries
    .filter(({ isRequired }) => isRequired)
    .map(({ block }) => block.itemId);
  const firstRemainingIndex = requiredItemIds.findLastIndex(isChecked) + 1;
  const skippedItemIds = requiredItemIds.slice(0, firstRemainingIndex).filter(isOpen);
  const checkedCount = firstRemainingIndex - skippedItemIds.length;

  const usesCg = entries.some(
    ({ block, isRequired }) => isRequired && block.type === 'trimCalculator',
  );
  const isCgOutOfRange = usesCg && cgStatus === 'outOfRange';
  // The CG is not synced, so without a local CG the checks come from the paired device.
  const isComplete =
    itemEntries.length > 0 && checkedCount === requiredItemIds.length && !isCgOutOfRange;

  function getStatus({ block, isRequired }) {
    if (!isRequired) return 'notApplicable';
    return isChecked(block.itemId) ? 'checked' : 'open';
  }

  function getLatestChangeTime() {
    const sectionItems = Object.values(items).filter((item) => item.sectionId === section.id);
    return Math.max(...sectionItems.map((item) => item.updatedAt));
  }

  return {
    checkedCount,
    requiredCount: requiredItemIds.length,
    completedAt: isComplete ? getLatestChangeTime() : null,
    needsCg: isCgOutOfRange || (usesCg && cgStatus === 'missing'),
    nextItemId: requiredItemIds[firstRemainingIndex] ?? skippedItemIds[0] ?? null,
    skippedItemIds,
    statusByItemId: new Map(itemEntries.map((entry) => [entry.block.itemId, getStatus(entry)])),
  };
}
