import { getHandbookTag, handbookApi, selectHandbookKey } from './handbookApi.js';

const selectTag = (state) => getHandbookTag(selectHandbookKey(state));

/** Limits the cache of handbookApi to the handbook in use and the one before it. */
export function addHandbookCacheListeners(startListening) {
  let previousTag = null;

  // An invalidated query is dropped only if nothing subscribes to it. Screens still subscribe to
  // the handbook that has just been left, so each change drops the one before that.
  startListening({
    predicate: (_action, state, originalState) =>
      selectTag(state).id !== selectTag(originalState).id,
    effect(_action, { dispatch, getState, getOriginalState }) {
      const unusedTag = previousTag;
      previousTag = selectTag(getOriginalState());
      if (unusedTag && unusedTag.id !== selectTag(getState()).id) {
        dispatch(handbookApi.util.invalidateTags([unusedTag]));
      }
    },
  });
}
