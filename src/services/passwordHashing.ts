/** Salts and hashes passwords on the device, so that a password itself is never sent. */

import { CryptoDigestAlgorithm, digestStringAsync, getRandomBytesAsync } from 'expo-crypto';

import { normalizePassword } from '../core/operation';

const SALT_BYTE_COUNT = 16;

export interface PasswordCredentials {
  salt: string;
  passwordHash: string;
}

/** Returns the lowercase hex SHA-256 of `salt` followed by the normalized `password`. */
export function hashPassword(salt: string, password: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, salt + normalizePassword(password));
}

export async function createPasswordCredentials(password: string): Promise<PasswordCredentials> {
  const saltBytes = await getRandomBytesAsync(SALT_BYTE_COUNT);
  const salt = Array.from(saltBytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  return { salt, passwordHash: await hashPassword(salt, password) };
}
