import { Banner } from '../../../components/Banner.js';
import { Sheet } from '../../../components/Sheet.js';
import { explainFdp } from '../../../domain/ftl/explainFdp.js';
import { useEntryZone } from '../useEntryZone.js';
import { CalculationLines } from './CalculationLines.js';

export function CalculationSheet({ duty, evaluation, onClose }) {
  const zone = useEntryZone(duty);
  return (
    <Sheet title="How it is calculated" onClose={onClose}>
      <CalculationLines
        lines={explainFdp(evaluation.input, evaluation.fdp, zone.formatWeekdayTime)}
      />
      <Banner
        tone="neutral"
        message="Your operator’s approved scheme or your agreement may differ, and takes precedence."
      />
    </Sheet>
  );
}
