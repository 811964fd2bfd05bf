/** The part of expo-crypto that the app uses, on Node's implementation. */

import { createHash, randomBytes } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'sha256' };

export async function digestStringAsync(algorithm: string, text: string) {
  return createHash(algorithm).update(text).digest('hex');
}

export async function getRandomBytesAsync(byteCount: number) {
  return new Uint8Array(randomBytes(byteCount));
}
