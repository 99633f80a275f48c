import { useDispatch } from 'react-redux';
import { ButtonRow } from '../../../components/ButtonRow.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { startTimer } from '../../../store/holdover/holdoverThunks.js';
import { StartTimeSheet } from './StartTimeSheet.js';

export function StartControls({ isBlocked }) {
  const dispatch = useDispatch();
  const startTimeSheet = useSheet();

  return (
    <>
      <ButtonRow
        buttons={[
          {
            label: 'Start timer',
            icon: 'play',
            disabled: isBlocked,
            onPress: () => dispatch(startTimer(Date.now())),
          },
          {
            label: 'Began earlier',
            icon: 'time-outline',
            disabled: isBlocked,
            variant: 'secondary',
            onPress: startTimeSheet.open,
          },
        ]}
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
