import Constants from 'expo-constants';
import { LOOPBACK_HOST } from './emulatorConfig.js';

/** The emulators run on the computer that serves the bundle. A browser has no `hostUri`. */
export function getEmulatorHost() {
  const hostUri = Constants.expoConfig?.hostUri;
  return hostUri ? new URL(`http://${hostUri}`).hostname : LOOPBACK_HOST;
}
