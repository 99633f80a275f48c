import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { readContent } from './fileStorage.js';

// iOS presents the picker from the topmost modal. If the same tap closes that modal, React Native
// dismisses the picker in its place, the modal stays, and getDocumentAsync never settles.
const MODAL_DISMISSAL_MS = 150;

const waitForModalDismissal = () =>
  new Promise((resolve) => setTimeout(resolve, MODAL_DISMISSAL_MS));

/** The library copies each picked file into one cache directory, and never deletes a copy. */
function deleteEarlierCopies(latestCopy) {
  for (const copy of latestCopy.parentDirectory.list()) {
    if (copy.name !== latestCopy.name) copy.delete();
  }
}

export function createFilePicker() {
  return {
    /**
     * Resolves to `{ name, sizeBytes, readBytes }`, or to null when the user cancels. `readBytes`
     * works until another file is picked.
     */
    async pickFile() {
      await waitForModalDismissal();
      // No type filter: mail and cloud providers label one kind of file with many different MIME types.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      if (!assets) return null;
      const [{ name, uri }] = assets;
      const file = new File(uri);
      deleteEarlierCopies(file);
      return { name, sizeBytes: file.size, readBytes: () => readContent(file) };
    },
  };
}
