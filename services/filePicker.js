import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export function createFilePicker() {
  return {
    /** Resolves to `{ sizeBytes, readBytes }`, or to null when the user cancels. */
    async pickFile() {
      // No type filter: mail and cloud providers label ZIP files with many different MIME types.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      if (!assets) return null;
      const file = new File(assets[0].uri);
      return { sizeBytes: file.size, readBytes: () => file.bytes() };
    },
  };
}
