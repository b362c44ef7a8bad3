import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { type MediaStore, throwStorageError } from './media-store.ts';

export function createDirectoryMediaStore(directory: string): MediaStore {
  // The two-character prefix bounds the number of files per directory.
  const getPath = (key: string): string => join(directory, key.slice(0, 2), key);

  return {
    async write(key, content) {
      await mkdir(dirname(getPath(key)), { recursive: true }).catch(throwStorageError);
      await writeFile(getPath(key), content, { flush: true }).catch(throwStorageError);
    },
    read: key =>
      readFile(getPath(key)).catch((error: NodeJS.ErrnoException) =>
        error.code === 'ENOENT' ? null : throwStorageError(error)
      ),
    delete: key => rm(getPath(key), { force: true }).catch(throwStorageError),
  };
}
