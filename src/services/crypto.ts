export interface CryptoService {
  generateUuid(): string;
  /** Hashes UTF-8 text, and resolves to lower-case hexadecimal. */
  computeSha256(text: string): Promise<string>;
}
