export interface MediaStore {
  write(key: string, content: Buffer): Promise<void>;
  /** Resolves to null when `key` does not exist. */
  read(key: string): Promise<Buffer | null>;
  /** Succeeds when `key` does not exist. */
  delete(key: string): Promise<void>;
}
