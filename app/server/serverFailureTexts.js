import { formatInvalidPackage } from '../packages/defectMessages.js';

export const SERVER_FAILURE_TEXTS = {
  unreachable: {
    icon: 'cloud-offline-outline',
    title: 'Server unreachable',
    message: 'Check your connection and try again. An installed handbook works without it.',
  },
  refused: {
    title: 'Server refused the request',
    message: 'Ask your airline’s data administrator to check your access.',
  },
  invalidResponse: {
    title: 'Server reply not understood',
    message: 'Tell your airline’s data administrator.',
  },
  invalidListing: ({ aircraftType, fieldName }) => ({
    title: `One ${aircraftType ?? 'published'} revision cannot be read`,
    message: `Tell your airline’s data administrator that its “${fieldName}” is missing or invalid.`,
  }),
  listingRemoved: {
    title: 'This revision is no longer published',
    message: 'Check for updates to get the one that applies.',
  },
  downloadServiceBlocked: {
    title: 'Downloads are not set up on the server',
    message: 'Tell your airline’s data administrator that the download function cannot be called.',
  },
  packageFileMissing: {
    title: 'The file is missing on the server',
    message: 'Ask your airline’s data administrator to publish this revision again.',
  },
  downloadLinkRefused: ({ status }) => ({
    title: 'The file host refused the download link',
    message: `Ask your airline’s data administrator to check its signing key and clock (HTTP ${status}).`,
  }),
  signInRequired: {
    title: 'Your login has expired',
    message: 'Sign in again to receive updates. Your handbook stays on this device.',
  },
  noAirline: {
    title: 'No airline on this account',
    message: 'Ask your airline’s data administrator to add you, then check again.',
  },
  invalidServerConfig: {
    title: 'No Crosscheck server at this address',
    message: 'Check the address that your airline gave you.',
  },
  invalidCredentials: {
    title: 'Wrong e-mail or password',
    message: 'Check both and try again.',
  },
  accountDisabled: {
    title: 'This account is disabled',
    message: 'Ask your airline’s data administrator to enable it.',
  },
  tooManyAttempts: {
    title: 'Too many attempts',
    message: 'Wait a few minutes, or reset your password.',
  },
  downloadInterrupted: {
    icon: 'cloud-offline-outline',
    title: 'Download interrupted',
    message: 'The connection was lost. Nothing on this device has changed.',
  },
  checksumMismatch: {
    title: 'Download damaged',
    message: 'The file is not the one that was published. Nothing on this device has changed.',
  },
  invalidPackage: ({ defects: [firstDefect] }) => ({
    title: 'This revision cannot be installed',
    message: formatInvalidPackage({ defects: [firstDefect] }),
  }),
  updateUnreadable: { title: 'The update could not be read', message: 'Download it again.' },
};
