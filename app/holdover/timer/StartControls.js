import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { startTimer } from '../../../store/holdover/holdoverThunks.js';
import { ButtonPair } from './ButtonPair.js';
import { StartTimeSheet } from './StartTimeSheet.js';

export function StartControls({ isBlocked }) {
  const dispatch = useDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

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
          onPress: () => setIsSheetOpen(true),
        }}
      />
      {isSheetOpen && (
        <StartTimeSheet
          onSubmit={(startAt) => dispatch(startTimer(startAt))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
