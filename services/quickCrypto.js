// Metro defers a named import, but not a default one, and opening the handbook needs no cryptography.
export { default as QuickCrypto } from 'react-native-quick-crypto';
