import { useDispatch } from 'react-redux';
import { Banner } from '../../../components/Banner.js';
import { findWeatherCondition } from '../../../domain/holdover/weatherConditions.js';
import { changeInputs } from '../../../store/holdover/holdoverThunks.js';
import { formatTemperature } from '../holdoverTexts.js';

export function TemperatureQuestion({ inputs: { oatC, weatherCondition } }) {
  const dispatch = useDispatch();

  return (
    <Banner
      title={`${findWeatherCondition(weatherCondition).title} at ${formatTemperature(oatC)}?`}
      message="The minus sign may be missing, and colder air has shorter times."
      actions={[
        {
          label: `Use ${formatTemperature(-oatC)}`,
          onPress: () => dispatch(changeInputs({ oatC: -oatC })),
        },
        {
          label: `Keep ${formatTemperature(oatC)}`,
          onPress: () => dispatch(changeInputs({ confirmedOatC: oatC })),
        },
      ]}
    />
  );
}
