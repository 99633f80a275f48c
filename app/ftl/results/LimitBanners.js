import { Banner } from '../../../components/Banner.js';
import { formatViolation } from '../dutyText.js';
import { useEntryZone } from '../useEntryZone.js';
import { InFlightRestBanner } from './InFlightRestBanner.js';
import { REJECTION_TEXTS } from './rejectionTexts.js';

/** The inputs that the limit could not count, and the limits that may end the duty earlier. */
export function LimitBanners({ duty, evaluation }) {
  const { fdp, violations, limitsAtRisk, earliestStartAt } = evaluation;
  const zone = useEntryZone(duty);
  const rejections = [
    { title: 'The extension does not count', code: fdp.rejections.plannedExtension },
    { title: 'The split duty does not count', code: fdp.rejections.splitDuty },
    {
      title: 'The earlier report does not count',
      code: fdp.codes.find((code) => code === 'cabin_report_difference_exceeded'),
    },
  ].filter(({ code }) => code);

  return (
    <>
      <InFlightRestBanner duty={duty} evaluation={evaluation} />
      {rejections.map(({ title, code }) => (
        <Banner key={code} title={title} message={REJECTION_TEXTS[code].reason} />
      ))}
      {limitsAtRisk.length > 0 && (
        <Banner
          title="A cumulative limit comes first"
          message={`${limitsAtRisk.map(formatViolation).join('. ')} if this duty runs to the latest on-blocks.`}
        />
      )}
      {violations.includes('minimumRest') && (
        <Banner
          tone="warning"
          title="Minimum rest is not complete"
          message={`After your last recorded duty, the earliest report or standby is ${zone.formatWeekdayTime(earliestStartAt)}.`}
        />
      )}
    </>
  );
}
