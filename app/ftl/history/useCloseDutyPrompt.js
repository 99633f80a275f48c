import { useDispatch, useSelector } from 'react-redux';
import { createDutyRecords } from '../../../domain/ftl/history.js';
import { hasSectorTimes } from '../../../domain/ftl/sectors.js';
import { selectDutyEvaluation } from '../../../store/ftl/dutySelectors.js';
import { dutyClosed, dutyDiscarded, selectDuty } from '../../../store/ftl/dutySlice.js';
import { DutyTotals } from './DutyTotals.js';

/** The props of the Prompt that records or discards the current duty, or null without a duty. */
export function useCloseDutyPrompt() {
  const dispatch = useDispatch();
  const duty = useSelector(selectDuty);
  const evaluation = useSelector(selectDutyEvaluation);
  if (!duty) return null;

  const texts = { title: 'Close this duty?', cancelLabel: 'Keep this duty' };
  const discardAction = {
    label: 'Discard without recording',
    variant: 'destructive',
    onPress: () => dispatch(dutyDiscarded()),
  };

  if (!evaluation || !duty.sectors.every(hasSectorTimes)) {
    const missingStep = evaluation
      ? 'enter all its sector times'
      : 'answer the question shown in place of its limit';
    return {
      ...texts,
      message: `To record this duty in your history, first ${missingStep}. Discarding also removes its crew rest and alarms.`,
      actions: [discardAction],
    };
  }

  const records = createDutyRecords(duty, evaluation);
  return {
    ...texts,
    message:
      'Record it if you flew it, or discard a what-if. Its crew rest and alarms are removed.',
    children: <DutyTotals duty={duty} evaluation={evaluation} records={records} />,
    actions: [
      { label: 'Record in history', onPress: () => dispatch(dutyClosed(records)) },
      discardAction,
    ],
  };
}
