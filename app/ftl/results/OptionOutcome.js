import { Banner } from '../../../components/Banner.js';
import { useEntryZone } from '../useEntryZone.js';
import { REJECTION_TEXTS } from './rejectionTexts.js';

/** The limit that an option gives, or why it is not allowed. `option` is `{ limitAt, code }`. */
export function OptionOutcome({ duty, option, isApplied, message }) {
  const zone = useEntryZone(duty);
  if (option.code) {
    return <Banner title="Not allowed" message={REJECTION_TEXTS[option.code].reason} />;
  }

  return (
    <Banner
      tone={isApplied ? 'success' : 'primary'}
      title={`The limit ${isApplied ? 'is' : 'would be'} ${zone.formatWeekdayTime(option.limitAt)}`}
      message={message}
    />
  );
}
