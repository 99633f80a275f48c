import { useDispatch, useSelector } from 'react-redux';
import { Prompt } from '../../components/Prompt.js';
import { holdoverRestored } from '../../store/holdover/holdoverSlice.js';
import { pendingUndoChanged, selectPendingUndo } from '../../store/holdover/holdoverStatusSlice.js';
import { formatTimerLimits } from './holdoverTexts.js';

/** Confirms an undo that lengthens the timer. The Undo can be pressed on any tab. */
export function HoldoverUndoPrompt() {
  const dispatch = useDispatch();
  const undo = useSelector(selectPendingUndo);
  if (!undo) return null;

  return (
    <Prompt
      title="Undo and add time?"
      message={`The timer returns to ${formatTimerLimits(undo.holdover.timer)}. Continue only if the change was a mistake.`}
      actions={[
        {
          label: 'Undo change',
          variant: 'destructive',
          onPress: () => dispatch(holdoverRestored(undo)),
        },
      ]}
      onClose={() => dispatch(pendingUndoChanged(null))}
    />
  );
}
