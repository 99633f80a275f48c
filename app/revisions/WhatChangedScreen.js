import { useSelector } from 'react-redux';
import { Screen } from '../../components/Screen.js';
import { StatusView } from '../../components/StatusView.js';
import {
  selectDownloadedPackage,
  selectInstalledPackageOfType,
} from '../../store/packages/packagesSlice.js';
import { RevisionChanges } from './RevisionChanges.js';

const TITLE = 'What changed';

/** With the `checksum` of a downloaded package, it shows what installing that would change. */
export function WhatChangedScreen({ navigation, route }) {
  const { aircraftType, checksum } = route.params;
  const installedPackage = useSelector((state) =>
    selectInstalledPackageOfType(state, aircraftType),
  );
  const downloadedPackage = useSelector((state) => selectDownloadedPackage(state, checksum));
  const { previousQrhVersion, qrhVersion } = installedPackage ?? {};

  if (installedPackage && downloadedPackage) {
    const nextVersion = downloadedPackage.qrhVersion;
    return (
      <Screen
        title={TITLE}
        subtitle={`${aircraftType} · QRH ${qrhVersion} to ${nextVersion} · not installed`}
      >
        <RevisionChanges qrhPackage={downloadedPackage} installedPackage={installedPackage} />
      </Screen>
    );
  }
  if (!previousQrhVersion) {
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
  return (
    <Screen title={TITLE} subtitle={`${aircraftType} · QRH ${previousQrhVersion} to ${qrhVersion}`}>
      <RevisionChanges
        qrhPackage={installedPackage}
        onOpenDocument={(documentId) => navigation.push('Document', { documentIds: [documentId] })}
      />
    </Screen>
  );
}
