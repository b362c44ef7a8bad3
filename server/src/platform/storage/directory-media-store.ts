import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { MediaStore } from './media-store.ts';

export function createDirectoryMediaStore(directory: string): MediaStore {
  // The two-character prefix bounds the number of files per directory.
  const getPath = (key: string): string => join(directory, key.slice(0, 2), key);

  return {
    async write(key, content) {
      await mkdir(dirname(getPath(key)), { recursive: true });
      await writeFile(getPath(key), content, { flush: true });
    },
    async read(key) {
      try {
        return await readFile(getPath(key));
      } catch (error) {
        if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return null;
        throw error;
      }
    },
    delete: key => rm(getPath(key), { force: true }),
  };
}
