import type { FileTransfer } from '@/shared/ports';

/** Shares by download, and picks with a file input. */
export const browserFileTransfer: FileTransfer = {
  async shareJsonFile(fileName, text) {
    const link = document.createElement('a');
    link.download = fileName;
    link.href = URL.createObjectURL(
      new Blob([text], { type: 'application/json' })
    );
    link.click();
    URL.revokeObjectURL(link.href);
  },
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file ? { byteCount: file.size, readText: () => file.text() } : null
        );
      };
      input.click();
    }),
};
