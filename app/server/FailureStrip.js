import { findFocusedRoute, useNavigation, useNavigationState } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { StatusStrip } from '../../components/StatusStrip.js';
import { selectIsLoginExpired } from '../../store/server/serverRequests.js';
import { selectOverdueUpdate } from '../../store/server/serverSelectors.js';

/** Links to the server screen while the handbook in use cannot be updated. */
export function FailureStrip({ now }) {
  const navigation = useNavigation();
  const isOnServerScreen = useNavigationState((state) => findFocusedRoute(state).name === 'Server');
  const isLoginExpired = useSelector(selectIsLoginExpired);
  const listing = useSelector((state) => selectOverdueUpdate(state, now));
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
  return listing ? (
    <StatusStrip
      tone="caution"
      message={`Update not downloaded: ${listing.aircraftType} QRH ${listing.qrhVersion}`}
      actionLabel="Details"
      onPress={openServerScreen}
    />
  ) : null;
}
