import { AppText } from '../../../components/AppText.js';
import { OptionRow } from '../../../components/OptionSheet.js';
import { SheetRows } from '../../../components/RowGroup.js';
import { Sheet } from '../../../components/Sheet.js';
import { resemblesCode } from '../../../domain/roster/calendar/activityCodes.js';
import { DUTY_TYPE_LABELS } from '../../ftl/dutyText.js';

const DUTY_MEANINGS = ['otherStandby', 'airportStandby', 'reserve', 'ground', 'positioning'];

/** The meanings that `code` can have. `type` is its present one, if any. */
export function CodeOptions({ code, type, review, onClose }) {
  // A word such as "Dentist" is never remembered as a day off, which would store a personal event.
  const meanings = type || resemblesCode(code) ? [...DUTY_MEANINGS, 'off'] : DUTY_MEANINGS;

  function chooseMeaning(meaning) {
    onClose();
    if (meaning !== type) review.defineCode(code, meaning);
  }

  return (
    <>
      <AppText color="textSecondary">{`Remembered for every event that starts with “${code}”.`}</AppText>
      <SheetRows>
        {meanings.map((meaning) => (
          <OptionRow
            key={meaning}
            title={DUTY_TYPE_LABELS[meaning] ?? 'Day off, leave or sick'}
            isSelected={meaning === type}
            onPress={() => chooseMeaning(meaning)}
          />
        ))}
      </SheetRows>
    </>
  );
}

export function CodeSheet(props) {
  return (
    <Sheet title={`What is ${props.code}?`} onClose={props.onClose}>
      <CodeOptions {...props} />
    </Sheet>
  );
}
