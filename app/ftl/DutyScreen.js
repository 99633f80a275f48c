import { useSelector } from 'react-redux';
import { IconButton } from '../../components/IconButton.js';
import { OptionSheet } from '../../components/OptionSheet.js';
import { Screen } from '../../components/Screen.js';
import { useSheet } from '../../hooks/useSheet.js';
import { selectDuty } from '../../store/ftl/dutySlice.js';
import { ShareButton } from '../share/ShareButton.js';
import { CurrentDuty } from './CurrentDuty.js';
import { useEntryZoneSetting } from './entry/useEntryZoneSetting.js';
import { getDeviceOffsetMinutes } from './getDeviceOffsetMinutes.js';
import { NoDutyView } from './NoDutyView.js';
import { NewDutySheet } from './report/NewDutySheet.js';
import { useEntryZone } from './useEntryZone.js';

export function DutyScreen({ navigation }) {
  const duty = useSelector(selectDuty);
  const zone = useEntryZone(duty ?? { localOffsetMinutes: getDeviceOffsetMinutes() });
  const { onChange: changeEntryZone, ...entryZoneSetting } = useEntryZoneSetting();
  const newDutySheet = useSheet();
  const entryZoneSheet = useSheet();

  return (
    <Screen
      title="Flight duty"
      subtitle={`EASA ORO.FTL · times ${zone.fullLabel}`}
      subtitleHint="Switches between local time and UTC"
      onSubtitlePress={entryZoneSheet.open}
      actions={
        <>
          <IconButton
            icon="bed-outline"
            label="Crew rest"
            onPress={() => navigation.navigate('CrewRest')}
          />
          <ShareButton kind="duty" />
          <IconButton icon="add-circle-outline" label="New duty" onPress={newDutySheet.open} />
        </>
      }
    >
      {duty ? (
        // The key closes open editors when a received duty replaces this one, even under the same id.
        <CurrentDuty
          key={`${duty.id} ${duty.needsConfirmation}`}
          duty={duty}
          onNewDuty={newDutySheet.open}
        />
      ) : (
        <NoDutyView onNewDuty={newDutySheet.open} />
      )}
      {newDutySheet.isOpen && <NewDutySheet onClose={newDutySheet.close} />}
      {entryZoneSheet.isOpen && (
        <OptionSheet
          {...entryZoneSetting}
          onSelect={changeEntryZone}
          onClose={entryZoneSheet.close}
        />
      )}
    </Screen>
  );
}
