import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { formatUtcDateTime } from '../../domain/time/formatTime.js';
import { selectAccount } from '../../store/server/serverSlice.js';
import { refreshVersions } from '../../store/versions/refreshThunks.js';
import {
  selectAccountKey,
  selectHasHiddenRecords,
  selectRegister,
} from '../../store/versions/versionSelectors.js';
import { selectVersionsStatus } from '../../store/versions/versionsStatusSlice.js';

const SYNC_ERROR_TITLES = {
  unreachable: 'Server unreachable',
  refused: 'The server refused to sync',
  signInRequired: 'Your login has expired',
  accountDisabled: 'Your account is disabled',
  noAirline: 'Your account has no airline',
};

export function RefreshBanners() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { storeError, syncError } = useSelector(selectVersionsStatus);
  const { syncedAt } = useSelector(selectRegister);
  const hasSyncError = useSelector(selectAccountKey) !== null && syncError !== null;
  const hasHiddenRecords = useSelector(selectHasHiddenRecords);
  const isSignedIn = useSelector(selectAccount) !== null;

  const retryAction = { label: 'Try again', onPress: () => dispatch(refreshVersions()) };
  const signInAction = { label: 'Sign in', onPress: () => navigation.navigate('Server') };
  const lastSyncText = syncedAt ? `Last sync ${formatUtcDateTime(syncedAt)}.` : 'Not synced yet.';

  if (storeError && hasSyncError && syncError.code === 'unreachable') {
    return (
      <Banner
        icon="cloud-offline"
        title="App Store and server unreachable"
        message="Showing the last known versions. Your changes upload at the next sync."
        actions={[retryAction]}
      />
    );
  }

  return (
    <>
      {storeError && (
        <Banner
          icon="cloud-offline"
          title={
            storeError.code === 'refused'
              ? 'The App Store refused the check'
              : 'App Store unreachable'
          }
          message="Showing the last known versions."
          actions={[retryAction]}
        />
      )}
      {hasSyncError && (
        <Banner
          icon="cloud-offline"
          title={SYNC_ERROR_TITLES[syncError.code] ?? 'Records could not be synced'}
          message={`${lastSyncText} Your changes are kept and upload at the next sync.`}
          actions={[syncError.code === 'signInRequired' ? signInAction : retryAction]}
        />
      )}
      {hasHiddenRecords && isSignedIn && (
        <Banner
          title={SYNC_ERROR_TITLES.noAirline}
          message="Synced records return when your airline’s data administrator adds you."
        />
      )}
      {hasHiddenRecords && !isSignedIn && (
        <Banner
          tone="primary"
          message="Synced records and their unsent changes return when you sign in again."
          actions={[signInAction]}
        />
      )}
    </>
  );
}
