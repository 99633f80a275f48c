import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Prompt } from '../../components/Prompt.js';
import { SPACING } from '../../constants/layout.js';
import { isEffective } from '../../domain/revisions/revisionSchedule.js';
import {
  selectActivePackageId,
  selectDownloadedPackage,
  selectInstalledPackageOfType,
} from '../../store/packages/packagesSlice.js';
import { cancelDownload, selectDownload } from '../../store/server/serverRequests.js';
import { selectListingStatus } from '../../store/server/serverSelectors.js';
import { downloadCurrentPackage } from '../../store/server/serverThunks.js';
import { useInstallPrompt } from '../revisions/useInstallPrompt.js';
import { DownloadProgress } from './DownloadProgress.js';
import { FailureBanner } from './FailureBanner.js';
import { ListingHeader } from './ListingHeader.js';

function DownloadControls({ listing, label, isPrimary, onDownload }) {
  const dispatch = useDispatch();
  const download = useSelector((state) => selectDownload(state, listing.checksum));

  if (download.status === 'pending') {
    return (
      <DownloadProgress
        progress={download.progress}
        onCancel={() => dispatch(cancelDownload(listing.checksum))}
      />
    );
  }
  return download.status === 'failed' ? (
    <>
      <FailureBanner failure={download.failure} />
      <Button label="Try again" variant="secondary" onPress={onDownload} />
    </>
  ) : (
    <Button
      label={label}
      aria-label={`${label} ${listing.aircraftType}`}
      icon="cloud-download-outline"
      variant={isPrimary ? 'primary' : 'secondary'}
      onPress={onDownload}
    />
  );
}

export function ListingCard({ listing, now }) {
  const { aircraftType, checksum } = listing;
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { prompt, requestInstall } = useInstallPrompt();
  const installedPackage = useSelector((state) =>
    selectInstalledPackageOfType(state, aircraftType),
  );
  const downloadedPackage = useSelector((state) => selectDownloadedPackage(state, checksum));
  const status = useSelector((state) => selectListingStatus(state, listing, now));
  const activePackageId = useSelector(selectActivePackageId);
  const isInstalled = installedPackage?.checksum === checksum;
  const isEarly = !isEffective(listing, now);
  const hasComparison = isInstalled
    ? Boolean(installedPackage.previousQrhVersion)
    : Boolean(installedPackage && downloadedPackage);

  async function startDownload() {
    const qrhPackage = await dispatch(downloadCurrentPackage(listing));
    // A first download replaces nothing, so it continues to the aircraft picker.
    if (qrhPackage && !installedPackage && navigation.isFocused()) requestInstall(qrhPackage);
  }

  return (
    <Card style={styles.card}>
      <ListingHeader
        listing={listing}
        status={status}
        isEarly={isEarly}
        installedVersion={isInstalled ? undefined : installedPackage?.qrhVersion}
      />
      {!isInstalled && !downloadedPackage && (
        <DownloadControls
          listing={listing}
          label={isEarly ? 'Download early' : 'Download'}
          isPrimary={!isEarly && (!activePackageId || Boolean(installedPackage))}
          onDownload={startDownload}
        />
      )}
      {downloadedPackage && (
        <Button
          label={isEarly ? 'Install early' : 'Install'}
          variant={isEarly ? 'secondary' : 'primary'}
          onPress={() => requestInstall(downloadedPackage)}
        />
      )}
      {isInstalled && installedPackage.id !== activePackageId && (
        <Button
          label="Select aircraft"
          variant="secondary"
          onPress={() => navigation.navigate('AircraftPicker', { packageId: installedPackage.id })}
        />
      )}
      {hasComparison && (
        <Button
          label="What changed"
          variant="secondary"
          onPress={() => navigation.navigate('WhatChanged', { aircraftType, checksum })}
        />
      )}
      {prompt && <Prompt {...prompt} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
