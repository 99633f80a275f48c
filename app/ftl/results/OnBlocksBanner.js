import { Banner } from '../../../components/Banner.js';
import { getDutyPhase } from '../../../domain/ftl/dutyPhase.js';
import { findLastOperatedIndex } from '../../../domain/ftl/sectors.js';
import { MINUTE_MS } from '../../../domain/time/units.js';
import { useCurrentTime } from '../../../hooks/useCurrentTime.js';
import { useDutyClocks } from '../useDutyClocks.js';
import { useEditDuty } from '../useEditDuty.js';

export function OnBlocksBanner({ evaluation, onEnterOnBlocks }) {
  const { sectors } = evaluation.duty;
  const editDuty = useEditDuty(evaluation.duty);
  const now = useCurrentTime(MINUTE_MS);
  const clock = useDutyClocks(evaluation).limit;
  if (getDutyPhase(evaluation, now) !== 'awaitingOnBlocks') return null;

  function confirmOnBlocks() {
    const index = findLastOperatedIndex(sectors);
    editDuty({ sectors: sectors.with(index, { ...sectors[index], isOnBlocksActual: true }) });
  }

  return (
    <Banner
      tone="primary"
      icon="help-circle"
      title="On blocks?"
      message={`You entered ${clock.formatTime(evaluation.input.plannedOnBlocksAt)}. A later time resumes the countdown.`}
      actions={[
        { label: 'Enter a later time', onPress: onEnterOnBlocks },
        { label: 'Yes, as entered', onPress: confirmOnBlocks },
      ]}
    />
  );
}
