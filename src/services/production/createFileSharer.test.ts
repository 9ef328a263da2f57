import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createFileSharer } from './createFileSharer';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

const FIVE_MINUTES_MS = 300_000;
const CSV_FILE = { fileName: 'results.csv', mimeType: 'text/csv', contents: 'race\r\nZürich' };
const crashReporter = { recordError: jest.fn() };

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

it('shares the contents under the file name and MIME type', async () => {
  let sharedFile;
  shareAsync.mockImplementationOnce(async (uri, { mimeType }) => {
    sharedFile = { fileName: new File(uri).name, mimeType, contents: await new File(uri).text() };
  });

  await createFileSharer(crashReporter).shareFile(CSV_FILE);

  expect(sharedFile).toEqual({ fileName: 'results.csv', mimeType: 'text/csv', contents: 'race\r\nZürich' });
});

it('keeps the file after the share sheet closes on Android only', async () => {
  await createFileSharer(crashReporter).shareFile(CSV_FILE);

  expect(getSharedFile().exists).toBe(Platform.select({ android: true, ios: false }));
});

it('leaves no file after 5 minutes', async () => {
  await createFileSharer(crashReporter).shareFile(CSV_FILE);
  jest.advanceTimersByTime(FIVE_MINUTES_MS);

  expect(getSharedFile().exists).toBe(false);
});

it('leaves no file after a failed share', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Share failed'));

  await expect(createFileSharer(crashReporter).shareFile(CSV_FILE)).rejects.toThrow('Share failed');
  jest.advanceTimersByTime(FIVE_MINUTES_MS);

  expect(getSharedFile().exists).toBe(false);
});

it('deletes the files of an earlier process at startup', async () => {
  shareAsync.mockReturnValueOnce(new Promise(() => undefined));
  void createFileSharer(crashReporter).shareFile(CSV_FILE);
  expect(getSharedFile().exists).toBe(true);

  createFileSharer(crashReporter);

  expect(getSharedFile().exists).toBe(false);
});

it('gives each share of one file name its own path', async () => {
  const fileSharer = createFileSharer(crashReporter);
  await fileSharer.shareFile(CSV_FILE);
  const firstUri = getSharedFile().uri;

  await fileSharer.shareFile(CSV_FILE);

  expect(getSharedFile().uri).not.toBe(firstUri);
});
