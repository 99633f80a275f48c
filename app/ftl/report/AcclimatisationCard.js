import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { formatUtcOffset } from '../../../domain/time/formatTime.js';
import { useEditDuty } from '../useEditDuty.js';
import { AcclimatisationOptions } from './AcclimatisationOptions.js';

/** Replaces the limit of a duty in a distant zone until the user has given their state. */
export function AcclimatisationCard({ duty }) {
  const editDuty = useEditDuty(duty);
  return (
    <Card>
      <AppText role="heading" variant="heading">
        Are you acclimatised?
      </AppText>
      <AppText color="textSecondary">
        {`You report in ${formatUtcOffset(duty.localOffsetMinutes)}, over 2 hours from the zone below. Your limit depends on the answer.`}
      </AppText>
      <AcclimatisationOptions duty={duty} onChange={editDuty} />
    </Card>
  );
}
