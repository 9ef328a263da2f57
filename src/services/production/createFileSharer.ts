import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { CrashReporter, FileSharer } from '../device';

const EXPORT_DIRECTORY_NAME = 'exports';
const ANDROID_DELETION_DELAY_MS = 5 * 60_000;

export function createFileSharer(crashReporter: CrashReporter): FileSharer {
  function deleteDirectory(directory: Directory): void {
    try {
      if (directory.exists) directory.delete();
    } catch (error) {
      crashReporter.recordError(error, 'deleteExportDirectory');
    }
  }

  // Removes the files of a process that ended before it could delete them.
  const exportDirectory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  deleteDirectory(exportDirectory);

  return {
    async shareFile({ fileName, mimeType, contents }) {
      // One directory per share, so that a delayed deletion cannot remove a later file with the same name.
      const shareDirectory = new Directory(exportDirectory, randomUUID());
      try {
        const file = new File(shareDirectory, fileName);
        file.create({ intermediates: true });
        file.write(contents);
        await shareAsync(file.uri, { mimeType });
      } finally {
        // On Android, `shareAsync` can resolve before the receiving app has read the file.
        if (Platform.OS === 'android') setTimeout(() => deleteDirectory(shareDirectory), ANDROID_DELETION_DELAY_MS);
        else deleteDirectory(shareDirectory);
      }
    },
  };
}
