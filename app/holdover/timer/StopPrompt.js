import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Prompt } from '../../../components/Prompt.js';
import { listOutcomes } from '../../../domain/holdover/deicingLog.js';
import { selectHoldover } from '../../../store/holdover/holdoverSlice.js';
import { stopTimer } from '../../../store/holdover/holdoverThunks.js';

export const OUTCOME_LABELS = {
  takeoff: 'Takeoff',
  takeoffBeforeExpiry: 'Takeoff before expiry',
  takeoffAfterCheck: 'Takeoff after a contamination check',
  takeoffAfterPrecipitation: 'Takeoff after precipitation stopped',
  newTreatment: 'New treatment',
  noTakeoff: 'No takeoff',
  replaced: 'Replaced by a share',
  notStopped: 'Not recorded',
};

export function StopPrompt({ onClose }) {
  const dispatch = useDispatch();
  const holdover = useSelector(selectHoldover);
  const [openedAt] = useState(Date.now);

  return (
    <Prompt
      title="What is the outcome?"
      message="The timer and its alerts stop, and the treatment goes into the deicing log."
      actions={listOutcomes(holdover, openedAt).map((outcome) => ({
        label: OUTCOME_LABELS[outcome],
        variant: outcome === 'takeoff' ? 'primary' : 'secondary',
        onPress: () => dispatch(stopTimer(outcome)),
      }))}
      onClose={onClose}
    />
  );
}
