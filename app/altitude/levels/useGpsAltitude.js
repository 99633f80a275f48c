import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../../context/ServicesProvider.js';

const FIX_TIMEOUT_MS = 5000;
const SEARCHING = { status: 'searching' };
const FAILED = { status: 'failed' };

/** Reports each reading to `onReading` until the returned function is called. */
function watchReadings({ location, logger }, onReading) {
  let isStopped = false;
  let subscription;
  let timeoutId;

  function reportReading(reading) {
    if (isStopped) return;
    clearTimeout(timeoutId);
    if (reading.fix) timeoutId = setTimeout(() => reportReading(SEARCHING), FIX_TIMEOUT_MS);
    onReading(reading);
  }

  function reportError(error) {
    logger.logError('altitude/gps', error);
    reportReading(FAILED);
  }

  async function startWatch() {
    const access = await location.getAccess();
    if (access !== 'granted') reportReading({ status: access });
    if (access !== 'granted' || isStopped) return;
    subscription = await location.watchAltitude(
      (fix) => reportReading({ status: 'fix', fix }),
      reportError,
    );
    if (isStopped) subscription.remove();
  }

  startWatch().catch(reportError);
  return () => {
    reportReading(SEARCHING);
    isStopped = true;
    subscription?.remove();
  };
}

function useIsAppActive() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      setIsActive(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);
  return isActive;
}

/**
 * Runs the GPS while the screen is visible. `status` is "fix", "searching", "failed" or the
 * location access that prevents a fix, and `restoreGps` takes the next step to get one.
 */
export function useGpsAltitude() {
  const { location, logger } = useServices();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [reading, setReading] = useState(SEARCHING);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(
    () => (isFocused && isAppActive ? watchReadings({ location, logger }, setReading) : undefined),
    [location, logger, isFocused, isAppActive, attemptCount],
  );

  async function restoreGps() {
    try {
      if (reading.status === 'requestable') await location.requestPermission();
      else if (reading.status !== 'failed') await location.openSettings(reading.status);
      setAttemptCount((count) => count + 1);
    } catch (error) {
      logger.logError('altitude/gpsAccess', error);
      setReading(FAILED);
    }
  }

  return { ...reading, restoreGps };
}
