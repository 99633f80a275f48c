// An item is an action or a condition. `answers` maps item ids to `{ value, enteredAt }`.
import { PROCEDURE_TAB_IDS } from '../../constants/tabs.js';
import { flattenBlocks } from '../qrh/documentContent.js';

export const DONE_VALUES = ['checked', 'yes', 'no'];

// The field without which a block of each type cannot be shown.
const REQUIRED_FIELDS = {
  action: 'itemId',
  actionBlock: 'blocks',
  caution: 'content',
  condition: 'itemId',
  deferred: 'blocks',
  deferredGroup: 'blocks',
  ecamRef: 'text',
  image: 'fileName',
  list: 'items',
  note: 'content',
  section: 'blocks',
  table: 'rows',
  text: 'content',
  trimCalculator: 'type',
  warning: 'content',
};

export const isProcedure = ({ tab }) => PROCEDURE_TAB_IDS.includes(tab);
export const isChecklist = ({ tab }) => tab === 'CKL';
export const isRunnable = (document) => isProcedure(document) || isChecklist(document);

export const listItems = (blocks) => flattenBlocks(blocks).filter(({ itemId }) => itemId);

export const hasUnreadableBlock = (blocks) =>
  flattenBlocks(blocks).some((block) => !block[REQUIRED_FIELDS[block.type]]);

/** Returns "open", "yes", "no", or "checked" for a condition that format 1 recorded as read. */
export function getConditionStatus({ itemId, blocks }, answers) {
  const { value, enteredAt } = answers[itemId] ?? {};
  if (value === 'yes') return value;
  const innerItems = listItems(blocks);
  // In format 1, a checked condition with items meant "Does not apply".
  if (value === 'checked') return innerItems.length > 0 ? 'no' : 'checked';

  // Doing an item of a branch says that the branch applies. That also outranks an earlier No, which
  // the other device had not received.
  const innerAnswers = innerItems
    .map((item) => answers[item.itemId])
    .filter((answer) => DONE_VALUES.includes(answer?.value));
  if (value !== 'no') return innerAnswers.length > 0 ? 'yes' : 'open';
  return innerAnswers.some((answer) => answer.enteredAt > enteredAt) ? 'yes' : 'no';
}

/**
 * Lists `{ block, status, isUndecided }` for each item in reading order. Besides its answer, the
 * status is "notApplicable" below a No and "deferred" in a deferred block. An item below an open
 * condition `isUndecided`.
 */
export function listItemStates(blocks, answers, { inheritedStatus, isUndecided = false } = {}) {
  return blocks.flatMap((block) => {
    const listInnerStates = (changes) =>
      listItemStates(block.blocks ?? [], answers, { inheritedStatus, isUndecided, ...changes });

    if (block.type === 'action') {
      const status = answers[block.itemId]?.value === 'checked' ? 'checked' : 'open';
      return { block, status: inheritedStatus ?? status, isUndecided };
    }
    if (block.type === 'deferred') {
      return listInnerStates({ inheritedStatus: inheritedStatus ?? 'deferred' });
    }
    if (block.type !== 'condition') return listInnerStates();

    const status = inheritedStatus ?? getConditionStatus(block, answers);
    const innerStates = listInnerStates({
      inheritedStatus: status === 'no' ? 'notApplicable' : inheritedStatus,
      isUndecided: status === 'open',
    });
    return [{ block, status, isUndecided }, ...innerStates];
  });
}
