import { VERSION_FAILURE_TEXTS } from '../../components/sync/syncTexts.js';

/** The PairingMessage props for each failure code of a pairing. */
export const PAIRING_FAILURES = {
  cameraRefused: {
    icon: 'camera-outline',
    title: 'Camera access is off',
    message: 'Allow the camera in Settings, or show your own code for the other pilot to scan.',
  },
  cameraFailed: {
    icon: 'camera-outline',
    title: 'The camera did not start',
    message: 'Try again, or show your own code for the other pilot to scan.',
  },
  foreignCode: {
    icon: 'qr-code-outline',
    title: 'Not a Crosscheck pairing code',
    message: 'On the other device, open Pairing and tap “Show my code”.',
  },
  ...VERSION_FAILURE_TEXTS,
  expired: {
    icon: 'time-outline',
    title: 'The code has expired',
    message: 'Nobody scanned it. Try again for a new code.',
  },
  notFound: {
    icon: 'bluetooth',
    title: 'The other device was not found',
    message: 'A code works once. Keep the devices close together and scan a new one.',
  },
  declined: {
    icon: 'close-circle-outline',
    title: 'Cancelled on the other device',
    message: 'The devices are not paired.',
  },
  linkLost: {
    icon: 'bluetooth',
    title: 'The link was lost',
    message: 'Keep Crosscheck open on both devices and try again.',
  },
  secretNotSaved: {
    icon: 'key-outline',
    title: 'The pairing could not be saved',
    message: 'Secure storage on this device did not respond. Try again.',
  },
};
