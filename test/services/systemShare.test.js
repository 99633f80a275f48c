// The adapter with the JavaScript of expo-sharing, expo-file-system and React Native's Share, over
// mocks of their native modules.
import { File } from 'expo-file-system';

const mockShowShareSheet = jest.fn();
jest.mock('react-native/Libraries/ActionSheetIOS/NativeActionSheetManager', () => ({
  showShareActionSheetWithOptions: mockShowShareSheet,
}));

const nativeSharing = { shareAsync: jest.fn() };
globalThis.expo.modules.ExpoSharing = nativeSharing;
const { createSystemShare } = require('../../services/systemShare.js');

const { shareFile, shareText } = createSystemShare();

/** Resolves to the file that the native module received. */
async function shareCsv(fileName, content = 'Date\r\n') {
  await shareFile({ fileName, mimeType: 'text/csv', content });
  return new File(nativeSharing.shareAsync.mock.lastCall[0]);
}

test('shares the content under its file name', async () => {
  const file = await shareCsv('Crosscheck duties.csv', 'Zürich');

  expect([file.name, await file.text()]).toEqual(['Crosscheck duties.csv', 'Zürich']);
});

test('passes the MIME type, from which Android chooses the apps', async () => {
  await shareCsv('duties.csv');

  expect(nativeSharing.shareAsync.mock.lastCall[1]).toEqual({ mimeType: 'text/csv' });
});

// java.net.URI, which parses the path on Android, throws on brackets.
test('replaces the path separators and brackets of a file name', async () => {
  const file = await shareCsv('../A320/A321 [2].csv');

  expect(file.uri).toMatch(/\/shared\/\.\._A320_A321%20_2_\.csv$/);
});

test('deletes the file of the previous share', async () => {
  const previousFile = await shareCsv('first.csv');

  await shareCsv('second.csv');

  expect(previousFile.exists).toBe(false);
});

describe('text', () => {
  beforeEach(() => {
    mockShowShareSheet.mockImplementation((_options, _onError, onClose) => onClose(false));
  });

  test('has its title as the mail subject', async () => {
    await shareText({ title: 'Sector log', text: '06:00 UTC' });

    expect(mockShowShareSheet.mock.lastCall[0]).toMatchObject({
      subject: 'Sector log',
      message: '06:00 UTC',
    });
  });

  test('a dismissed share sheet is no failure', async () => {
    await expect(shareText({ title: 'Sector log', text: '06:00 UTC' })).resolves.toBeUndefined();
  });
});
