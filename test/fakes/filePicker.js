/** Picks `fileBytes` under `fileName`, or cancels while `fileBytes` is null. */
export function createFakeFilePicker() {
  return {
    fileName: 'package.zip',
    fileBytes: null,
    async pickFile() {
      const { fileName, fileBytes } = this;
      if (!fileBytes) return null;
      return { name: fileName, sizeBytes: fileBytes.length, readBytes: async () => fileBytes };
    },
  };
}
