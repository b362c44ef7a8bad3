import { AppError } from '../errors.ts';

/** Each method rejects with `storage_unavailable` when the store itself fails. */
export interface MediaStore {
  write(key: string, content: Buffer): Promise<void>;
  /** Resolves to null when `key` does not exist. */
  read(key: string): Promise<Buffer | null>;
  /** Succeeds when `key` does not exist. */
  delete(key: string): Promise<void>;
}

export function throwStorageError(cause: unknown): never {
  throw new AppError(503, 'storage_unavailable', 'The photo store is unavailable.', { cause });
}
