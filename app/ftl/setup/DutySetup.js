import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button.js';
import { StatusView } from '../../../components/StatusView.js';
import { useServices } from '../../../context/ServicesProvider.js';
import { formatZoneCity } from '../../../domain/time/timeZones.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { homeBaseChosen, selectDutySettings } from '../../../store/ftl/dutySettingsSlice.js';
import { chooseCrewType } from '../../../store/ftl/dutyThunks.js';
import { CREW_TYPE_OPTIONS } from '../dutyText.js';
import { HomeBaseSheet } from './HomeBaseSheet.js';

/** Asks for the role, then for the home base. No limit is shown before both answers. */
export function DutySetup({ onFinished }) {
  const dispatch = useDispatch();
  const { deviceTimeZone } = useServices();
  const { crewType } = useSelector(selectDutySettings);
  const homeBaseSheet = useSheet();
  const timeZone = deviceTimeZone.getTimeZone();

  function chooseDeviceZone() {
    dispatch(homeBaseChosen(timeZone));
    onFinished?.();
  }

  if (crewType === null) {
    return (
      <StatusView
        icon="time-outline"
        title="What is your role?"
        message="Two answers and your report time give the latest on-blocks."
      >
        {CREW_TYPE_OPTIONS.map(({ value, label }) => (
          <Button key={value} label={label} onPress={() => dispatch(chooseCrewType(value))} />
        ))}
      </StatusView>
    );
  }
  return (
    <StatusView
      icon="home-outline"
      title="Where is your home base?"
      message="It sets your body clock, your minimum rest and the days of your totals."
    >
      <Button label="Choose an airport or zone" onPress={homeBaseSheet.open} />
      <Button
        label={`On ${formatZoneCity(timeZone)} time`}
        variant="secondary"
        onPress={chooseDeviceZone}
      />
      {homeBaseSheet.isOpen && <HomeBaseSheet onClose={homeBaseSheet.close} />}
    </StatusView>
  );
}
