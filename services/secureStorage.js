import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// expo-secure-store refuses keys with other characters, and Firebase's keys contain ":" and "[".
const encodeKey = (key) =>
  key.replace(/[^A-Za-z0-9.-]/g, (character) => `_${character.charCodeAt(0)}_`);

/** Stores strings in the keychain or keystore. `getItem` resolves to null for a missing key. */
export function createSecureStorage() {
  return {
    getItem: (key) => getItemAsync(encodeKey(key), OPTIONS),
    setItem: (key, value) => setItemAsync(encodeKey(key), value, OPTIONS),
    removeItem: (key) => deleteItemAsync(encodeKey(key), OPTIONS),
  };
}
