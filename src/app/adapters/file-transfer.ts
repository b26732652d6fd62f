import type * as FileSystem from 'expo-file-system';
import type * as Sharing from 'expo-sharing';

import type { FileTransfer } from '@/shared/ports';

import type { PhonePlatform } from './phone-platform';

interface FileTransferDependencies {
  fileSystem: Pick<typeof FileSystem, 'Directory' | 'File' | 'Paths'>;
  sharing: Pick<typeof Sharing, 'shareAsync'>;
  platform: PhonePlatform;
}

export function createFileTransfer({
  fileSystem: { Directory, File, Paths },
  sharing,
  platform,
}: FileTransferDependencies): FileTransfer {
  const exportDirectory = new Directory(Paths.cache, 'exports');

  function deleteExports() {
    if (exportDirectory.exists) exportDirectory.delete();
  }

  deleteExports();

  return {
    async shareJsonFile(fileName, text) {
      deleteExports();
      try {
        const file = new File(exportDirectory, fileName);
        file.create({ intermediates: true });
        file.write(text);
        await sharing.shareAsync(file.uri, {
          mimeType: 'application/json',
          UTI: 'public.json',
        });
      } finally {
        // An Android app may read the file after the sheet closes, so it stays until the next export or launch.
        if (platform.os === 'ios') deleteExports();
      }
    },
    async pickFile() {
      // No type filter: Android file providers often report JSON as application/octet-stream.
      const { result: file } = await File.pickFileAsync();
      return file && { byteCount: file.size, readText: () => file.text() };
    },
  };
}
