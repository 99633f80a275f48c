import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { evaluateInputs } from '../../domain/holdover/evaluateInputs.js';
import { selectHoldover } from '../../store/holdover/holdoverSlice.js';
import { TimerBanners } from '../holdover/timer/TimerBanners.js';
import { TimerCard } from '../holdover/timer/TimerCard.js';
import { TimerControls } from '../holdover/timer/TimerControls.js';

/** An entitlement can end between de-icing and takeoff, when the crew still needs the timer. */
export function LockedTimer() {
  const holdover = useSelector(selectHoldover);
  const result = evaluateInputs(holdover.inputs);

  return (
    <>
      <TimerCard holdover={holdover} result={result} />
      <TimerBanners holdover={holdover} result={result} />
      <TimerControls timer={holdover.timer} />
      <Banner
        icon="lock-closed"
        title="Holdover times are locked"
        message="This timer keeps counting, but you cannot enter new conditions. If they worsen, use your operator’s tables."
      />
    </>
  );
}
