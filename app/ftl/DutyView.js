import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { IconButton } from '../../components/IconButton.js';
import { OptionSheet } from '../../components/OptionSheet.js';
import { StatusView } from '../../components/StatusView.js';
import { useSheet } from '../../hooks/useSheet.js';
import { selectDutySettings, selectNeedsDutySetup } from '../../store/ftl/dutySettingsSlice.js';
import { selectDuty } from '../../store/ftl/dutyViewSlice.js';
import { selectDutyEvaluation } from '../../store/ftl/rosterSelectors.js';
import { ShareButton } from '../share/ShareButton.js';
import { DutyDetails } from './DutyDetails.js';
import { DutyTabScreen } from './DutyTabScreen.js';
import { useEntryZoneSetting } from './entry/useEntryZoneSetting.js';
import { DutySetup } from './setup/DutySetup.js';

export function DutyView({ onNewDuty }) {
  const navigation = useNavigation();
  const duty = useSelector(selectDuty);
  const evaluation = useSelector(selectDutyEvaluation);
  const needsSetup = useSelector(selectNeedsDutySetup);
  const hasRole = useSelector(selectDutySettings).crewType !== null;
  const { onChange: changeEntryZone, ...entryZoneSetting } = useEntryZoneSetting();
  const entryZoneSheet = useSheet();
  const openNewDuty = () => onNewDuty();

  function renderContent() {
    // The key closes open editors when a received duty replaces this one under the same id.
    if (evaluation && hasRole) {
      return (
        <DutyDetails
          key={`${duty.id} ${duty.needsConfirmation}`}
          evaluation={evaluation}
          onNewDuty={openNewDuty}
        />
      );
    }
    if (needsSetup || duty) return <DutySetup onFinished={duty ? undefined : openNewDuty} />;
    return (
      <StatusView
        icon="time-outline"
        title="No duty entered"
        message="Your report time and number of sectors give the latest on-blocks."
      >
        <Button label="Enter report time" onPress={openNewDuty} />
      </StatusView>
    );
  }

  return (
    <DutyTabScreen
      title="Flight duty"
      subtitle={`EASA ORO.FTL · ${entryZoneSetting.value ? 'Times in UTC' : 'Local times'}`}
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
          <IconButton icon="add-circle-outline" label="New duty" onPress={openNewDuty} />
        </>
      }
    >
      {renderContent()}
      {entryZoneSheet.isOpen && (
        <OptionSheet
          {...entryZoneSetting}
          onSelect={changeEntryZone}
          onClose={entryZoneSheet.close}
        />
      )}
    </DutyTabScreen>
  );
}
