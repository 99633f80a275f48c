import { findFocusedRoute, useNavigation, useNavigationState } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { StatusStrip } from '../../components/StatusStrip.js';
import { isEffective } from '../../domain/server/packageUpdates.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { selectIsLoginExpired } from '../../store/server/serverRequests.js';
import { selectFailedUpdate } from '../../store/server/serverSelectors.js';

function FailedUpdateStrip({ listing, onPress }) {
  const now = useCurrentTime(MINUTE_MS);
  if (!isEffective(listing, now)) return null;

  return (
    <StatusStrip
      tone="caution"
      message={`Update not downloaded: ${listing.aircraftType} QRH ${listing.qrhVersion}`}
      actionLabel="Details"
      onPress={onPress}
    />
  );
}

/** Links to the server screen while the handbook in use cannot be updated. */
export function FailureStrip() {
  const navigation = useNavigation();
  const isOnServerScreen = useNavigationState((state) => findFocusedRoute(state).name === 'Server');
  const isLoginExpired = useSelector(selectIsLoginExpired);
  const failedUpdate = useSelector(selectFailedUpdate);
  const openServerScreen = () => navigation.navigate('Server');

  if (isOnServerScreen) return null;
  if (isLoginExpired) {
    return (
      <StatusStrip
        tone="caution"
        message="Handbook updates are paused."
        actionLabel="Sign in"
        onPress={openServerScreen}
      />
    );
  }
  return failedUpdate ? (
    <FailedUpdateStrip listing={failedUpdate} onPress={openServerScreen} />
  ) : null;
}
