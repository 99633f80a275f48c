import { AppText } from '../../../components/AppText.js';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { OptionRow } from '../../../components/OptionSheet.js';
import { SheetRows } from '../../../components/RowGroup.js';
import { getActualReportAt } from '../../../domain/ftl/delayedReporting.js';
import { calculateDutyRestMinutes } from '../../../domain/ftl/rules/buildFdpInput.js';
import { formatCount } from '../../../domain/text/formatNumber.js';
import { joinTexts } from '../../../domain/text/joinTexts.js';
import { formatDuration } from '../../../domain/time/formatTime.js';
import { useToggleList } from '../../../hooks/useToggleList.js';
import { formatAcclimatisation, formatCrew } from '../dutyText.js';
import { useDutyClocks } from '../useDutyClocks.js';
import { useEditDuty } from '../useEditDuty.js';

function formatStandby(standby, clock) {
  if (!standby) return 'None';
  return `${standby.type === 'airport' ? 'Airport' : 'Home or hotel'}, from ${clock.formatWeekdayTime(standby.startAt)}`;
}

function formatInFlightRest({ crewType, facilityClass, cabinFacilityClass }, { cabinRestMinutes }) {
  if (crewType === 'FC') return `Class ${facilityClass} in flight`;
  if (cabinRestMinutes === null) return 'None planned in flight';
  return `${formatDuration(cabinRestMinutes)} of class ${cabinFacilityClass} in flight`;
}

const formatPilotReport = (differenceMinutes) =>
  `Pilots report ${differenceMinutes === 0 ? 'at the same time' : `${differenceMinutes} min later`}`;

function formatRest(duty, plannedRest) {
  return joinTexts([
    duty.restReductionMinutes > 0
      ? `Reduced by ${formatDuration(duty.restReductionMinutes)} before the duty`
      : 'Full rest before the duty',
    duty.plannedExtension && duty.preFlightRestIncreased && '2:00 added for the extension',
    duty.augmentation !== 'none' && formatInFlightRest(duty, plannedRest),
  ]);
}

/** The sender's choices that lengthen the limit, or an empty text without any. */
function formatOptions({ sectors, plannedExtension, breakAccommodation }) {
  const positioningCount = sectors.filter(({ isPositioning }) => isPositioning).length;
  return joinTexts([
    positioningCount > 0 && `Positioning on ${formatCount(positioningCount, 'sector')}`,
    plannedExtension && 'Planned extension',
    breakAccommodation !== 'none' && 'Split duty',
  ]);
}

/** Replaces the limit of a received duty until the user has confirmed their personal inputs. */
export function ConfirmationCard({ evaluation, onEdit }) {
  const { duty, acclimatisation } = evaluation;
  const editDuty = useEditDuty(duty);
  const clock = useDutyClocks(evaluation).report;
  const plannedRest = calculateDutyRestMinutes(duty);
  const [checkedKeys, toggleKey] = useToggleList();

  const valueTexts = {
    'Report time': joinTexts([
      clock.formatWeekdayTime(duty.reportAt),
      duty.delay && `Delayed to ${clock.formatTime(getActualReportAt(duty))}`,
      duty.crewType === 'FC' ? `Flight crew, ${formatCrew(duty)}` : formatCrew(duty),
      duty.crewType === 'CC' && formatPilotReport(duty.flightCrewReportDifferenceMinutes),
    ]),
    Acclimatisation: formatAcclimatisation(acclimatisation),
    Standby: formatStandby(duty.standby, clock),
    Rest: formatRest(duty, plannedRest),
    Flights: formatOptions(duty),
  };
  // The key includes the value, so a changed value needs a new check.
  const items = Object.entries(valueTexts)
    .filter(([, text]) => text !== '')
    .map(([title, text]) => ({
      title,
      text,
      key: `${title} ${text}`,
    }));

  return (
    <Card>
      <AppText role="heading" variant="heading">
        Is this true for you?
      </AppText>
      <AppText color="textSecondary">
        This duty came from another device. Your limit can differ from the sender’s, so check each
        line.
      </AppText>
      <SheetRows>
        {items.map(({ key, title, text }) => (
          <OptionRow
            key={key}
            role="checkbox"
            title={title}
            subtitle={text}
            isSelected={checkedKeys.includes(key)}
            onPress={() => toggleKey(key)}
          />
        ))}
      </SheetRows>
      <Button
        label="Show my limit"
        disabled={items.some(({ key }) => !checkedKeys.includes(key))}
        onPress={() => editDuty({ needsConfirmation: false })}
      />
      <Button label="Change my details" variant="secondary" onPress={onEdit} />
    </Card>
  );
}
