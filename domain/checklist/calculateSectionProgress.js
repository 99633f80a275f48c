// Lists every action in order; `isRequired` is false below a condition marked "Does not apply".
function listActions(blocks, items, isRequired = true) {
  return blocks.flatMap((block) => {
    if (block.type === 'action') return [{ itemId: block.itemId, isRequired }];
    if (!block.blocks) return [];
    const isExcluded = block.type === 'condition' && items[block.itemId]?.checked;
    return listActions(block.blocks, items, isRequired && !isExcluded);
  });
}

/**
 * Derives the progress of one checklist section from the item changes.
 * `statusByItemId` holds "checked", "open" or "notApplicable" for each action.
 */
export function calculateSectionProgress(section, items) {
  const actions = listActions(section.blocks, items);
  const isChecked = (itemId) => Boolean(items[itemId]?.checked);
  const isOpen = (itemId) => !isChecked(itemId);

  const requiredItemIds = actions.filter((action) => action.isRequired).map(({ itemId }) => itemId);
  const firstRemainingIndex = requiredItemIds.findLastIndex(isChecked) + 1;
  const skippedItemIds = requiredItemIds.slice(0, firstRemainingIndex).filter(isOpen);
  const checkedCount = firstRemainingIndex - skippedItemIds.length;
  const isComplete = actions.length > 0 && checkedCount === requiredItemIds.length;

  function getStatus({ itemId, isRequired }) {
    if (!isRequired) return 'notApplicable';
    return isChecked(itemId) ? 'checked' : 'open';
  }

  function getLatestChangeTime() {
    const sectionItems = Object.values(items).filter((item) => item.sectionId === section.id);
    return Math.max(...sectionItems.map((item) => item.updatedAt));
  }

  return {
    checkedCount,
    requiredCount: requiredItemIds.length,
    completedAt: isComplete ? getLatestChangeTime() : null,
    nextItemId: requiredItemIds[firstRemainingIndex] ?? skippedItemIds[0] ?? null,
    skippedItemIds,
    statusByItemId: new Map(actions.map((action) => [action.itemId, getStatus(action)])),
  };
}
