import { useDispatch } from 'react-redux';
import { formatClockTime } from '../../../domain/time/formatTime.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { moveTimerStart } from '../../../store/holdover/holdoverThunks.js';
import { ButtonPair } from './ButtonPair.js';
import { StartTimeSheet } from './StartTimeSheet.js';
import { StopPrompt } from './StopPrompt.js';

export function TimerControls({ timer }) {
  const dispatch = useDispatch();
  const startTimeSheet = useSheet();
  const stopPrompt = useSheet();

  return (
    <>
      <ButtonPair
        first={{
          label: `Start ${formatClockTime(timer.startAt)}`,
          icon: 'create-outline',
          onPress: startTimeSheet.open,
        }}
        second={{ label: 'Stop and log', icon: 'stop', onPress: stopPrompt.open }}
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
