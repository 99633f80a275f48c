import { AppText } from '../../../components/AppText.js';
import { formatDate } from '../../../domain/time/formatTime.js';

/** The standing cautions and notes of the tables. */
export function UsageNotes({ guidelines, inputs: { fluidType, dilution, weatherCondition } }) {
  const notes = [
    fluidType === 1 &&
      'The Type I mixture must freeze at least 10 °C below the outside temperature.',
    fluidType !== 1 &&
      dilution === 50 &&
      'Do not anti-ice with 50/50 when frost or ice under the fuel tanks shows a cold-soaked wing.',
    weatherCondition === 'activeFrost' &&
      'In frost, use the coldest temperature between application and takeoff.',
    'Heavy precipitation, high moisture, wind, jet blast, blowing snow or a skin colder than the air can shorten protection. For departure planning only, together with pre-takeoff checks.',
    `Tables issued ${formatDate(Date.parse(guidelines.issueDate))}. Later revisions are not included.`,
  ].filter(Boolean);

  return notes.map((note) => (
    <AppText key={note} variant="caption" color="textSecondary">
      {note}
    </AppText>
  ));
}
