// expo-crypto, played by Node's own.
import nodeCrypto from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };

export async function digestStringAsync(algorithm, text) {
  return nodeCrypto.createHash(algorithm.replace('-', '')).update(text).digest('hex');
}

export const getRandomValues = (array) => nodeCrypto.randomFillSync(array);
export const randomUUID = () => nodeCrypto.randomUUID();
