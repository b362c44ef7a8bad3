import type { LocalFile } from './photos';

export interface FileService {
  /** Resolves to null when the member cancels. */
  pickFile(mimeTypes: string[]): Promise<LocalFile | null>;
  /** Offers a JSON file to the system's share sheet. */
  exportJson(fileName: string, json: string): Promise<void>;
}
