import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACING } from '../constants/layout.js';
import {
  selectActivePackage,
  selectInstalledPackages,
  selectSelectedAircraft,
} from '../store/packages/packagesSlice.js';
import { Button } from './Button.js';
import { RevisionCaution } from './RevisionCaution.js';
import { Screen } from './Screen.js';
import { SearchButton } from './SearchButton.js';
import { StatusView } from './StatusView.js';

function MissingHandbook() {
  const navigation = useNavigation();
  const hasPackages = useSelector((state) => selectInstalledPackages(state).length > 0);

  return hasPackages ? (
    <StatusView
      icon="airplane-outline"
      title="Select your aircraft"
      message="Procedures depend on the MSN, so select one from the installed handbook."
    >
      <Button label="Select aircraft" onPress={() => navigation.navigate('AircraftPicker')} />
    </StatusView>
  ) : (
    <StatusView
      icon="folder-open-outline"
      title="No data loaded"
      message="Load your airline's handbook to have every procedure offline."
    >
      <Button label="Load handbook" onPress={() => navigation.navigate('Packages')} />
    </StatusView>
  );
}

/**
 * A Screen that names the aircraft and QRH version, unless it has a `subtitle`. `children` render
 * only with an aircraft.
 */
export function HandbookScreen({
  title,
  titleColor,
  subtitle,
  status,
  actions,
  hasSearch = true,
  children,
}) {
  const navigation = useNavigation();
  const qrhPackage = useSelector(selectActivePackage);
  const aircraft = useSelector(selectSelectedAircraft);
  if (!aircraft) {
    return (
      <Screen title={title}>
        <MissingHandbook />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      titleColor={titleColor}
      subtitle={
        subtitle ??
        `${aircraft.registration ?? qrhPackage.aircraftType} · MSN ${aircraft.msn} · QRH ${qrhPackage.qrhVersion}`
      }
      subtitleHint="Changes the aircraft"
      onSubtitlePress={subtitle ? undefined : () => navigation.navigate('AircraftPicker')}
      actions={
        <>
          {status}
          {hasSearch && <SearchButton />}
          {actions}
        </>
      }
    >
      <RevisionCaution qrhPackage={qrhPackage} style={styles.caution} />
      <Fragment key={`${qrhPackage.id} ${aircraft.msn}`}>{children}</Fragment>
    </Screen>
  );
}

const styles = StyleSheet.create({
  caution: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
