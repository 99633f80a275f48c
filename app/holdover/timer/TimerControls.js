import { useDispatch } from 'react-redux';
import { ButtonRow } from '../../../components/ButtonRow.js';
import { formatClockTime } from '../../../domain/time/formatTime.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { moveTimerStart } from '../../../store/holdover/holdoverThunks.js';
import { StartTimeSheet } from './StartTimeSheet.js';
import { StopPrompt } from './StopPrompt.js';

export function TimerControls({ timer }) {
  const dispatch = useDispatch();
  const startTimeSheet = useSheet();
  const stopPrompt = useSheet();

  return (
    <>
      <ButtonRow
        buttons={[
          {
            label: `Start ${formatClockTime(timer.startAt)}`,
            icon: 'create-outline',
            variant: 'secondary',
            onPress: startTimeSheet.open,
          },
          { label: 'Stop and log', icon: 'stop', variant: 'secondary', onPress: stopPrompt.open },
        ]}
      />
      {startTimeSheet.isOpen && (
        <StartTimeSheet
          currentStartAt={timer.startAt}
          onSubmit={(startAt) => dispatch(moveTimerStart(startAt))}
          onClose={startTimeSheet.close}
        />
      )}
      {stopPrompt.isOpen && <StopPrompt onClose={stopPrompt.close} />}
    </>
  );
}
