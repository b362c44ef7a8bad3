import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { CryptoService } from '../crypto';

export const deviceCryptoService: CryptoService = {
  generateUuid: randomUUID,
  computeSha256: text => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
