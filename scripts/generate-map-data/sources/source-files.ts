import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import pinnedFiles from './pinned-files.json';

export type ReadSourceFile = (name: keyof typeof pinnedFiles) => Buffer;

/** The returned reader throws unless a file has its pinned checksum. */
export function createSourceReader(sourceDirectory: string): ReadSourceFile {
  return (name) => {
    const { origin, path, sha256 } = pinnedFiles[name];
    const filePath = join(sourceDirectory, path);
    if (!existsSync(filePath))
      throw new Error(
        `${filePath} is missing. Unpack ${origin} as docs/map-data.md describes.`
      );
    const content = readFileSync(filePath);
    if (createHash('sha256').update(content).digest('hex') !== sha256)
      throw new Error(`${filePath} does not have the checksum of ${origin}.`);
    return content;
  };
}

/** The pinned checksum guarantees the structure. */
export function parseJson<Value>(content: Buffer): Value {
  return JSON.parse(content.toString());
}

export function parseTsv(content: Buffer): string[][] {
  return content
    .toString()
    .split('\n')
    .filter((line) => line !== '' && !line.startsWith('#'))
    .map((line) => line.split('\t'));
}
