import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../components/Banner.js';
import { useDutyClocks } from '../useDutyClocks.js';
import { REJECTION_TEXTS } from './rejectionTexts.js';

/** Says whether the limit of an augmented crew counts in-flight rest. */
export function InFlightRestBanner({ evaluation }) {
  const { duty, fdp, limitWithRestAt } = evaluation;
  const navigation = useNavigation();
  const clock = useDutyClocks(evaluation).limit;
  const isCabinCrew = duty.crewType === 'CC';
  const code = fdp.rejections.inFlightRest;
  const openCrewRest = () => navigation.navigate('CrewRest');

  if (limitWithRestAt !== null) {
    const restText = isCabinCrew
      ? `1:30 of class ${duty.cabinFacilityClass} rest`
      : `class ${duty.facilityClass} rest for every pilot`;
    return (
      <Banner
        title="This limit is without in-flight rest"
        message={`No rest is planned yet. With ${restText}, it becomes ${clock.formatWeekdayTime(limitWithRestAt)}.`}
        actions={[
          { label: isCabinCrew ? 'Plan cabin rest' : 'Plan crew rest', onPress: openCrewRest },
        ]}
      />
    );
  }
  if (code) {
    return (
      <Banner
        title="In-flight rest does not count"
        message={REJECTION_TEXTS[code].reason}
        actions={
          code === 'in_flight_rest_too_short'
            ? [{ label: 'Open crew rest', onPress: openCrewRest }]
            : []
        }
      />
    );
  }
  if (isCabinCrew && fdp.appliedOption === 'inFlightRest') {
    return (
      <Banner
        tone="neutral"
        message="This limit counts your planned rest, and assumes that every pilot gets theirs."
      />
    );
  }
  return null;
}
