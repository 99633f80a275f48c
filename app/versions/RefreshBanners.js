import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { formatUtcDateTime } from '../../domain/time/formatTime.js';
import { selectRequest } from '../../store/requests/requestsSlice.js';
import { selectAccount } from '../../store/server/serverSlice.js';
import { refreshVersions, STORE_CHECK_KEY, SYNC_KEY } from '../../store/versions/refreshThunks.js';
import {
  selectAccountKey,
  selectHasHiddenRecords,
  selectRegister,
} from '../../store/versions/versionSelectors.js';

const SYNC_FAILURE_TITLES = {
  unreachable: 'Server unreachable',
  refused: 'The server refused to sync',
  signInRequired: 'Your login has expired',
  accountDisabled: 'Your account is disabled',
  noAirline: 'Your account has no airline',
};

export function RefreshBanners() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const storeFailure = useSelector((state) => selectRequest(state, STORE_CHECK_KEY).failure);
  const syncFailure = useSelector((state) => selectRequest(state, SYNC_KEY).failure);
  const { syncedAt } = useSelector(selectRegister);
  const hasSyncFailure = useSelector(selectAccountKey) !== null && syncFailure !== null;
  const hasHiddenRecords = useSelector(selectHasHiddenRecords);
  const isSignedIn = useSelector(selectAccount) !== null;

  const retryAction = { label: 'Try again', onPress: () => dispatch(refreshVersions()) };
  const signInAction = { label: 'Sign in', onPress: () => navigation.navigate('Server') };
  const lastSyncText = syncedAt ? `Last sync ${formatUtcDateTime(syncedAt)}.` : 'Not synced yet.';

  if (storeFailure && hasSyncFailure && syncFailure.code === 'unreachable') {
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
      {storeFailure && (
        <Banner
          icon="cloud-offline"
          title={
            storeFailure.code === 'refused'
              ? 'The App Store refused the check'
              : 'App Store unreachable'
          }
          message="Showing the last known versions."
          actions={[retryAction]}
        />
      )}
      {hasSyncFailure && (
        <Banner
          icon="cloud-offline"
          title={SYNC_FAILURE_TITLES[syncFailure.code] ?? 'Records could not be synced'}
          message={`${lastSyncText} Your changes are kept and upload at the next sync.`}
          actions={[syncFailure.code === 'signInRequired' ? signInAction : retryAction]}
        />
      )}
      {hasHiddenRecords && isSignedIn && (
        <Banner
          title={SYNC_FAILURE_TITLES.noAirline}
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
