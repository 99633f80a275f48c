import { useDispatch } from 'react-redux';
import { ButtonRow } from '../../components/ButtonRow.js';
import { swapPeriods } from '../../domain/crewRest/editPeriods.js';
import { editRestPeriods } from '../../store/crewRest/crewRestThunks.js';

/** The buttons that reorder and delete `period`. */
export function RestPeriodActions({ period, periods, canMove, onDone }) {
  const dispatch = useDispatch();
  const index = periods.indexOf(period);

  function savePeriods(nextPeriods, code) {
    dispatch(editRestPeriods(nextPeriods, { code }));
    onDone();
  }

  const createMoveButton = (label, icon, firstIndex) => ({
    label,
    icon,
    variant: 'secondary',
    disabled: !canMove || !periods[firstIndex] || !periods[firstIndex + 1],
    onPress: () => savePeriods(swapPeriods(periods, firstIndex), 'restPeriodsSwapped'),
  });

  return (
    <ButtonRow
      buttons={[
        createMoveButton('Earlier', 'arrow-up', index - 1),
        createMoveButton('Later', 'arrow-down', index),
        {
          label: 'Delete',
          icon: 'trash-outline',
          variant: 'destructive',
          onPress: () => savePeriods(periods.toSpliced(index, 1), 'restPeriodDeleted'),
        },
      ]}
    />
  );
}
