// Random digits, and salted hashes from which a secret can be checked but not read.
import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues, randomUUID } from 'expo-crypto';

export function randomDigits(length) {
  return Array.from(getRandomValues(new Uint32Array(length)), (number) => number % 10).join('');
}

export async function saltedHashOf(secret, salt = randomUUID()) {
  return { salt, hash: await digestStringAsync(CryptoDigestAlgorithm.SHA256, `${salt}:${secret}`) };
}

export async function matchesHash(secret, stored) {
  return Boolean(stored) && (await saltedHashOf(secret, stored.salt)).hash === stored.hash;
}
