import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { HandbookScreen } from '../../components/HandbookScreen.js';
import { Prompt } from '../../components/Prompt.js';
import { Screen } from '../../components/Screen.js';
import { CentredColumn } from '../../components/ScreenBody.js';
import { SearchField } from '../../components/SearchField.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { SPACING } from '../../constants/layout.js';
import { useSheet } from '../../hooks/useSheet.js';
import { selectHasCrewWork } from '../../store/checklist/checklistSelectors.js';
import {
  aircraftSelected,
  selectActivePackageId,
  selectInstalledPackages,
  selectSelectedAircraft,
} from '../../store/packages/packagesSlice.js';
import { UnfinishedWarning } from '../procedures/UnfinishedWarning.js';
import { FleetList } from './FleetList.js';

const TITLE = 'Select aircraft';

export function AircraftPickerScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const packages = useSelector(selectInstalledPackages);
  const activePackageId = useSelector(selectActivePackageId);
  const selectedAircraft = useSelector(selectSelectedAircraft);
  const hasCrewWork = useSelector(selectHasCrewWork);
  const [packageId, setPackageId] = useState(route.params?.packageId ?? activePackageId);
  const [query, setQuery] = useState('');
  const changePrompt = useSheet();

  const qrhPackage = packages.find(({ id }) => id === packageId) ?? packages.at(-1);
  if (!qrhPackage) return <HandbookScreen title={TITLE} />;
  const selectedMsn = qrhPackage.id === activePackageId ? selectedAircraft.msn : null;

  function applyAircraft(aircraft) {
    navigation.goBack();
    dispatch(aircraftSelected({ packageId: qrhPackage.id, aircraft }));
  }

  function handleSelect(aircraft) {
    if (aircraft.msn === selectedMsn) navigation.goBack();
    else if (selectedAircraft && hasCrewWork) changePrompt.open(aircraft);
    else applyAircraft(aircraft);
  }

  return (
    <Screen title={TITLE} subtitle={`${qrhPackage.aircraftType} · QRH ${qrhPackage.qrhVersion}`}>
      <CentredColumn>
        <View style={styles.filters}>
          {packages.length > 1 && (
            <SegmentedControl
              label="Aircraft type"
              options={packages.map(({ id, aircraftType }) => ({ value: id, label: aircraftType }))}
              value={qrhPackage.id}
              onChange={setPackageId}
            />
          )}
          <SearchField placeholder="MSN or registration" value={query} onChangeText={setQuery} />
        </View>
        <FleetList
          qrhPackage={qrhPackage}
          query={query}
          selectedMsn={selectedMsn}
          onSelect={handleSelect}
        />
      </CentredColumn>
      {changePrompt.isOpen && (
        <Prompt
          title={`Change to MSN ${changePrompt.value.msn}?`}
          message="Changing aircraft clears your checklists, procedures and the entered CG."
          actions={[
            {
              label: 'Change aircraft',
              variant: 'destructive',
              onPress: () => applyAircraft(changePrompt.value),
            },
          ]}
          onClose={changePrompt.close}
        >
          <UnfinishedWarning />
        </Prompt>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
