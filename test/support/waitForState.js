/** Resolves once `predicate(state)` is true. */
export function waitForState(store, predicate) {
  return new Promise((resolve) => {
    function checkState() {
      if (!predicate(store.getState())) return;
      unsubscribe();
      resolve();
    }
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}
