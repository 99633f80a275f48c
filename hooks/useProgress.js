import { shallowEqual, useSelector } from 'react-redux';
import { selectProgress } from '../store/checklist/progressSelectors.js';

/** The totals of calculateProgress. A check in another document does not render the component. */
export const useProgress = (document) =>
  useSelector((state) => {
    const { skippedItemIds, statusByItemId, ...totals } = selectProgress(state, document);
    return totals;
  }, shallowEqual);
