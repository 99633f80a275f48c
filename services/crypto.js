/** `cryptoModule` has the API of node:crypto. On a device it is react-native-quick-crypto. */
export function createCrypto(cryptoModule) {
  return {
    createUuid: () => cryptoModule.randomUUID(),

    /** Returns the hexadecimal digest of a string or Uint8Array. */
    computeSha256: (content) => cryptoModule.createHash('sha256').update(content).digest('hex'),
  };
}
