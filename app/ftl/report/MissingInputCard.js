import { AppText } from '../../../components/AppText.js';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { SheetRows } from '../../../components/RowGroup.js';
import { formatZoneCity } from '../../../domain/time/timeZones.js';
import { AirportZoneRow } from '../entry/LocationSheet.js';
import { useEditDuty } from '../useEditDuty.js';
import { AcclimatisationOptions } from './AcclimatisationOptions.js';
import { ConfirmationCard } from './ConfirmationCard.js';

function QuestionCard({ title, message, children }) {
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
      {children}
    </Card>
  );
}

/** Replaces the limit of a flight duty until the user has given what it depends on. */
export function MissingInputCard({ evaluation, onEditReport }) {
  const { duty, origin, missingInput } = evaluation;
  const editDuty = useEditDuty(duty);

  if (missingInput.code === 'confirmation') {
    return <ConfirmationCard evaluation={evaluation} onEdit={onEditReport} />;
  }
  if (missingInput.code === 'reportTime') {
    return (
      <QuestionCard
        title="When do you report?"
        message="The limit runs from the report time, which this duty lacks."
      >
        <Button label="Enter report time" onPress={onEditReport} />
      </QuestionCard>
    );
  }
  if (origin.missing?.code === 'airport') {
    return (
      <QuestionCard
        title={`Where is ${origin.code}?`}
        message="The limit depends on the time zone where you report."
      >
        <SheetRows>
          <AirportZoneRow airportCode={origin.code} />
        </SheetRows>
      </QuestionCard>
    );
  }
  return (
    <QuestionCard
      title="Are you acclimatised?"
      message={`You report on ${formatZoneCity(origin.timeZone)} time, and your roster does not show how you came here. Add that duty, or answer below.`}
    >
      <AcclimatisationOptions evaluation={evaluation} onChange={editDuty} />
    </QuestionCard>
  );
}
