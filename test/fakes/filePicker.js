/** Picks `fileBytes`, or cancels while it is null. */
export function createFakeFilePicker() {
  return {
    fileBytes: null,
    async pickFile() {
      const { fileBytes } = this;
      return fileBytes && { sizeBytes: fileBytes.length, readBytes: async () => fileBytes };
    },
  };
}
