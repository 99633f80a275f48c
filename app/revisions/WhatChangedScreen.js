import { useSelector } from 'react-redux';
import { Screen } from '../../components/Screen.js';
import { StatusView } from '../../components/StatusView.js';
import {
  selectActivePackageId,
  selectInstalledPackageOfType,
  selectSelectedAircraft,
} from '../../store/packages/packagesSlice.js';
import { ChangeList } from './ChangeList.js';

const TITLE = 'What changed';

export function WhatChangedScreen({ route }) {
  const { aircraftType } = route.params;
  const qrhPackage = useSelector((state) => selectInstalledPackageOfType(state, aircraftType));
  const activePackageId = useSelector(selectActivePackageId);
  const selectedAircraft = useSelector(selectSelectedAircraft);

  if (!qrhPackage?.previousQrhVersion) {
    return (
      <Screen title={TITLE} subtitle={aircraftType}>
        <StatusView
          icon="git-compare-outline"
          title="No earlier revision"
          message="Changes are listed here after the next update."
        />
      </Screen>
    );
  }

  const { id, previousQrhVersion, qrhVersion } = qrhPackage;
  const aircraft = id === activePackageId ? selectedAircraft : null;
  const scopeText = aircraft ? `MSN ${aircraft.msn}` : `Every ${aircraftType}`;

  return (
    <Screen title={TITLE} subtitle={`${scopeText} · QRH ${previousQrhVersion} to ${qrhVersion}`}>
      <ChangeList packageId={id} aircraft={aircraft} />
    </Screen>
  );
}
