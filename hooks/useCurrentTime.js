import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/**
 * Returns the current instant, updated at each multiple of `intervalMs` and on return to the
 * foreground. Call it in the smallest component that shows the time.
 */
export function useCurrentTime(intervalMs) {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    let timeoutId;
    function scheduleUpdate() {
      timeoutId = setTimeout(updateTime, intervalMs - (Date.now() % intervalMs));
    }
    function updateTime() {
      clearTimeout(timeoutId);
      setNow(Date.now());
      scheduleUpdate();
    }

    scheduleUpdate();
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [intervalMs]);

  return now;
}
