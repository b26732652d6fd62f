import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

/** expo-file-system over the real directory `cachePath`. */
export function createFakeFileSystem(cachePath: string) {
  let pickedFile: File | null = null;

  class Entry {
    readonly entryPath: string;
    readonly uri: string;

    constructor(parent: { entryPath: string }, name: string) {
      this.entryPath = path.join(parent.entryPath, name);
      this.uri = pathToFileURL(this.entryPath).href;
    }
    get exists() {
      return fs.existsSync(this.entryPath);
    }
    delete() {
      fs.rmSync(this.entryPath, { recursive: true });
    }
  }

  class File extends Entry {
    static async pickFileAsync() {
      return { result: pickedFile, canceled: pickedFile === null };
    }
    get size() {
      return fs.statSync(this.entryPath).size;
    }
    create({ intermediates = false } = {}) {
      if (intermediates)
        fs.mkdirSync(path.dirname(this.entryPath), { recursive: true });
      fs.writeFileSync(this.entryPath, '', { flag: 'wx' });
    }
    write(text: string) {
      fs.writeFileSync(this.entryPath, text);
    }
    text() {
      return fs.promises.readFile(this.entryPath, 'utf8');
    }
  }

  const Paths = { cache: { entryPath: cachePath } };
  return {
    Directory: Entry,
    File,
    Paths,
    /** The picker is canceled until this is called. */
    setPickedText(text: string) {
      pickedFile = new File(Paths.cache, 'picked.json');
      pickedFile.write(text);
    },
  };
}
