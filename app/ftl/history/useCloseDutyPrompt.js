import { useDispatch, useSelector } from 'react-redux';
import { createDutyRecords } from '../../../domain/ftl/history.js';
import { hasSectorTimes } from '../../../domain/ftl/sectors.js';
import { selectDutyEvaluation } from '../../../store/ftl/dutySelectors.js';
import { dutyClosed, dutyDiscarded, selectDuty } from '../../../store/ftl/dutySlice.js';
import { DutyTotals } from './DutyTotals.js';

/** The DraftSheet prompt that records or discards the current duty, or null without a duty. */
export function useCloseDutyPrompt({ onEnded, onCancel }) {
  const dispatch = useDispatch();
  const duty = useSelector(selectDuty);
  const evaluation = useSelector(selectDutyEvaluation);
  if (!duty) return null;

  function endDuty(action) {
    dispatch(action);
    onEnded?.();
  }

  const title = 'Close this duty?';
  const otherActions = [
    {
      label: 'Discard without recording',
      variant: 'destructive',
      onPress: () => endDuty(dutyDiscarded()),
    },
    { label: 'Keep this duty', variant: 'secondary', onPress: onCancel },
  ];

  if (!evaluation || !duty.sectors.every(hasSectorTimes)) {
    const missingStep = evaluation
      ? 'enter all its sector times'
      : 'answer the question shown in place of its limit';
    return {
      title,
      message: `To record this duty in your history, first ${missingStep}. Discarding also removes its crew rest and alarms.`,
      actions: otherActions,
    };
  }

  const records = createDutyRecords(duty, evaluation);
  return {
    title,
    message:
      'Record it if you flew it, or discard a what-if. Its crew rest and alarms are removed.',
    content: <DutyTotals duty={duty} evaluation={evaluation} records={records} />,
    actions: [
      { label: 'Record in history', onPress: () => endDuty(dutyClosed(records)) },
      ...otherActions,
    ],
  };
}
