import { isTrimCheckCurrent } from './calculateTrim.js';
import {
  DONE_VALUES,
  getConditionStatus,
  hasUnreadableBlock,
  isChecklist,
  listItems,
  listItemStates,
} from './documentItems.js';

const NO_TRIM = { cgStatus: 'noTable', cgEntries: [] };

const isDone = ({ status }) => DONE_VALUES.includes(status);
const isOpen = ({ status }) => status === 'open';

const listInstants = (states, answers) =>
  states.flatMap(({ block }) => answers[block.itemId]?.enteredAt ?? []);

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
 * Returns the `nextState` and the `skippedStates` among `states`. An item that was deferred after
 * the items below it were done has not been skipped, and comes next.
 */
function findPosition(states, answers) {
  const firstRemainingIndex = states.findLastIndex(isDone) + 1;
  const remainingStates = states.slice(firstRemainingIndex);
  const passedStates = states
    .slice(0, firstRemainingIndex)
    .filter((state) => isOpen(state) && !state.isUndecided);
  const isSkipped = (state) =>
    !state.deferredAt ||
    listInstants(states.slice(states.indexOf(state)), answers).some(
      (doneAt) => doneAt > state.deferredAt,
    );
  const markedState = remainingStates.find(
    ({ block }) => answers[block.itemId]?.value === 'marked',
  );
  const addedState = passedStates.find((state) => !isSkipped(state));

  return {
    nextState: markedState ?? addedState ?? remainingStates[0] ?? passedStates[0],
    skippedStates: passedStates.filter(isSkipped),
  };
}

/**
 * Derives the progress of a checklist or a procedure. `deferredGroups` precede a checklist's own
 * items, and are null while they are unknown. `cgStatus` is a result of getCgStatus.
 */
export function calculateProgress(document, allAnswers, deferredGroups = [], trim = NO_TRIM) {
  const usesCg = trim.cgStatus !== 'noTable' && usesTrimCalculator(document, allAnswers);
  const answers = usesCg ? omitOutdatedChecks(document, allAnswers, trim.cgEntries) : allAnswers;
  const cgProblem = usesCg && trim.cgStatus !== 'valid' ? trim.cgStatus : null;

  const groups = deferredGroups ?? [];
  const deferredStates = groups.flatMap(({ blocks, deferredAt }) =>
    listItemStates(blocks, answers).map((state) => ({ ...state, deferredAt })),
  );
  const states = [...deferredStates, ...listItemStates(document.blocks, answers)];
  // A condition that was answered in its procedure is no step of this checklist.
  const ownStates = states.filter((state) => !state.block.isContext || isOpen(state));
  const requiredStates = ownStates.filter((state) => isDone(state) || isOpen(state));
  const doneCount = requiredStates.filter(isDone).length;
  const { nextState, skippedStates } = findPosition(requiredStates, answers);

  const answerInstants = listInstants(ownStates, answers);
  const startedAt = answerInstants.length > 0 ? Math.min(...answerInstants) : null;
  const lastDoneAt = Math.max(0, ...listInstants(requiredStates, answers));
  const lastDeferredAt = Math.max(0, ...groups.map(({ deferredAt }) => deferredAt));
  const isUnreadable = hasUnreadableBlock([...groups, ...document.blocks]);
  const isComplete =
    doneCount > 0 &&
    !nextState &&
    deferredGroups !== null &&
    !isUnreadable &&
    // Without a CG on this device, the checks rest on the other pilot's.
    (!cgProblem || cgProblem === 'missing');

  return {
    doneCount,
    requiredCount: requiredStates.length,
    skippedCount: skippedStates.length,
    deferredCount: deferredStates.filter((state) => isOpen(state) && !state.isUndecided).length,
    startedAt,
    lastDoneAt,
    completedAt: isComplete ? lastDoneAt : null,
    // When items were last deferred to a checklist that had been started, or else 0.
    reopenedAt: startedAt && lastDeferredAt > startedAt ? lastDeferredAt : 0,
    isUnreadable,
    cgProblem,
    // A procedure that is only being read has no next item.
    nextItemId: (startedAt || isChecklist(document)) && nextState ? nextState.block.itemId : null,
    skippedItemIds: new Set(skippedStates.map(({ block }) => block.itemId)),
    statusByItemId: new Map(states.map(({ block, status }) => [block.itemId, status])),
  };
}
