import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const rootPath = fs.mkdtempSync(path.join(os.tmpdir(), 'tabiobi-contract-'));
afterAll(() => fs.rmSync(rootPath, { recursive: true }));

/** Deleted when the importing test file ends. */
export function createTemporaryDirectory() {
  return fs.mkdtempSync(rootPath + path.sep);
}
