import { Banner } from '../../../components/Banner.js';
import { getDutyPhase } from '../../../domain/ftl/dutyPhase.js';
import { MINUTE_MS } from '../../../domain/time/units.js';
import { useCurrentTime } from '../../../hooks/useCurrentTime.js';
import { useEntryZone } from '../useEntryZone.js';

export function OnBlocksBanner({ duty, evaluation, onEnterOnBlocks, onCloseDuty }) {
  const now = useCurrentTime(MINUTE_MS);
  const zone = useEntryZone(duty);
  if (getDutyPhase(evaluation, now) !== 'awaitingOnBlocks') return null;

  return (
    <Banner
      tone="primary"
      icon="help-circle"
      title="On blocks?"
      message={`You entered ${zone.formatTime(evaluation.input.plannedOnBlocksAt)}. A later time resumes the countdown.`}
      actions={[
        { label: 'Enter a later time', onPress: onEnterOnBlocks },
        { label: 'Yes, close duty', onPress: onCloseDuty },
      ]}
    />
  );
}
