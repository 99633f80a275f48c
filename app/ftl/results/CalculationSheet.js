import { Banner } from '../../../components/Banner.js';
import { Sheet } from '../../../components/Sheet.js';
import { useDutyClocks } from '../useDutyClocks.js';
import { CalculationLines } from './CalculationLines.js';
import { explainFdp } from './explainFdp.js';

export function CalculationSheet({ evaluation, onClose }) {
  const clocks = useDutyClocks(evaluation);
  return (
    <Sheet title="How it is calculated" onClose={onClose}>
      <CalculationLines lines={explainFdp(evaluation, clocks)} />
      <Banner
        tone="neutral"
        message="Your operator’s approved scheme or your agreement may differ, and takes precedence."
      />
    </Sheet>
  );
}
