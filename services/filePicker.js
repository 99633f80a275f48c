import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export function createFilePicker() {
  return {
    /** Resolves to `{ name, sizeBytes, readBytes }`, or to null when the user cancels. */
    async pickFile() {
      // No type filter: mail and cloud providers label one kind of file with many different MIME types.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      if (!assets) return null;
      const [{ name, uri }] = assets;
      const file = new File(uri);
      return { name, sizeBytes: file.size, readBytes: () => file.bytes() };
    },
  };
}
