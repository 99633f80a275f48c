// The rows of a SummaryList for a duty offer.
import { getActualReportAt } from '../../domain/ftl/delayedReporting.js';
import { isSectorEmpty } from '../../domain/ftl/sectors.js';
import { joinTexts } from '../../domain/text/joinTexts.js';
import { formatSectorName, PILOT_COUNT_LABELS } from '../ftl/dutyText.js';

const isAugmented = ({ augmentation }) => augmentation !== 'none';

/** Each function returns false for a duty that the row does not apply to. */
const createFormatters = ({ formatClock }) => ({
  Report: ({ reportAt }) => (reportAt ? formatClock(reportAt) : 'Not set'),
  'Delayed to': (duty) => Boolean(duty.delay) && formatClock(getActualReportAt(duty)),
  Crew: ({ augmentation }) => PILOT_COUNT_LABELS[augmentation],
  'Pilots’ rest facility': (duty) => isAugmented(duty) && `Class ${duty.facilityClass}`,
  'Planned extension': ({ plannedExtension }) => plannedExtension && 'Yes',
  'Split duty': ({ breakAccommodation }) => breakAccommodation !== 'none' && 'Yes',
});

function formatSectorTimes(sector, { formatClock }) {
  if (isSectorEmpty(sector)) return 'No times';
  return [sector.offBlocksAt, sector.onBlocksAt]
    .map((instant) => (instant ? formatClock(instant) : 'not set'))
    .join(' – ');
}

/** `outcome` is from selectDutyOfferOutcome. A note tells what changes, or differs from `sharedDuty`. */
export function listDutyRows({ duty, ownDuty, ownOnlyIds = [] }, sharedDuty, clock) {
  function createFieldRow([label, formatField]) {
    const values = [duty, ownDuty ?? duty, sharedDuty].map(formatField);
    const [value, ownValue, sharedValue] = values.map((text) => text || 'None');
    const note = joinTexts([
      ownValue !== value && `Was: ${ownValue}`,
      sharedValue !== value && `Sender: ${sharedValue}`,
    ]);
    return values.some(Boolean) && { label, value, note };
  }

  function createSectorRow(sector) {
    const ownSector = ownDuty?.sectors.find(({ id }) => id === sector.id);
    const value = formatSectorTimes(sector, clock);
    const ownValue = formatSectorTimes(ownSector ?? sector, clock);
    const note = joinTexts([
      sector.isPositioning && 'Positioning',
      ownDuty && !ownSector && 'New',
      ownOnlyIds.includes(sector.id) && 'Not in the share',
      ownValue !== value && `Was: ${ownValue}`,
    ]);
    return { label: formatSectorName(sector, duty), value, note };
  }

  return [
    ...Object.entries(createFormatters(clock)).map(createFieldRow),
    ...duty.sectors.map(createSectorRow),
  ];
}
