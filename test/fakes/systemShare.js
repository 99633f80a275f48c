/** `texts` and `files` record the argument of each call. */
export function createFakeSystemShare() {
  const texts = [];
  const files = [];
  return {
    texts,
    files,
    async shareText(sharedText) {
      texts.push(sharedText);
    },
    async shareFile(sharedFile) {
      files.push(sharedFile);
    },
  };
}
