import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../components/Banner.js';
import { buildPlan } from '../../../domain/crewRest/cruiseTimes.js';
import { isPlanOutsideCruise } from '../../../domain/crewRest/plannedRest.js';
import { OutsideCruiseBanner } from '../../crewRest/OutsideCruiseBanner.js';
import { RULE_TEXTS } from '../findings/findingTexts.js';
import { InFlightRestBanner } from './InFlightRestBanner.js';
import { REJECTION_TEXTS } from './rejectionTexts.js';

/** The inputs that the limit could not count, and the limits that may end the duty earlier. */
export function LimitBanners({ evaluation }) {
  const { duty, fdp, limitsAtRisk } = evaluation;
  const navigation = useNavigation();
  const plan = buildPlan(duty.restPlan, duty);
  const restAction = { label: 'Open crew rest', onPress: () => navigation.navigate('CrewRest') };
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
      {isPlanOutsideCruise(plan) && <OutsideCruiseBanner plan={plan} action={restAction} />}
      <InFlightRestBanner evaluation={evaluation} />
      {rejections.map(({ title, code }) => (
        <Banner key={code} title={title} message={REJECTION_TEXTS[code].reason} />
      ))}
      {limitsAtRisk.length > 0 && (
        <Banner
          title="Another limit comes first"
          message={`Running to the latest on-blocks would exceed ${limitsAtRisk.map((rule) => RULE_TEXTS[rule].name).join(' and ')}.`}
        />
      )}
    </>
  );
}
