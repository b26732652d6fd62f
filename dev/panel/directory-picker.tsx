import { useState } from 'react';

import { saveDirectory } from '../directory/directory-storage';
import { readDirectory } from '../directory/read-directory';

export function DirectoryPicker({ onOpen }: { onOpen(): void }) {
  const [isReading, setIsReading] = useState(false);
  const [message, setMessage] = useState(
    'JPEG and HEIC files are read in this browser. Nothing is uploaded.'
  );

  async function openDirectory(files: File[]): Promise<string> {
    const { photos, unreadableCount } = await readDirectory(
      files,
      (readCount, totalCount) =>
        setMessage(`Reading ${readCount} of ${totalCount}…`)
    );
    const unreadableText = `Unreadable files: ${unreadableCount}.`;
    if (photos.length === 0)
      return `No JPEG or HEIC photos found. ${unreadableText}`;
    await saveDirectory(photos);
    onOpen();
    return `Photos read: ${photos.length}. ${unreadableText}`;
  }

  async function handleSelection(input: HTMLInputElement) {
    const files = Array.from(input.files ?? []);
    // Lets the same directory be chosen again.
    input.value = '';
    setIsReading(true);
    setMessage(
      await openDirectory(files).catch(
        (error) => `Could not open the folder. ${error}`
      )
    );
    setIsReading(false);
  }

  return (
    <div className="dev-actions">
      <label className="dev-button dev-primary">
        Open your photo folder…
        <input
          type="file"
          {...{ webkitdirectory: '' }}
          disabled={isReading}
          onChange={(event) => handleSelection(event.currentTarget)}
        />
      </label>
      <p role="status">{message}</p>
    </div>
  );
}
