import { useDispatch } from 'react-redux';
import { useSheet } from '../../../hooks/useSheet.js';
import { startTimer } from '../../../store/holdover/holdoverThunks.js';
import { ButtonPair } from './ButtonPair.js';
import { StartTimeSheet } from './StartTimeSheet.js';

export function StartControls({ isBlocked }) {
  const dispatch = useDispatch();
  const startTimeSheet = useSheet();

  return (
    <>
      <ButtonPair
        first={{
          label: 'Start timer',
          icon: 'play',
          variant: 'primary',
          disabled: isBlocked,
          onPress: () => dispatch(startTimer(Date.now())),
        }}
        second={{
          label: 'Began earlier',
          icon: 'time-outline',
          disabled: isBlocked,
          onPress: startTimeSheet.open,
        }}
      />
      {startTimeSheet.isOpen && (
        <StartTimeSheet
          onSubmit={(startAt) => dispatch(startTimer(startAt))}
          onClose={startTimeSheet.close}
        />
      )}
    </>
  );
}
