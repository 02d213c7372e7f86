import { CryptoDigestAlgorithm, digest, digestStringAsync } from 'expo-crypto';

import type { Sha256 } from '../domain/downloads';

export const sha256: Sha256 = async (data) => {
  if (typeof data === 'string') {
    return digestStringAsync(CryptoDigestAlgorithm.SHA256, data);
  }
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, data));
  return [...hash].map((byte) => byte.toString(16).padStart(2, '0')).join('');
};
