import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../components/Banner.js';
import { REJECTION_TEXTS } from './rejectionTexts.js';

/** Says whether the limit of an augmented crew counts the planned in-flight rest. */
export function InFlightRestBanner({ evaluation }) {
  const { duty, fdp, limitWithRestAt } = evaluation;
  const navigation = useNavigation();
  const isCabinCrew = duty.crewType === 'CC';
  const code = fdp.rejections.inFlightRest;
  const openCrewRest = () => navigation.navigate('CrewRest');

  if (code && limitWithRestAt === null) {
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
