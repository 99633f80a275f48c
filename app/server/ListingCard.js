import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Prompt } from '../../components/Prompt.js';
import { SPACING } from '../../constants/layout.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import {
  selectActivePackageId,
  selectDownloadedPackageOfType,
  selectInstalledPackageOfType,
} from '../../store/packages/packagesSlice.js';
import { cancelDownload, selectDownload } from '../../store/server/serverRequests.js';
import { selectListingStatus } from '../../store/server/serverSelectors.js';
import { downloadCurrentPackage } from '../../store/server/serverThunks.js';
import { DownloadProgress } from './DownloadProgress.js';
import { FailureBanner } from './FailureBanner.js';
import { ListingHeader } from './ListingHeader.js';
import { useInstallPrompt } from './useInstallPrompt.js';

export function ListingCard({ listing }) {
  const { aircraftType, checksum } = listing;
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const now = useCurrentTime(MINUTE_MS);
  const { prompt, requestInstall } = useInstallPrompt();
  const installedPackage = useSelector((state) =>
    selectInstalledPackageOfType(state, aircraftType),
  );
  const downloadedPackage = useSelector((state) =>
    selectDownloadedPackageOfType(state, aircraftType),
  );
  const download = useSelector((state) => selectDownload(state, checksum));
  const status = useSelector((state) => selectListingStatus(state, listing, now));
  const activePackageId = useSelector(selectActivePackageId);

  async function startDownload() {
    const qrhPackage = await dispatch(downloadCurrentPackage(listing));
    // A first download replaces nothing, so it continues to the aircraft picker.
    if (qrhPackage && !installedPackage && navigation.isFocused()) requestInstall(qrhPackage);
  }

  return (
    <Card style={styles.card}>
      <ListingHeader listing={listing} status={status} installedPackage={installedPackage} />
      {(status === 'notInstalled' || status === 'available') && (
        <Button
          label="Download"
          aria-label={`Download ${aircraftType}`}
          icon="cloud-download-outline"
          variant={activePackageId && !installedPackage ? 'secondary' : 'primary'}
          onPress={startDownload}
        />
      )}
      {status === 'downloading' && (
        <DownloadProgress
          progress={download.progress}
          onCancel={() => dispatch(cancelDownload(checksum))}
        />
      )}
      {status === 'failed' && (
        <>
          <FailureBanner failure={download.failure} />
          <Button label="Try again" variant="secondary" onPress={startDownload} />
        </>
      )}
      {status === 'ready' && (
        <Button label="Install" onPress={() => requestInstall(downloadedPackage)} />
      )}
      {status === 'notYetEffective' && (
        <Button
          label="Install early"
          variant="secondary"
          onPress={() => requestInstall(downloadedPackage)}
        />
      )}
      {status === 'current' && installedPackage.id !== activePackageId && (
        <Button
          label="Select aircraft"
          variant="secondary"
          onPress={() => navigation.navigate('AircraftPicker', { packageId: installedPackage.id })}
        />
      )}
      {status === 'current' && Boolean(installedPackage.previousQrhVersion) && (
        <Button
          label="What changed"
          variant="secondary"
          onPress={() => navigation.navigate('WhatChanged', { aircraftType })}
        />
      )}
      {prompt && <Prompt {...prompt} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
