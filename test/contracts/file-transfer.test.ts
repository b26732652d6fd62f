/** @jest-environment jsdom */
import { Blob } from 'node:buffer';
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import path from 'node:path';

import { createFileTransfer } from '@/app/adapters';

import { browserFileTransfer } from '../../dev/adapters/browser-file-transfer';
import { createFakeFileSystem } from '../../dev/native-fakes/file-system';
import { createTemporaryDirectory } from './temporary-directory';

const TEXT = '{"note":"京都 🍜"}';

afterEach(() => jest.restoreAllMocks());

/** Supplies what jsdom lacks: readable blobs, object URLs, downloads and a file dialog. */
function createStandIn(pickedText) {
  const blobs = [];
  const sharedFiles = [];
  globalThis.Blob = Blob;
  URL.createObjectURL = (blob) => `blob:${blobs.push(blob) - 1}`;
  URL.revokeObjectURL = () => {};
  jest.spyOn(HTMLElement.prototype, 'click').mockImplementation(function () {
    if (this instanceof HTMLAnchorElement) {
      const blob = blobs[this.pathname];
      sharedFiles.push(
        blob
          .text()
          .then((text) => ({ name: this.download, mimeType: blob.type, text }))
      );
      return;
    }
    if (pickedText)
      Object.defineProperty(this, 'files', { value: [new Blob([pickedText])] });
    this.dispatchEvent(new Event(pickedText ? 'change' : 'cancel'));
  });
  return { fileTransfer: browserFileTransfer, sharedFiles };
}

function createAdapter(os, pickedText) {
  const sharedFiles = [];
  const fileSystem = createFakeFileSystem(createTemporaryDirectory());
  if (pickedText) fileSystem.setPickedText(pickedText);
  async function shareAsync(uri, { mimeType }) {
    const filePath = fileURLToPath(uri);
    sharedFiles.push({
      filePath,
      name: path.basename(filePath),
      mimeType,
      text: fs.readFileSync(filePath, 'utf8'),
    });
  }
  const launchApp = () =>
    createFileTransfer({
      fileSystem,
      sharing: { shareAsync },
      platform: { os },
    });
  return { fileTransfer: launchApp(), sharedFiles, launchApp };
}

describe.each([
  ['dev stand-in', createStandIn],
  ['iOS', (pickedText) => createAdapter('ios', pickedText)],
  ['Android', (pickedText) => createAdapter('android', pickedText)],
])('FileTransfer: %s', (_, createFixture) => {
  test('shares the current text each time a file name is used', async () => {
    const { fileTransfer, sharedFiles } = createFixture();
    await fileTransfer.shareJsonFile('notes.json', TEXT);
    await fileTransfer.shareJsonFile('notes.json', '{}');
    expect(await Promise.all(sharedFiles)).toMatchObject([
      { name: 'notes.json', mimeType: 'application/json', text: TEXT },
      { name: 'notes.json', mimeType: 'application/json', text: '{}' },
    ]);
  });

  test('returns the size in bytes and the text of a picked file', async () => {
    const file = await createFixture(TEXT).fileTransfer.pickFile();
    expect(file.byteCount).toBe(Buffer.byteLength(TEXT));
    expect(await file.readText()).toBe(TEXT);
  });

  test('resolves to null when the picker is canceled', async () => {
    expect(await createFixture().fileTransfer.pickFile()).toBeNull();
  });
});

test('iOS deletes an exported file when the share sheet closes', async () => {
  const { fileTransfer, sharedFiles } = createAdapter('ios');
  await fileTransfer.shareJsonFile('notes.json', TEXT);
  expect(fs.existsSync(sharedFiles[0].filePath)).toBe(false);
});

test('Android keeps an exported file for the receiving app until the next launch', async () => {
  const { fileTransfer, sharedFiles, launchApp } = createAdapter('android');
  await fileTransfer.shareJsonFile('notes.json', TEXT);
  expect(fs.existsSync(sharedFiles[0].filePath)).toBe(true);
  launchApp();
  expect(fs.existsSync(sharedFiles[0].filePath)).toBe(false);
});
