import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { evaluateInputs } from '../../domain/holdover/evaluateInputs.js';
import { selectHoldoverInputs } from '../../store/holdover/holdoverSlice.js';
import { TimerPanel } from '../holdover/timer/TimerPanel.js';

/** An entitlement can end between de-icing and takeoff, when the crew still needs the timer. */
export function LockedTimer({ timer }) {
  const inputs = useSelector(selectHoldoverInputs);

  return (
    <>
      <TimerPanel timer={timer} inputs={inputs} result={evaluateInputs(inputs)} />
      <Banner
        icon="lock-closed"
        title="Holdover times are locked"
        message="This timer keeps counting, but you cannot enter new conditions. If they worsen, use your operator’s tables."
      />
    </>
  );
}
