import { getStringAsync } from 'expo-clipboard';

export const createClipboard = () => ({
  /** Resolves to "" when the clipboard holds no text, or the user refuses the paste. */
  readText: () => getStringAsync(),
});
