import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { writeContent } from './fileStorage.js';

const RESERVED_CHARACTER_PATTERN = /[^\w. -]/g;

/** The system's share sheet, which hands text or a file to another app. */
export function createSystemShare() {
  return {
    async shareText({ title, text }) {
      await Share.share({ title, message: text }, { subject: title });
    },

    /** `content` is a string or Uint8Array. Only the latest shared file stays in the cache. */
    async shareFile({ fileName, mimeType, content }) {
      const directory = new Directory(Paths.cache, 'shared');
      if (directory.exists) directory.delete();
      const file = new File(directory, fileName.replace(RESERVED_CHARACTER_PATTERN, '_'));
      await writeContent(file, content);
      await shareAsync(file.uri, { mimeType });
    },
  };
}
