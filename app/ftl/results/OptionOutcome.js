import { Banner } from '../../../components/Banner.js';
import { useDutyClocks } from '../useDutyClocks.js';
import { REJECTION_TEXTS } from './rejectionTexts.js';

/** The limit that an option gives, or why it is not allowed. `option` is `{ limitAt, code }`. */
export function OptionOutcome({ evaluation, option, isApplied, message }) {
  const clock = useDutyClocks(evaluation).limit;
  if (option.code) {
    return <Banner title="Not allowed" message={REJECTION_TEXTS[option.code].reason} />;
  }

  return (
    <Banner
      tone={isApplied ? 'success' : 'primary'}
      title={`The limit ${isApplied ? 'is' : 'would be'} ${clock.formatWeekdayTime(option.limitAt)}`}
      message={message}
    />
  );
}
