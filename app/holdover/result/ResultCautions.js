import { Banner } from '../../../components/Banner.js';
import { findFluid } from '../../../domain/holdover/fluids.js';
import { formatTemperature } from '../holdoverTexts.js';

export function ResultCautions({ guidelines, inputs, result }) {
  const fluid = findFluid(guidelines, inputs.fluidId);
  const messages = [
    result.warmestLoutC !== undefined &&
      `Check your fluid’s lowest operational use temperature (LOUT). Some fluids of this type must not be used below ${formatTemperature(result.warmestLoutC)}.`,
    fluid?.markedExpired && `The qualification of ${fluid.name} has expired.`,
    inputs.fluidType === 3 && !result.reason && 'This time is for fluid applied unheated only.',
    result.isLimitedToFaa &&
      'This time is limited to the FAA value, which is shorter than the transcribed one.',
    inputs.authority === 'TC' &&
      'These figures are a third-party transcription, not compared with Transport Canada’s publication.',
  ].filter(Boolean);

  return messages.map((message) => <Banner key={message} message={message} />);
}
