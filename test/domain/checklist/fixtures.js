export const createAction = (itemId) => ({ type: 'action', itemId });

export const createCondition = (itemId, ...blocks) => ({ type: 'condition', itemId, blocks });

export const createDeferred = (...blocks) => ({
  type: 'deferred',
  checklistIds: ['approach'],
  blocks,
});

/** Turns `{ itemId: value }` into answers that were entered at 1000, 2000 and so on. */
export const createAnswers = (values) =>
  Object.fromEntries(
    Object.entries(values).map(([itemId, value], index) => [
      itemId,
      { value, enteredAt: (index + 1) * 1000 },
    ]),
  );
