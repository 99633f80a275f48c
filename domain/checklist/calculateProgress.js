import { isTrimCheckCurrent } from './calculateTrim.js';
import { getConditionStatus, isChecklist, listItems, listItemStates } from './documentItems.js';

const DONE_STATUSES = ['checked', 'yes', 'no'];
const NO_TRIM = { cgStatus: 'noTable', cgEntries: [] };

const isDone = ({ status }) => DONE_STATUSES.includes(status);
const isOpen = ({ status }) => status === 'open';

const usesTrimCalculator = (block, answers) =>
  block.type === 'trimCalculator' ||
  (Boolean(block.blocks?.some((innerBlock) => usesTrimCalculator(innerBlock, answers))) &&
    (block.type !== 'condition' || getConditionStatus(block, answers) !== 'no'));

/** Omits the checks of `document` that confirmed the trim of an earlier CG. */
function omitOutdatedChecks(document, answers, cgEntries) {
  const currentAnswers = { ...answers };
  for (const { type, itemId } of listItems(document.blocks)) {
    const isOutdated = answers[itemId] && !isTrimCheckCurrent(answers[itemId].enteredAt, cgEntries);
    if (type === 'action' && isOutdated) delete currentAnswers[itemId];
  }
  return currentAnswers;
}

/**
 * Derives the progress of a checklist or a procedure. `deferredGroups` precede a checklist's own
 * items, and are null while they are unknown. `cgStatus` is a result of getCgStatus.
 */
export function calculateProgress(document, allAnswers, deferredGroups = [], trim = NO_TRIM) {
  const usesCg = trim.cgStatus !== 'noTable' && usesTrimCalculator(document, allAnswers);
  const answers = usesCg ? omitOutdatedChecks(document, allAnswers, trim.cgEntries) : allAnswers;
  const cgProblem = usesCg && trim.cgStatus !== 'valid' ? trim.cgStatus : null;

  const deferredStates = listItemStates(deferredGroups ?? [], answers);
  const states = [...deferredStates, ...listItemStates(document.blocks, answers)];
  // A condition that was answered in its procedure is no step of this checklist.
  const ownStates = states.filter((state) => !state.block.isContext || isOpen(state));
  const requiredStates = ownStates.filter((state) => isDone(state) || isOpen(state));
  const doneCount = requiredStates.filter(isDone).length;
  const firstRemainingIndex = requiredStates.findLastIndex(isDone) + 1;
  const remainingStates = requiredStates.slice(firstRemainingIndex);
  const skippedStates = requiredStates
    .slice(0, firstRemainingIndex)
    .filter((state) => isOpen(state) && !state.isUndecided);
  const markedState = remainingStates.find(
    ({ block }) => answers[block.itemId]?.value === 'marked',
  );
  const nextState = markedState ?? remainingStates[0] ?? skippedStates[0];

  const listInstants = (someStates) =>
    someStates.flatMap(({ block }) => answers[block.itemId]?.enteredAt ?? []);
  const isStarted = listInstants(ownStates).length > 0;
  const lastDoneAt = Math.max(0, ...listInstants(requiredStates));
  const isComplete =
    doneCount > 0 &&
    !nextState &&
    Boolean(deferredGroups?.every(({ isUnreadable }) => !isUnreadable)) &&
    // Without a CG on this device, the checks rest on the other pilot's.
    (!cgProblem || cgProblem === 'missing');

  return {
    doneCount,
    requiredCount: requiredStates.length,
    deferredCount: deferredStates.filter((state) => isOpen(state) && !state.isUndecided).length,
    startedAt: isStarted ? Math.min(...listInstants(ownStates)) : null,
    lastDoneAt,
    completedAt: isComplete ? lastDoneAt : null,
    cgProblem,
    // A procedure that is only being read has no next item.
    nextItemId: (isStarted || isChecklist(document)) && nextState ? nextState.block.itemId : null,
    skippedItemIds: new Set(skippedStates.map(({ block }) => block.itemId)),
    statusByItemId: new Map(states.map(({ block, status }) => [block.itemId, status])),
  };
}
